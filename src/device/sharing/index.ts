import { setStringAsync } from 'expo-clipboard';

import { VaultError } from '@/model/errors';
import type { SharingPorts } from '@/model/ports/sharing';

import { KeysAndWheel } from './KeysAndWheel';
import { outlets } from './outlets';
import { PdfView } from './PdfView';

export const sharingPorts: SharingPorts = {
  ...outlets,
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new VaultError('copy-failed');
  },
};

export const sharingViews = { KeysAndWheel, PdfView };
