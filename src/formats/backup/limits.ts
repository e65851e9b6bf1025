import { MEGABYTE } from '@/model/bytes';
import { totalBytes } from '@/model/collection';
import { VaultError } from '@/model/errors';
import { MAX_FILE_BYTES, type Page } from '@/model/page';

/** All far above real use. They bound the time and memory that a file from outside can take. */
export const BACKUP_LIMITS = {
  headerBytes: 4096,
  iterations: 5_000_000,
  smallestChunk: 16,
  largestChunk: 32 * MEGABYTE,
  recordsBytes: 128 * MEGABYTE,
  derivedBytes: 4 * MEGABYTE,
  documents: 100_000,
  categories: 10_000,
  pages: 250_000,
  unpackedBytes: 256 * 1024 * MEGABYTE,
} as const;

const SHORTEST_PASSWORD = 8;

export function isLongEnough(password: string): boolean {
  return [...password.normalize('NFC')].length >= SHORTEST_PASSWORD;
}

export function checkLimit(limit: keyof typeof BACKUP_LIMITS, amount: number): void {
  if (amount > BACKUP_LIMITS[limit]) throw new VaultError('backup-too-large');
}

export function checkPageLimits(pages: readonly Pick<Page, 'sizeBytes'>[]): void {
  checkLimit('pages', pages.length);
  checkLimit('unpackedBytes', totalBytes(pages));
  if (pages.some((page) => page.sizeBytes > MAX_FILE_BYTES)) {
    throw new VaultError('backup-too-large');
  }
}
