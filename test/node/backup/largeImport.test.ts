import { expect, test } from 'vitest';
import { openBackup } from '@/formats/backup/openBackup';
import { MEGABYTE } from '@/model/bytes';
import { importCollection } from '@/vault/import/importCollection';
import { inMemory } from '../../support/backups';
import { outsideBackup, PASSWORD } from '../../support/outsideBackup';
import { openTestVault } from '../../support/testVault';

test('a large backup is shown at once, and damage that no page touches still stops its import', async () => {
  const vault = await openTestVault();
  const change = (_, files) => files.push(['unused', Buffer.alloc(130 * MEGABYTE)]);
  const bytes = outsideBackup([{ title: 'Passport' }], { change, chunkSize: MEGABYTE });
  const open = (options) => openBackup(vault.device, inMemory(bytes), PASSWORD, options);
  const unreadable = { code: 'backup-unreadable' };

  bytes[20 * MEGABYTE] ^= 1;
  await expect(open({})).rejects.toMatchObject(unreadable);
  const shown = await open({ toImport: true });
  await expect(importCollection(vault, shown, 'replace')).rejects.toMatchObject(unreadable);
  await expect(importCollection(vault, shown, 'merge')).rejects.toMatchObject(unreadable);
  expect(vault.snapshot.getState().documents).toEqual([]);

  bytes[20 * MEGABYTE] ^= 1;
  expect(await importCollection(vault, await open({ toImport: true }), 'merge')).toMatchObject({
    added: 1,
  });
});
