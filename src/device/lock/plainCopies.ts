import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { deviceCrypto } from '../storage/crypto';

const OWN_FOLDER = 'plain';

// Files shared into the app are not among these: they wait for Unlock, and go once they are sealed.
const LEFT_IN_CACHE = new RegExp(
  `^(${OWN_FOLDER}|DocumentPicker|Camera|ImageManipulator|rn_image_picker_lib_temp_.*)$`,
);

/** An empty folder for unsealed files, which the next sweep removes if its maker has not. */
export function newPlainFolder(): Directory {
  const folder = new Directory(Paths.cache, OWN_FOLDER, deviceCrypto.randomId());
  folder.create({ intermediates: true });
  return folder;
}

/** The photo picker writes loose files there, and the system's document picker an inbox. */
export function leftInIosTmp(): (Directory | File)[] {
  if (Platform.OS !== 'ios') return [];
  const tmp = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!tmp.exists) return [];
  return tmp.list().filter((entry) => entry instanceof File || entry.name.endsWith('-Inbox'));
}

export async function removePlainCopies(): Promise<void> {
  const copies = [
    ...Paths.cache.list().filter((entry) => LEFT_IN_CACHE.test(entry.name)),
    ...leftInIosTmp(),
  ];
  // One that can't be removed must not shelter the rest.
  await Promise.allSettled(copies.map(async (copy) => copy.delete()));
  await Image.clearMemoryCache();
}
