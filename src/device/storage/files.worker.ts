// Runs the file operations of `createWorkerFiles`. The worker's name is the directory's name.
import { expose, transfer } from 'comlink';

import { browserFiles, type BrowserFiles } from './browserFiles';

const files = browserFiles(self.name);

expose({
  ...files,
  async read(name) {
    const bytes = await files.read(name);
    return bytes && transfer(bytes, [bytes.buffer]);
  },
} satisfies BrowserFiles);
