import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { createNodeFile } from '@/device/transfer/largeFiles.node';
import { openBackup } from '@/formats/backup/openBackup';
import { addDays } from '@/model/calendar';
import { passwordStrength } from '@/model/passwordStrength';
import { backUpIfDue, turnOnAutomaticBackups } from '@/vault/backup/automatic';
import { createBackup } from '@/vault/backup/createBackup';
import { changesSince, isBackupDue, lastBackup, recordBackup } from '@/vault/backup/lastBackup';
import { checkPassword, isPasswordCheckDue, passwordTypedAt } from '@/vault/backup/passwordCheck';
import { copiesToKeep } from '@/vault/backup/retention';
import { deleteDocuments, setPinned } from '@/vault/documents';
import {
  backupBytes,
  importBytes,
  inMemory,
  nodeTransfer,
  withQuickKeys,
} from '../../support/backups';
import { PASSWORD } from '../../support/outsideBackup';
import {
  addDocument,
  editDocument,
  openTestVault,
  storeBytes,
  testDevice,
} from '../../support/testVault';

const newVault = () => openTestVault(withQuickKeys(testDevice()));
const add = async (vault, title, fields = {}) =>
  addDocument(vault, { title, pages: [await storeBytes(vault, title)], ...fields });
const create = (vault, request = {}, transfer = nodeTransfer(vault.device.folder)) =>
  createBackup(vault, transfer, { password: PASSWORD, ...request });
const reopen = (vault, path) => openBackup(vault.device, inMemory(readFileSync(path)), PASSWORD);
const backupsUnder = (folder) =>
  readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.vaultbackup'));

/** A disk that takes every write, and keeps one bit of each wrong. */
const garbling = (file) => ({
  ...file,
  write: (bytes) => file.write(bytes.with(-1, bytes.at(-1) ^ 1)),
});

describe('creating a backup', () => {
  test('leaves out deleted documents, and counts as made only once it is recorded', async () => {
    const vault = await newVault();
    await add(vault, 'Kept');
    await deleteDocuments(vault, [(await add(vault, 'Deleted')).id]);

    const { file, receipt } = await create(vault);

    expect((await reopen(vault, file.path)).documents).toMatchObject([{ title: 'Kept' }]);
    expect(lastBackup.read(vault.snapshot.getState())).toBeUndefined();
    await recordBackup(vault, receipt);
    const restarted = await openTestVault(vault.device);
    expect(lastBackup.read(restarted.snapshot.getState())).toMatchObject({
      documents: 1,
      sizeBytes: readFileSync(file.path).length,
    });
  });

  test('for a partner holds only the chosen documents and their categories', async () => {
    const vault = await newVault();
    const { id } = await add(vault, 'Lease', { category: 'Contracts' });
    await add(vault, 'Private');

    const backup = await reopen(vault, (await create(vault, { ids: [id] })).file.path);

    expect(backup).toMatchObject({
      documents: [{ id }],
      categories: [{ name: 'Contracts' }, { name: 'Other' }],
      defaultLeadTimes: undefined,
    });
  });

  test('goes on past a damaged page, and says so', async () => {
    const vault = await newVault();
    const pages = [await storeBytes(vault, 'lost'), await storeBytes(vault, 'whole')];
    await addDocument(vault, { pages });
    await vault.device.files.write(pages[0].filePath, new Uint8Array(40));

    const { file, receipt } = await create(vault);

    expect(receipt.damaged).toBe(1);
    expect((await reopen(vault, file.path)).documents[0].pages).toMatchObject([
      { id: pages[1].id },
    ]);
  });

  test('takes no page for damaged that an edit removed meanwhile', async () => {
    const vault = await newVault();
    const { id } = await add(vault, 'Edited');
    const { read } = vault.device.files;
    vault.device.files.read = (name) =>
      editDocument(vault, id, { pages: [] }).then(() => read(name));
    await expect(create(vault)).rejects.toThrow('backup-outdated');
    expect(backupsUnder(vault.device.folder)).toEqual([]);
  });

  test('leaves no file after a short password, Cancel, a bad read-back or too little room', async () => {
    const vault = await newVault();
    await add(vault, 'Passport');
    const stopping = new AbortController();
    const createLargeFile = (name) =>
      nodeTransfer(vault.device.folder).createLargeFile(name).then(garbling);

    await expect(create(vault, { password: 'tulip-4' })).rejects.toThrow('backup-password-short');
    await expect(
      create(vault, { signal: stopping.signal, onProgress: () => stopping.abort() }),
    ).rejects.toThrow('Cancelled');
    await expect(create(vault, {}, { createLargeFile })).rejects.toThrow('backup-unverified');
    vi.spyOn(vault.device.files, 'freeBytes').mockResolvedValue(100);
    await expect(create(vault)).rejects.toThrow('not-enough-space');

    expect(backupsUnder(vault.device.folder)).toEqual([]);
  });
});

