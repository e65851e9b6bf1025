import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { disk } from '../support/disk';
import { plainCopy, type OwnersFile } from '../support/plainCopy';

/** What the owner picks, or an error code. Nothing means Cancel. */
export const choosePhotos = jest.fn(
  async (): Promise<OwnersFile[] | 'permission' | 'others'> => [],
);

function asset({ name, bytes }: OwnersFile) {
  if (Platform.OS === 'ios') {
    // Whatever the format, and without the photo's own name.
    const fileName = `${randomUUID().toUpperCase()}.jpg`;
    return { uri: plainCopy(bytes, disk.temporary, fileName), fileName, type: 'image/jpg' };
  }
  const copy = () => plainCopy(bytes, disk.cache, `rn_image_picker_lib_temp_${randomUUID()}.jpg`);
  // Looking up the original's path makes a second copy, which is never reported.
  copy();
  return { uri: copy(), fileName: name, type: 'image/jpeg' };
}

export async function launchImageLibrary() {
  const chosen = await choosePhotos();
  if (typeof chosen === 'string') return { errorCode: chosen };
  return chosen.length > 0 ? { assets: chosen.map(asset) } : { didCancel: true };
}
