import { readdirSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { describe, expect, test, vi } from 'vitest';
import { openBackup } from '@/formats/backup/openBackup';
import { errorMessage } from '@/language';
import { MEGABYTE } from '@/model/bytes';
import { everyPage } from '@/model/document';
import { addCategory } from '@/vault/categories';
import { deleteDocuments, setPinned } from '@/vault/documents';
import { importCollection } from '@/vault/import/importCollection';
import { sweepPageFiles } from '@/vault/pageFiles';
import { updateSettings } from '@/vault/settings';
import {
  backupBytes,
  documentsIn,
  importBytes,
  inMemory,
  withQuickKeys,
} from '../../support/backups';
import { FAULTS, injectFaults } from '../../support/faults';
import { PASSWORD } from '../../support/outsideBackup';
import {
  addDocument,
  documentIn,
  editDocument,
  openTestVault,
  stopApp,
  storeBytes,
  testDevice,
} from '../../support/testVault';

const newVault = () => openTestVault(withQuickKeys(testDevice()));
const add = async (vault, title, fields = {}) =>
  addDocument(vault, { title, pages: [await storeBytes(vault, title)], ...fields });
const titles = (vault) =>
  vault.snapshot
    .getState()
    .documents.map(({ title }) => title)
    .sort();
const names = (vault) => vault.snapshot.getState().categories.map(({ name }) => name);
const reminders = (vault) =>
  vault.store.query(
    "SELECT documentId, day FROM reminders WHERE state = 'scheduled' ORDER BY 1, 2",
  );

/** A vault, and a backup that would add one document, update one, leave one and lacks one. */
async function diverged(vault) {
  const [{ id }] = [
    await add(vault, 'Edited', { expiryDate: '2030-01-01' }),
    await add(vault, 'Same'),
  ];
  const other = await newVault();
  await importBytes(other, await backupBytes(vault), 'replace');
  await editDocument(other, id, {
    expiryDate: '2031-01-01',
    pages: [await storeBytes(other, 'new scan')],
  });
  await addCategory(other, 'BANK');
  await add(other, 'Theirs', { category: 'BANK' });
  await addCategory(vault, 'Bank');
  await addCategory(vault, 'Pets');
  await add(vault, 'Ours');
  return { id, bytes: await backupBytes(other) };
}

describe('Merge', () => {
  test('takes the newer document, keeps the older pages, and matches categories by name', async () => {
    const vault = await newVault();
    const { id, bytes } = await diverged(vault);

    expect(await importBytes(vault, bytes, 'merge')).toEqual({
      added: 1,
      updated: 1,
      unchanged: 1,
      removed: 0,
    });

    const documents = await documentsIn(vault);
    expect(documents.find((each) => each.id === id)).toMatchObject({
      expiryDate: '2031-01-01',
      pages: [{ bytes: 'new scan' }],
      versions: [{ expiryDate: '2030-01-01', pages: [{ bytes: 'Edited' }] }],
    });
    expect(documents.find(({ title }) => title === 'Theirs').category).toBe('Bank');
    expect(titles(vault)).toEqual(['Edited', 'Ours', 'Same', 'Theirs']);
  });

  test('brings back what was deleted here, and undoes no pin', async () => {
    const vault = await newVault();
    const [deleted, pinned] = [await add(vault, 'Deleted'), await add(vault, 'Pinned')];
    const bytes = await backupBytes(vault);
    await deleteDocuments(vault, [deleted.id]);
    await setPinned(vault, [pinned.id], true);

    expect(await importBytes(vault, bytes, 'merge')).toMatchObject({ added: 1, unchanged: 1 });
    expect(titles(vault)).toEqual(['Deleted', 'Pinned']);
    expect(documentIn(vault, pinned.id).pinned).toBe(true);
  });

  test('keeps an edit that is saved while the pages are being written', async () => {
    const vault = await newVault();
    const { id, bytes } = await diverged(vault);
    const backup = await openBackup(vault.device, inMemory(bytes), PASSWORD);
    vault.device.clock.set('2027-02-01');
    let edit;
    async function readPage(page) {
      await (edit ??= editDocument(vault, id, { title: 'Edited meanwhile' }));
      return backup.readPage(page);
    }

    await importCollection(vault, { ...backup, readPage }, 'merge');

    expect((await documentsIn(vault)).find((each) => each.id === id)).toMatchObject({
      title: 'Edited meanwhile',
      pages: [{ bytes: 'Edited' }],
      versions: [{ pages: [{ bytes: 'new scan' }] }],
    });
  });
});

describe('Replace all', () => {
  test('removes what the backup lacks, and leaves the settings alone', async () => {
    const vault = await newVault();
    const { bytes } = await diverged(vault);
    await updateSettings(vault, { adConsent: 'denied', autoLockSeconds: 300 });
    const [settings, keychain] = [vault.settings.getState(), new Map(vault.device.keychain)];

    expect(await importBytes(vault, bytes, 'replace')).toEqual({
      added: 1,
      updated: 1,
      unchanged: 1,
      removed: 1,
    });

    expect(titles(vault)).toEqual(['Edited', 'Same', 'Theirs']);
    expect(names(vault)).not.toContain('Pets');
    expect(vault.settings.getState()).toMatchObject(settings);
    expect(vault.device.keychain).toEqual(keychain);
  });

  test('mends a damaged file, and restores a document from Recently deleted', async () => {
    const vault = await newVault();
    const [damaged, deleted] = [await add(vault, 'Damaged'), await add(vault, 'Deleted')];
    const [bytes, before] = [await backupBytes(vault), await documentsIn(vault)];
    await vault.device.files.remove(damaged.pages[0].filePath);
    await deleteDocuments(vault, [deleted.id]);

    await importBytes(vault, bytes, 'replace');

    expect(await documentsIn(await openTestVault(vault.device))).toEqual(before);
  });

  test("with a partner's few documents keeps the default categories", async () => {
    const [partner, vault] = [await newVault(), await newVault()];
    const before = names(vault);
    await importBytes(
      vault,
      await backupBytes(partner, [(await add(partner, 'Lease')).id]),
      'replace',
    );
    expect(names(vault)).toEqual(before);
  });
});

test('after an import, permission is asked and reminders are armed', async () => {
  const [old, vault] = [await newVault(), await newVault()];
  await add(old, 'Visa', { expiryDate: '2027-01-27' });
  vault.device.system.permission = 'unasked';

  await importBytes(vault, await backupBytes(old), 'replace');

  const armed = () => [...vault.device.system.pending.values()].map(({ day }) => day);
  await expect.poll(armed, { timeout: 30_000 }).toEqual(['2027-01-20', '2027-01-26']);
});

test('too little room is found before any file is written', async () => {
  const [old, vault] = [await newVault(), await newVault()];
  await addDocument(old, { pages: [await storeBytes(old, Buffer.alloc(2.5 * MEGABYTE))] });
  vi.spyOn(vault.device.files, 'freeBytes').mockResolvedValue(2 * MEGABYTE);
  const write = vi.spyOn(vault.device.files, 'write');

  const message = await importBytes(vault, await backupBytes(old), 'merge').catch(errorMessage);

  expect(message).toMatch('Not enough free space: this needs 3 MB, and 2 MB are free.');
  expect(write).not.toHaveBeenCalled();
});

test('a cancelled import leaves nothing behind', async () => {
  const vault = await newVault();
  const backup = await openBackup(vault.device, inMemory((await diverged(vault)).bytes), PASSWORD);
  const before = [await documentsIn(vault), await vault.device.files.list()];
  const stopping = new AbortController();

  const watch = { signal: stopping.signal, onProgress: () => stopping.abort() };
  await expect(importCollection(vault, backup, 'replace', watch)).rejects.toThrow('Cancelled');

  expect([await documentsIn(vault), await vault.device.files.list()]).toEqual(before);
});

describe.each(['merge', 'replace'])('%s', (mode) => {
  test.each(FAULTS)(
    'leaves the vault wholly old or wholly new after %s at every write',
    async (fault) => {
      const device = withQuickKeys(testDevice());
      const faults = injectFaults(device);
      let vault = await openTestVault(device);
      const { bytes } = await diverged(vault);
      const state = async () => [
        await documentsIn(vault),
        names(vault).sort(),
        await reminders(vault),
      ];
      const [old, wayBack] = [await state(), await backupBytes(vault)];
      await importBytes(vault, bytes, mode);
      const imported = await state();

      let [writes, isNew, struck] = [0, true, true];
      for (; struck; writes++) {
        if (isNew) await importBytes(vault, wayBack, 'replace');
        await vault.reminders.settled();
        faults.failAfter(writes, fault);
        const succeeded = await importBytes(vault, bytes, mode).then(Boolean, () => false);
        await stopApp(device);
        struck = faults.heal();

        vault = await openTestVault(device);
        await sweepPageFiles(vault);
        const found = await state();
        isNew = succeeded || isDeepStrictEqual(found, imported);
        expect(found, `after ${writes} writes`).toEqual(isNew ? imported : old);
        expect(readdirSync(`${device.folder}/files`)).toHaveLength(
          found[0].flatMap(everyPage).length,
        );
      }
      expect([writes > 8, isNew]).toEqual([true, true]);
    },
  );
});
