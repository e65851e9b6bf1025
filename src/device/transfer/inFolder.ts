import { VaultError } from '@/model/errors';
import { reportingDiskFull } from '../storage/diskFull';

/** A chosen folder can be moved, unplugged or closed to the app at any time. */
export function inFolder<Result>(work: () => Promise<Result>): Promise<Result> {
  return reportingDiskFull(work).catch((error: unknown) => {
    throw error instanceof VaultError ? error : new VaultError('folder-unavailable', {}, error);
  });
}
