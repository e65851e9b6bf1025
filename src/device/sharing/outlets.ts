import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import { VaultError } from '@/model/errors';
import type { OutgoingFile, ShareOutcome, SharingPorts } from '@/model/ports/sharing';

import { encoding } from '../storage/encoding';
import { copyFolder } from './copyFolder';

/** The other app may read a copy long after the sheet has closed. A lock removes it sooner. */
const COPIES_KEPT_MS = 10 * 60_000;

async function share(files: OutgoingFile[]): Promise<ShareOutcome> {
  const folder = copyFolder();
  try {
    const urls: string[] = [];
    for (const file of files) urls.push(await folder.write(file.name, await file.read()));
    if (urls.length > 1) await Share.open({ urls, failOnCancel: false });
    else if (urls[0]) await shareAsync(urls[0], { mimeType: files[0]?.mime });
    setTimeout(folder.remove, COPIES_KEPT_MS);
    return 'offered';
  } catch (error) {
    folder.remove();
    throw error instanceof VaultError ? error : new VaultError('share-failed', {}, error);
  }
}

export const outlets: Omit<SharingPorts, 'copyText'> = {
  share,
  pictureAddress: (bytes, mime) => ({
    uri: `data:${mime};base64,${encoding.toBase64(bytes)}`,
    release: () => undefined,
  }),
};
