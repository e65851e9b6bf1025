import { File, Paths, type Directory } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { Bytes } from '@/model/bytes';
import { VaultError } from '@/model/errors';
import type { Files } from '@/model/ports/storage';

import { reportingDiskFull } from './diskFull';

export function writeWhole(file: File, bytes: Bytes): void {
  try {
    file.write(bytes);
  } catch (error) {
    // iOS words the error in the owner's language, so its text can't be relied on.
    throw Paths.availableDiskSpace < bytes.length ? new VaultError('disk-full', {}, error) : error;
  }
  // Android makes one write to a channel, which stops short without an error when room runs out.
  if (file.size !== bytes.length) throw new VaultError('disk-full');
}

/** `folder` makes the folder where it is missing. */
export function phoneFiles(folder: () => Promise<Directory>): Files {
  const fileNamed = async (name: string): Promise<File> => new File(await folder(), name);

  return {
    write: (name, bytes) => reportingDiskFull(async () => writeWhole(await fileNamed(name), bytes)),
    async read(name) {
      const file = await fileNamed(name);
      return file.exists ? file.bytes() : undefined;
    },
    async remove(name) {
      const file = await fileNamed(name);
      if (file.exists) file.delete();
    },
    // `Directory.list` would hold the JavaScript thread while it makes a native object for each page.
    list: async () => readDirectoryAsync((await folder()).uri),
    freeBytes: async () => Paths.availableDiskSpace,
  };
}
