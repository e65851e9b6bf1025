import type { IncomingFile } from '@/model/page';

export function browserFile(file: File): IncomingFile {
  return {
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
