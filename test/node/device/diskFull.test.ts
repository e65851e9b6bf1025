import { expect, test } from 'vitest';

import { reportingDiskFull } from '@/device/storage/diskFull';

test.each([
  ['QuotaExceededError', 'The operation would exceed the storage quota.'],
  ['AbortError', 'Failed to write data to data pipe'],
])("maps Chromium's %s at the storage quota to disk-full", async (name, message) => {
  const write = reportingDiskFull(() => Promise.reject(new DOMException(message, name)));
  await expect(write).rejects.toMatchObject({ code: 'disk-full' });
});

test('rethrows any other AbortError unchanged', async () => {
  const error = new DOMException('The user aborted a request.', 'AbortError');
  await expect(reportingDiskFull(() => Promise.reject(error))).rejects.toBe(error);
});
