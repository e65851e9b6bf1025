import { expect, test } from 'vitest';
import {
  bringBack,
  confirmDate,
  deleteDocuments,
  eraseDocuments,
  setPinned,
  snoozeDocument,
} from '@/vault/documents';
import { readPageFile } from '@/vault/pageFiles';
import { saveDocument } from '@/vault/saveDocument';
import { startUpkeep } from '@/vault/upkeep';
import {
  addDocument,
  documentIn,
  editDocument,
  openTestVault,
  storeBytes,
} from '../../support/testVault';

const textOf = async (vault, page) => Buffer.from(await readPageFile(vault, page)).toString();

test('a document and its page are there after a restart', async () => {
  const vault = await openTestVault();
  const page = await storeBytes(vault, 'the policy');
  const { id } = await addDocument(vault, { title: ' Car insurance ', notes: '', pages: [page] });

  const again = await openTestVault(vault.device);
  expect(documentIn(again, id)).toMatchObject({ title: 'Car insurance', pages: [page] });
  expect(documentIn(again, id)).not.toHaveProperty('notes');
  expect(await textOf(again, page)).toBe('the policy');
});

test('saving one form twice makes one document', async () => {
  const vault = await openTestVault();
  const categoryId = vault.snapshot.getState().categories[0].id;
  const form = { id: 'one', pages: [], fields: { title: 'A', categoryId, reminderOffsets: [] } };
  await Promise.all([saveDocument(vault, form), saveDocument(vault, form)]);
  expect(vault.snapshot.getState().documents).toHaveLength(1);
});

test('documents saved in one instant still list newest first', async () => {
  const vault = await openTestVault();
  for (const title of 'abcdef') await addDocument(vault, { title });
  const again = await openTestVault(vault.device);
  expect(again.snapshot.getState().documents.map(({ title }) => title)).toEqual([...'fedcba']);
});

test.each([
  ['no title', { title: '  ' }],
  ['a title of 121 letters', { title: 'a'.repeat(121) }],
  ['30 February', { expiryDate: '2031-02-30' }],
  ['renewal by itself without a term', { renewsItself: true }],
])('a document with %s is refused', async (_, fields) => {
  const vault = await openTestVault();
  await expect(addDocument(vault, fields)).rejects.toMatchObject({ code: 'invalid-fields' });
  expect(vault.snapshot.getState().documents).toEqual([]);
});

test('a 21st page and a PDF among photos are refused', async () => {
  const vault = await openTestVault();
  const photo = await storeBytes(vault, 'photo', 'image/jpeg');
  const pdf = await storeBytes(vault, 'pdf');
  const saving = (pages) => expect(addDocument(vault, { pages })).rejects;
  await saving(Array(21).fill(photo)).toMatchObject({ code: 'too-many-pages' });
  await saving([photo, pdf]).toMatchObject({ code: 'mixed-pages' });
});

test('removing a page deletes its file and no other', async () => {
  const vault = await openTestVault();
  const pages = [await storeBytes(vault, 'one'), await storeBytes(vault, 'two')];
  const { id } = await addDocument(vault, { pages });
  await editDocument(vault, id, { pages: [pages[1]] });
  expect(await vault.device.files.list()).toEqual([pages[1].filePath]);
});

test("discarding the draft of an edit deletes its new files and keeps the document's", async () => {
  const vault = await openTestVault();
  const [saved, added] = [await storeBytes(vault, 'one'), await storeBytes(vault, 'two')];
  await addDocument(vault, { pages: [saved] });
  await vault.commit(() => ({
    drafts: { edit: { id: 'edit', values: {}, pages: [saved, added] } },
  }));
  await vault.commit(() => ({ drafts: { edit: null } }));
  expect(await vault.device.files.list()).toEqual([saved.filePath]);
});

test('a renewal keeps the old pages, number and date, once even if saved twice', async () => {
  const vault = await openTestVault();
  const old = await storeBytes(vault, 'last year');
  const { id } = await addDocument(vault, { number: 'A1', expiryDate: '2027-01-27', pages: [old] });
  const pages = [await storeBytes(vault, 'this year')];
  const renewal = { versionId: 'v1', number: 'A2', expiryDate: '2028-01-27', pages };
  await editDocument(vault, id, renewal);
  const renewed = await editDocument(vault, id, renewal);

  expect(renewed).toMatchObject({
    number: 'A2',
    pages,
    versions: [{ number: 'A1', expiryDate: '2027-01-27', pages: [old] }],
  });
  expect(await textOf(vault, old)).toBe('last year');
});

test('a deleted document can be brought back for 30 days, and is then erased', async () => {
  let vault = await openTestVault();
  const { device } = vault;
  const kept = await addDocument(vault, { pages: [await storeBytes(vault, 'kept')] });
  const lost = await addDocument(vault, { pages: [await storeBytes(vault, 'lost')] });
  await deleteDocuments(vault, [kept.id, lost.id]);
  expect(vault.snapshot.getState().documents).toEqual([]);

  device.clock.set('2027-02-06T23:00');
  await startUpkeep((vault = await openTestVault(device)));
  expect(vault.snapshot.getState().deleted).toHaveLength(2);
  await bringBack(vault, [kept.id]);

  device.clock.set('2027-02-07T08:00');
  await startUpkeep((vault = await openTestVault(device)));
  expect([...vault.snapshot.getState().byId.values()]).toEqual([kept]);
  expect(await device.files.list()).toEqual([kept.pages[0].filePath]);
});

test('erasing leaves no file and no reminder', async () => {
  const vault = await openTestVault();
  const pages = [await storeBytes(vault, 'page')];
  const { id } = await addDocument(vault, { pages, expiryDate: '2030-01-01' });
  await eraseDocuments(vault, [id]);
  expect(await vault.device.files.list()).toEqual([]);
  expect(await vault.store.query('SELECT * FROM reminders')).toEqual([]);
});

test('pinning and snoozing are no edits, and an edit is newer even if the clock went back', async () => {
  const vault = await openTestVault();
  const { id, updatedAt } = await addDocument(vault, { expiryDate: '2027-01-27' });
  vault.device.clock.set('2026-06-01T12:00');
  await setPinned(vault, [id], true);
  await snoozeDocument(vault, id);
  expect(documentIn(vault, id)).toMatchObject({ updatedAt, pinned: true });

  const edited = await editDocument(vault, id, { title: 'New title' });
  expect(edited.updatedAt > updatedAt).toBe(true);
  expect(edited.pinned).toBe(true);
});

test('confirming an expected date makes it the expiry', async () => {
  const vault = await openTestVault();
  const yearly = { renewsItself: true, term: { count: 1, unit: 'year' } };
  const { id } = await addDocument(vault, { expiryDate: '2025-03-01', ...yearly });
  await confirmDate(vault, id);
  expect(documentIn(vault, id).expiryDate).toBe('2027-03-01');
});
