import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { VaultError } from '@/model/errors';
import type { TransferPorts } from '@/model/ports/transfer';
import { pickDocuments } from '../capture/pickDocuments';
import { deviceCrypto } from '../storage/crypto';
import { reportingDiskFull } from '../storage/diskFull';
import { androidFolders } from './androidFolders';
import { cache, createInCache, openCopy } from './phoneFiles';

export const transferPorts: TransferPorts = {
  ...cache.ports,

  async pickLargeFile() {
    const [asset] = await reportingDiskFull(pickDocuments);
    // Moved out of the picker's folder, which is swept when the vault locks.
    return asset && openCopy(asset.name, (to) => new File(asset.uri).move(to));
  },

  async createLargeFile(name, mime) {
    const { file, discard, ...cached } = await reportingDiskFull(() => createInCache(name));
    let offered = false;
    return {
      ...cached,
      discard: () => discard(offered),
      async offer() {
        offered = true;
        await shareAsync(file.uri, { mimeType: mime }).catch((error: unknown) => {
          throw new VaultError('share-failed', {}, error);
        });
      },
    };
  },

  keepAwake() {
    const tag = deviceCrypto.randomId();
    // Both fail where Android has no activity in front, and then there is no screen to keep on.
    const awake = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },

  // On iOS, access to a chosen folder ends when the app restarts.
  folders: Platform.OS === 'android' ? androidFolders : undefined,
};
