import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { StoragePorts } from '@/model/ports/storage';

import { deviceCrypto } from './crypto';
import { encoding } from './encoding';
import { openExpoDatabase } from './expoDatabase';
import { phoneFiles } from './phoneFiles';

/** Keeps a vault in the folder `name` of the app's private documents. */
export function storageNamed(name: string): StoragePorts {
  const root = new Directory(Paths.document, name);
  const rootPath = root.uri.replace('file://', '');
  const filesFolder = new Directory(root, 'files');
  let prepared = false;

  async function prepareFolders(): Promise<Directory> {
    if (!prepared) {
      filesFolder.create({ intermediates: true, idempotent: true });
      // Android's backups are turned off in the manifest. iOS needs a mark on the folder.
      if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(rootPath);
      prepared = true;
    }
    return filesFolder;
  }

  return {
    async openDatabase() {
      await prepareFolders();
      return openExpoDatabase('vault.db', decodeURI(rootPath));
    },
    async eraseStorage() {
      prepared = false;
      if (root.exists) root.delete();
    },
    files: phoneFiles(prepareFolders),
    crypto: deviceCrypto,
    encoding,
  };
}
