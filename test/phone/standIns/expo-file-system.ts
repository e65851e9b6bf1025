import * as fs from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

import { disk } from '../support/disk';

type Place = string | Entry;

export const FileMode = {
  ReadWrite: 'rw',
  ReadOnly: 'r',
  WriteOnly: 'w',
  Append: 'wa',
  Truncate: 'wt',
} as const;

// iOS words it in the owner's language.
function noRoom() {
  return new Error(
    Platform.OS === 'ios'
      ? 'Die Datei konnte nicht gesichert werden, da nicht genügend Platz zur Verfügung steht.'
      : 'java.io.IOException: write failed: ENOSPC (No space left on device)',
  );
}

abstract class Entry {
  path: string;

  constructor(first: Place, ...rest: string[]) {
    this.path = join(typeof first === 'string' ? fileURLToPath(first) : first.path, ...rest, '.');
  }

  abstract get exists(): boolean;

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return basename(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(this, '..');
  }

  protected get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  async copy(to: Entry, options = {}) {
    if ((this.stats?.size ?? 0) > disk.freeBytes) throw noRoom();
    fs.cpSync(this.path, this.vacated(to, options), { recursive: true });
  }

  async move(to: Entry, options = {}) {
    this.moveSync(to, options);
  }

  moveSync(to: Entry, options = {}) {
    const path = this.vacated(to, options);
    fs.renameSync(this.path, path);
    this.path = path;
  }

  rename(name: string) {
    this.moveSync(new File(this.parentDirectory, name));
  }

  private vacated(to: Entry, { overwrite = false }) {
    const path = to instanceof Directory && to.exists ? join(to.path, this.name) : to.path;
    if (overwrite) fs.rmSync(path, { recursive: true, force: true });
    if (fs.existsSync(path)) throw new Error('Destination already exists');
    if (!fs.existsSync(dirname(path))) throw new Error('Destination does not exist');
    return path;
  }
}

export class Directory extends Entry {
  /** Set its result in a test. The real one rejects when the owner cancels. */
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>(() =>
    Promise.reject(new Error('The file picker was cancelled by the user')),
  );

  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }

  create({ intermediates = false, idempotent = false, overwrite = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists && overwrite) this.delete();
    if (this.exists) throw new Error('Unable to create file or directory: it already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  createFile(name: string) {
    const file = new File(this, name);
    file.create();
    return file;
  }

  list(): (Directory | File)[] {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? 0;
  }

  get extension() {
    return extname(this.path);
  }

  get lastModified() {
    return this.stats?.mtimeMs ?? null;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content: string | Uint8Array, { append = false } = {}) {
    // Android's single write to a channel stops short without an error, unless nothing fits.
    const stopsShort = Platform.OS === 'android' && disk.freeBytes > 0;
    if (content.length > disk.freeBytes && !stopsShort) throw noRoom();
    fs.writeFileSync(this.path, content.slice(0, disk.freeBytes), { flag: append ? 'a' : 'w' });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  open(mode: string = FileMode.ReadWrite) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    if (mode === FileMode.Truncate) fs.ftruncateSync(descriptor);
    return {
      offset: mode === FileMode.Append ? this.size : 0,
      get size() {
        return fs.fstatSync(descriptor).size;
      },
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      writeBytes(bytes: Uint8Array) {
        if (bytes.length > disk.freeBytes) throw noRoom();
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(disk.documents).href);
  },
  get cache() {
    return new Directory(pathToFileURL(disk.cache).href);
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
  appleSharedContainers: {} as Record<string, Directory>,
};
