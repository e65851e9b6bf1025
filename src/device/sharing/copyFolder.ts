import { File, type Directory } from 'expo-file-system';

import type { Bytes } from '@/model/bytes';

import { newPlainFolder } from '../lock/plainCopies';
import { reportingDiskFull } from '../storage/diskFull';
import { writeWhole } from '../storage/phoneFiles';

interface CopyFolder {
  /** Returns the copy's `file://` address. */
  write(name: string, bytes: Bytes): Promise<string>;
  remove(): void;
}

/** A folder for one use, made at its first write. The lock's sweep takes whatever stays in it. */
export function copyFolder(): CopyFolder {
  let folder: Directory | undefined;
  return {
    write: (name, bytes) =>
      reportingDiskFull(async () => {
        folder ??= newPlainFolder();
        // expo-file-system leaves "[" and "]" as they are, and Java's URI throws on them.
        const uri = folder.uri.replace(/\/?$/, '/') + encodeURIComponent(name);
        writeWhole(new File(uri), bytes);
        return uri;
      }),
    remove() {
      if (folder?.exists) folder.delete();
    },
  };
}
