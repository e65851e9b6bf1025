import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { launchImageLibrary } from 'react-native-image-picker';

import { VaultError } from '@/model/errors';
import type { IncomingFile } from '@/model/page';
import type { CapturePorts } from '@/model/ports/capture';

import { deviceCrypto } from '../storage/crypto';
import { receiveCopies, sharedInFolder, sweepPickedCopies } from './pickedCopies';

function pickPhotos(limit: number): Promise<IncomingFile[]> {
  return receiveCopies(async () => {
    const { errorCode, assets = [] } = await launchImageLibrary({
      mediaType: 'photo',
      // To the library, 0 means any number.
      selectionLimit: Math.max(1, limit),
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new VaultError(errorCode === 'permission' ? 'photos-denied' : 'picker-failed');
    }
    return assets.flatMap(({ uri, fileName = '' }) => (uri ? [{ uri, name: fileName }] : []));
  });
}

function pickFiles(mimes: string[]): Promise<IncomingFile[]> {
  return receiveCopies(async () => {
    try {
      // Without the copy, a file that another app streams can be read as empty.
      const options = { type: mimes, multiple: true, copyToCacheDirectory: true };
      return (await getDocumentAsync(options)).assets ?? [];
    } catch (error) {
      throw new VaultError('picker-failed', {}, error);
    }
  });
}

function takeSharedFiles(): Promise<IncomingFile[]> {
  return receiveCopies(async () => {
    try {
      // The library resolves a link by fetching it, and the vault makes no request.
      if (getSharedPayloads().some(({ shareType }) => shareType === 'url')) return [];
      const copies = [];
      for (const { contentUri, originalName } of await getResolvedSharedPayloadsAsync()) {
        if (!contentUri) continue;
        // Moved, since clearing the payloads deletes the library's own copies.
        const copy = new File(sharedInFolder(), deviceCrypto.randomId());
        const shared = new File(contentUri);
        if (shared.exists) await shared.move(copy);
        copies.push({ uri: copy.uri, name: originalName ?? '' });
      }
      return copies;
    } catch (error) {
      throw new VaultError('picker-failed', {}, error);
    } finally {
      clearSharedPayloads();
    }
  });
}

export const capturePorts: CapturePorts = {
  pickPhotos,
  pickFiles,
  takeSharedFiles,
  sweepPickedCopies,
};
