import type { File } from 'expo-file-system';

import type { IncomingFile } from '@/model/page';

/** A plain copy that a picker or the camera made. */
export function phoneFile(copy: File, name: string): IncomingFile {
  return {
    name,
    // The size that a picker reports can be missing.
    size: copy.size,
    read: () => copy.bytes(),
    discard: async () => copy.delete(),
  };
}
