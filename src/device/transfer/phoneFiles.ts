import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Bytes } from '@/model/bytes';
import { VaultError } from '@/model/errors';
import type { LargeFile, NewFile } from '@/model/ports/transfer';
import { pause } from '@/model/slices';
import { reportingDiskFull } from '../storage/diskFull';
import { temporaryArea } from './temporaryArea';

const directoryAt = (...names: string[]): Directory =>
  new Directory(Paths.cache, 'transfer', ...names);

/** Each entry is a folder, so that the file in it can have the name that the owner will see. */
export const cache = temporaryArea({
  list: async () => (directoryAt().exists ? directoryAt().list() : []).map(({ name }) => name),
  remove: async (name) => directoryAt(name).delete(),
});

function newPlace(name: string): { file: File; entry: string } {
  const entry = cache.claim();
  directoryAt(entry).create({ intermediates: true });
  return { file: new File(directoryAt(entry), name), entry };
}

function openFile(name: string, file: File): LargeFile {
  const handle = file.open(FileMode.ReadOnly);
  const { size } = file;
  return {
    name,
    size,
    async readAt(offset, length) {
      // Handles work on the JavaScript thread, so the screen gets its turn before each call.
      await pause();
      handle.offset = Math.min(offset, size);
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

/** Reads a copy in the cache, which `bring` puts there and `close` removes. */
export async function openCopy(
  name: string,
  bring: (to: File) => Promise<void>,
): Promise<LargeFile> {
  const { file, entry } = newPlace('copy');
  try {
    await reportingDiskFull(() => bring(file));
    const copy = openFile(name, file);
    return { ...copy, close: () => copy.close().finally(() => cache.release(entry)) };
  } catch (error) {
    await cache.release(entry);
    throw error;
  }
}

export interface CachedFile extends NewFile {
  file: File;
  discard(offered?: boolean): Promise<void>;
}

export function createInCache(name: string): CachedFile {
  const { file, entry } = newPlace(name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  let writing = true;

  function write(bytes: Bytes): void {
    try {
      handle.writeBytes(bytes);
    } catch (error) {
      // iOS words the error in the owner's language, so its text can't be relied on.
      throw Paths.availableDiskSpace < bytes.length
        ? new VaultError('disk-full', {}, error)
        : error;
    }
  }

  async function finish(): Promise<void> {
    if (!writing) return;
    writing = false;
    handle.close();
  }

  return {
    file,
    finish,
    write: (bytes) => pause().then(() => reportingDiskFull(() => write(bytes))),
    reopen: async () => openFile(name, file),
    discard: (offered) => finish().finally(() => cache.release(entry, offered)),
  };
}
