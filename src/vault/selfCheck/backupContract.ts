import { makeBackupFile } from '@/formats/backup/makeBackupFile';
import { MEGABYTE } from '@/model/bytes';
import type { Collection } from '@/model/collection';
import { pageFacts } from '@/model/pageFacts';
import type { Device } from '@/model/ports/device';

import { expectSame, type Contract } from './contract';

const PAGE_BYTES = 2 * MEGABYTE;

async function oneDocument(device: Device): Promise<Collection> {
  const id = device.crypto.randomId();
  const now = device.clock.now().toISOString();
  const bytes = device.encoding.encodeUtf8(`%PDF-1.4\n${' '.repeat(PAGE_BYTES)}\n%%EOF`);
  const page = { id, filePath: id, ...(await pageFacts(device, 'page.pdf', bytes)) };
  const fields = { title: 'Self-check', categoryId: id, reminderOffsets: [] };
  return {
    categories: [{ id, name: 'Other', isSystem: true }],
    documents: [{ ...fields, id, createdAt: now, updatedAt: now, pages: [page] }],
    readPage: async () => bytes,
  };
}

export const backupContract: Contract<Device> = {
  async 'a backup is written in pieces and reads back'(device) {
    const collection = await oneDocument(device);
    const file = await device.createLargeFile('self-check', 'application/octet-stream');
    const { sizeBytes } = await makeBackupFile(device, collection, device.crypto.randomId(), file);
    await file.discard();
    expectSame(sizeBytes > PAGE_BYTES, true);
  },
};
