// Runs the file operations of `createWorkerFiles`. The worker's name is the directory's name.
import { expose } from 'comlink';

import { releaseBuffer, transferBytes } from '../workers/transferBytes';
import { browserFiles, type BrowserFiles } from './browserFiles';

const files = browserFiles(self.name);

expose({
  ...files,
  read: (name) => files.read(name).then(transferBytes),
  write: (name, bytes) => files.write(name, bytes).finally(() => releaseBuffer(bytes)),
} satisfies BrowserFiles);