test('what changed since a backup counts imports of older documents, and no pin', async () => {
  const [partner, vault] = [await newVault(), await newVault()];
  await add(partner, 'Older');
  vault.device.clock.set('2027-03-01');
  const [edited, deleted, pinned] = await Promise.all(
    ['a', 'b', 'c'].map((title) => add(vault, title)),
  );
  const { marks, madeAt } = (await create(vault)).receipt;

  await importBytes(vault, await backupBytes(partner), 'merge');
  await editDocument(vault, edited.id, { notes: 'Renew in May' });
  await deleteDocuments(vault, [deleted.id]);
  await setPinned(vault, [pinned.id], true);

  const changes = await changesSince(marks, vault.snapshot.getState().documents);
  expect(changes).toEqual({ added: 1, changed: 1, removed: 1 });
  expect(isBackupDue(changes, madeAt, '2027-03-20')).toBe(false);
  expect(isBackupDue(changes, madeAt, '2027-04-05')).toBe(true);
  expect(isBackupDue({ ...changes, added: 4 }, madeAt, '2027-03-02')).toBe(true);
});

test('the password check comes due after 90 days, and only the right password settles it', async () => {
  const vault = await newVault();
  const { receipt } = await create(vault);
  await recordBackup(vault, receipt);
  const dueOn = (day) => isPasswordCheckDue(passwordTypedAt.read(vault.snapshot.getState()), day);
  expect([dueOn('2027-04-06'), dueOn('2027-04-07')]).toEqual([false, true]);
  expect(JSON.stringify(vault.snapshot.getState().values)).not.toContain(PASSWORD);

  vault.device.clock.set('2027-04-07T12:00');
  expect([await checkPassword(vault, receipt.proof, 'tulip-42y'), dueOn('2027-04-07')]).toEqual([
    false,
    true,
  ]);
  expect([await checkPassword(vault, receipt.proof, PASSWORD), dueOn('2027-04-07')]).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['Password12345678', 'weak'],
  ['abcabcabcabcabcabcabcabc', 'weak'],
  ['tulip-42x', 'fair'],
  ['harbour tulip gravel seven', 'strong'],
])('the password %s is %s', (password, strength) => {
  expect(passwordStrength(password)).toBe(strength);
});

describe('automatic backups', () => {
  async function setUp() {
    const vault = await newVault();
    const { id } = await add(vault, 'Passport');
    const path = join(vault.device.folder, 'chosen');
    mkdirSync(path);
    const folder = {
      list: async () => readdirSync(path),
      create: (name) => createNodeFile(join(path, name)),
      remove: async (name) => rmSync(join(path, name), { force: true }),
    };
    await turnOnAutomaticBackups(vault, { reference: path, name: 'chosen' }, PASSWORD);
    async function on(day, { edit = true, ...faults } = {}) {
      vault.device.clock.set(`${day}T12:00`);
      if (edit) await editDocument(vault, id, { notes: day });
      await backUpIfDue(vault, { open: () => ({ ...folder, ...faults }) });
    }
    const days = () => backupsUnder(path).map((name) => name.slice(11, 16));
    return { vault, id, path, folder, on, days };
  }

  test('come at most once a day, and only after a change or when the last copy has gone', async () => {
    const { vault, path, on, days } = await setUp();
    await on('2027-01-07');
    await on('2027-01-07');
    await on('2027-01-08', { edit: false });
    await on('2027-01-09', { edit: false });
    expect(days()).toEqual(['01-07', '01-08']);

    rmSync(join(path, backupsUnder(path)[1]));
    await on('2027-01-10', { edit: false });
    expect(days()).toEqual(['01-07', '01-10']);
    const { createdAt } = await reopen(vault, join(path, backupsUnder(path)[1]));
    expect(lastBackup.read(vault.snapshot.getState()).madeAt).toBe(createdAt);
  });

  test("remove their own old copies, only after a new one verifies, and never another vault's", async () => {
    const { path, folder, on, days } = await setUp();
    writeFileSync(join(path, 'vault-2027-01-01-0123456789ab.vaultbackup'), '');
    for (let day = 0; day < 10; day++) await on(addDays('2027-01-11', day));
    const kept = ['01-01', '01-11', ...[14, 15, 16, 17, 18, 19, 20].map((day) => `01-${day}`)];
    expect(days()).toEqual(kept);

    const create = (name) => folder.create(name).then(garbling);
    await expect(on('2027-01-21', { create })).rejects.toThrow('backup-unverified');
    expect(days()).toEqual(kept);
  });

  test('remove the file that a stop left half-written', async () => {
    const { folder, on, days } = await setUp();
    const stop = () => Promise.reject(new Error('The app has stopped'));
    const create = (name) =>
      folder.create(name).then((file) => ({ write: stop, discard: file.finish }));
    await expect(on('2027-01-07', { create })).rejects.toThrow('stopped');
    expect(days()).toEqual(['01-07']);

    await on('2027-01-08');
    expect(days()).toEqual(['01-08']);
  });

  test('make no copy of a vault that was emptied', async () => {
    const { vault, id, on, days } = await setUp();
    await on('2027-01-07');
    await deleteDocuments(vault, [id]);
    await on('2027-01-08', { edit: false });
    expect(days()).toEqual(['01-07']);
  });

  test('keep a copy from before a mistake for eleven months, among at most 23', () => {
    let copies = [];
    for (let count = 0; count < 500; count++) {
      const day = addDays('2027-01-20', count);
      copies = copiesToKeep([...copies, { day }]);
      expect(copies.length).toBeLessThanOrEqual(23);
      expect(copies[0].day <= addDays(day, -Math.min(count, 330))).toBe(true);
    }
  });
});
