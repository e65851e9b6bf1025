import {
  getDocumentAsync,
  type DocumentPickerAsset,
  type DocumentPickerOptions,
} from 'expo-document-picker';
import { Directory } from 'expo-file-system';

import { leftInIosTmp } from '../lock/plainCopies';

/** Gives one copy of each chosen file, in the cache. */
export async function pickDocuments(
  options: Pick<DocumentPickerOptions, 'type' | 'multiple'> = {},
): Promise<DocumentPickerAsset[]> {
  // A cloud drive may hand over a pipe, which has no size. Only the picker's copy reads one whole.
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: true });
  // The library copied from an inbox, which iOS had filled with copies of its own.
  for (const inbox of leftInIosTmp()) {
    if (inbox instanceof Directory) inbox.list().forEach((copy) => copy.delete());
  }
  return assets ?? [];
}
