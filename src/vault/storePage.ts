import type { IncomingFile, Page } from '@/model/page';
import { readIncoming } from '@/model/pageFacts';
import { writePageFile } from './pageFiles';
import type { OpenVault } from './types';

/**
 * Checks a file and seals it, byte for byte. The caller commits a row that names the page, and
 * only then discards the plain copy.
 */
export async function storePage(vault: OpenVault, file: IncomingFile): Promise<Page> {
  const { bytes, facts } = await readIncoming(vault.device, file);
  const filePath = await writePageFile(vault, bytes);
  return { ...facts, id: vault.device.crypto.randomId(), filePath };
}
