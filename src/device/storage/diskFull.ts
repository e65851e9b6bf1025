import { VaultError } from '@/model/errors';

// Native modules and SQLite's worker pass on only an error's text, so the text is what is matched.
const NO_ROOM = [
  /ENOSPC|EDQUOT|no space left on device/i,
  /database or disk is full/i,
  /QuotaExceededError/,
  // Chromium closes a write's data pipe at the quota, and that failure can reach the page before
  // the QuotaExceededError does (WriterHelper in Blink's file_system_underlying_sink.cc).
  /AbortError: Failed to write data to data pipe/,
];

/** Runs a write, and turns the platform's way of saying "no room" into `disk-full`. */
export async function reportingDiskFull<Result>(
  write: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const full = NO_ROOM.some((sign) => sign.test(String(error)));
    throw full ? new VaultError('disk-full', {}, error) : error;
  }
}
