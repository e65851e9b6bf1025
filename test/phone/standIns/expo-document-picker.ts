import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';
import { Platform } from 'react-native';

import { disk } from '../support/disk';
import { plainCopy, type OwnersFile } from '../support/plainCopy';

/** What the owner picks. Nothing means Cancel. */
export const chooseFiles = jest.fn(async (): Promise<OwnersFile[]> => []);

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  const assets = (await chooseFiles()).map(({ name, bytes }) => {
    const handedOver =
      Platform.OS === 'ios'
        ? plainCopy(bytes, disk.temporary, 'app.vault-Inbox', name)
        : copyToCacheDirectory || plainCopy(bytes, disk.root, 'Another app', name);
    const uri = copyToCacheDirectory
      ? plainCopy(bytes, disk.cache, 'DocumentPicker', randomUUID() + extname(name))
      : handedOver;
    return { uri, name, size: Platform.OS === 'ios' ? bytes.length : undefined };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}
