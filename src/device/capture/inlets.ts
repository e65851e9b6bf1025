import { File, Paths, type Directory } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { launchImageLibrary } from 'react-native-image-picker';

import { VaultError } from '@/model/errors';
import type { IncomingFile } from '@/model/page';
import type { CapturePorts } from '@/model/ports/capture';

import { newPlainFolder } from '../lock/plainCopies';
import { phoneFile } from './phoneFile';
import { pickDocuments } from './pickDocuments';

function androidPhotoCopies(): (Directory | File)[] {
  return Paths.cache.list().filter(({ name }) => name.startsWith('rn_image_picker_lib_temp_'));
}

async function pickPhotos(limit: number): Promise<IncomingFile[]> {
  const wanted = new Set(androidPhotoCopies().map(({ name }) => name));
  const { errorCode, assets = [] } = await launchImageLibrary({
    mediaType: 'photo',
    // To the library, 0 means any number.
    selectionLimit: Math.max(1, limit),
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new VaultError(errorCode === 'permission' ? 'photos-denied' : 'picker-failed');
  }

  const photos = assets.flatMap(({ uri, fileName }) => {
    if (!uri) return [];
    const copy = new File(uri);
    wanted.add(copy.name);
    return phoneFile(copy, fileName ?? copy.name);
  });
  // On Android the library copies each photo twice, and reports one of the two.
  for (const copy of androidPhotoCopies()) if (!wanted.has(copy.name)) copy.delete();
  return photos;
}

async function pickFiles(mimes: string[]): Promise<IncomingFile[]> {
  try {
    const copies = await pickDocuments({ type: mimes, multiple: true });
    return copies.map(({ uri, name }) => phoneFile(new File(uri), name));
  } catch (error) {
    throw new VaultError('picker-failed', {}, error);
  }
}

async function takeSharedFiles(): Promise<IncomingFile[]> {
  try {
    // The library resolves a link by fetching it, and the vault makes no request.
    if (getSharedPayloads().some(({ shareType }) => shareType === 'url')) return [];
    const files: IncomingFile[] = [];
    for (const { contentUri, originalName } of await getResolvedSharedPayloadsAsync()) {
      if (!contentUri) continue;
      // Moved, since clearing the payloads deletes the library's own copies.
      const copy = new File(newPlainFolder(), 'shared');
      // One that failed to arrive is then refused by name, as unreadable, and the rest go on.
      await moveFile(contentUri, copy).catch(() => undefined);
      files.push(phoneFile(copy, originalName ?? ''));
    }
    return files;
  } catch (error) {
    throw new VaultError('picker-failed', {}, error);
  } finally {
    clearSharedPayloads();
  }
}

async function moveFile(uri: string, to: File): Promise<void> {
  await new File(uri).move(to);
}

export const capturePorts: CapturePorts = { pickPhotos, pickFiles, takeSharedFiles };
