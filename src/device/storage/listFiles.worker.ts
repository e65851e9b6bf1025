// Receives a directory's name, and replies with its file names or with the error.

async function listFiles(directoryName: string): Promise<string[]> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(directoryName);
  const names: string[] = [];
  for await (const name of directory.keys()) names.push(name);
  return names;
}

self.onmessage = async ({ data: directoryName }: MessageEvent<string>): Promise<void> => {
  try {
    self.postMessage(await listFiles(directoryName));
  } catch (error) {
    self.postMessage(error);
  }
};
