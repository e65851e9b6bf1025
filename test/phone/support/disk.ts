import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// In the environment, so that it outlives `jest.resetModules()`, as a disk outlives the app.
const root = (process.env.PHONE_DISK ??= mkdtempSync(join(tmpdir(), 'vault-phone-')));
const ROOM = 8 * 1024 ** 3;

/** The phone's storage: a real folder for each test file. */
export const disk = {
  root,
  documents: join(root, 'Documents'),
  cache: join(root, 'Library', 'Caches'),
  temporary: join(root, 'tmp'),
  /** A write of more than this fails. At 0, so does a write to the database. */
  freeBytes: ROOM,
  excludedFromBackup: [] as string[],
  filesIn: (folder: string) =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name)),
  remove: () => rmSync(root, { recursive: true, force: true }),
  /** As after a fresh install. */
  wipe() {
    disk.remove();
    makeFolders();
    disk.freeBytes = ROOM;
    disk.excludedFromBackup = [];
  },
};

function makeFolders() {
  for (const path of [disk.documents, disk.cache, disk.temporary]) {
    mkdirSync(path, { recursive: true });
  }
}

makeFolders();
