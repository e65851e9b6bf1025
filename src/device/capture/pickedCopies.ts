import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { IncomingFile } from '@/model/page';

const SHARED_IN = 'SharedIn';

/** Names of the copies that wait to be sealed. Each library gives its copies random names. */
const waiting = new Set<string>();
let arrivals = 0;

export function sharedInFolder(): Directory {
  const folder = new Directory(Paths.cache, SHARED_IN);
  folder.create({ idempotent: true });
  return folder;
}

/**
 * Runs something that makes plain copies. No sweep runs meanwhile: on the way back from a picker,
 * auto-lock can strike after the copy is made and before its name is known here.
 */
export async function receiveCopies(
  make: () => Promise<{ uri: string; name: string }[]>,
): Promise<IncomingFile[]> {
  arrivals += 1;
  try {
    return (await make()).map(({ uri, name }) => incoming(new File(uri), name));
  } finally {
    arrivals -= 1;
  }
}

function incoming(copy: File, name: string): IncomingFile {
  waiting.add(copy.name);
  return {
    name,
    // The size that a picker reports can be missing.
    size: copy.size,
    read: () => copy.bytes(),
    async discard() {
      waiting.delete(copy.name);
      if (copy.exists) copy.delete();
      // iOS's document picker and Android's photo picker each leave a second copy.
      await sweepPickedCopies();
    },
  };
}

export async function sweepPickedCopies(): Promise<void> {
  if (arrivals > 0) return;
  for (const copy of copies()) if (!waiting.has(copy.name)) copy.delete();
}

function copies(): (File | Directory)[] {
  const inFolders = ['Camera', 'DocumentPicker', SHARED_IN].flatMap((name) =>
    entries(new Directory(Paths.cache, name)),
  );
  if (Platform.OS === 'android') {
    const isPhoto = ({ name }: File | Directory): boolean => name.startsWith('rn_image_picker_');
    return [...inFolders, ...entries(Paths.cache).filter(isPhoto)];
  }
  // On iOS, photos arrive in tmp/ under a UUID, and picked files in tmp/<bundle id>-Inbox/.
  const temporary = entries(new Directory(Paths.document.parentDirectory, 'tmp'));
  return [
    ...inFolders,
    ...temporary.filter(({ name }) => /^[\dA-F-]{36}\.(jpg|png|gif)$/.test(name)),
    ...temporary.filter(({ name }) => name.endsWith('-Inbox')).flatMap(entries),
  ];
}

function entries(folder: File | Directory): (File | Directory)[] {
  return folder instanceof Directory && folder.exists ? folder.list() : [];
}
