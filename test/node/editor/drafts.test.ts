import { expect, test, vi } from 'vitest';
import { nodeEngine } from '@/device/engine/node';
import { caughtUp } from '@/model/draft';
import { VaultError } from '@/model/errors';
import { startAdding, startEditing } from '@/model/form/start';
import { addToDraft, discardDrafts, splitDraft } from '@/vault/drafts';
import { inboxOf, receive } from '@/vault/inbox';
import { readPageFile, sweepPageFiles } from '@/vault/pageFiles';
import { readDraft } from '@/vault/readDraft';
import { makePdf, makePhoto } from '../../support/files';
import {
  addDocument,
  editDocument,
  openTestVault,
  startApp,
  storeBytes,
  testDevice,
} from '../../support/testVault';

const { blank } = startAdding();
const PDF = await makePdf();
const PHOTO = await makePhoto({ width: 60, height: 40 });

const incoming = (bytes, name = 'file') => ({
  name,
  size: bytes.length,
  read: async () => bytes,
  discard: vi.fn(async () => undefined),
});
const draftIn = (vault, id = blank.id) => vault.snapshot.getState().drafts[id];
const refusals = (vault) =>
  inboxOf(vault)
    .getState()
    .refused.map(({ name, error }) => [name, error.code]);

async function take(vault, ...files) {
  await receive(
    vault,
    files.map((file) => ({ screen: 'add', blank, file })),
  );
}

test('a draft keeps its pages byte for byte through a restart and a sweep', async () => {
  const device = testDevice();
  await take(await openTestVault(device), incoming(PDF));
  const vault = await openTestVault(device);
  await sweepPageFiles(vault);
  expect(await readPageFile(vault, draftIn(vault).pages[0])).toEqual(PDF);
  await discardDrafts(vault, [blank.id]);
  expect(await device.files.list()).toEqual([]);
});

test('a refused file leaves nothing behind, and the files around it are taken', async () => {
  const vault = await openTestVault();
  const photos = Array.from({ length: 21 }, (_, index) => incoming(PHOTO, `${index + 1}.jpg`));
  const files = [
    photos[0],
    incoming(PDF, 'a.pdf'),
    incoming(PHOTO.slice(0, -9), 'cut.jpg'),
    ...photos.slice(1),
  ];
  await take(vault, ...files);
  expect(refusals(vault)).toEqual([
    ['a.pdf', 'mixed-pages'],
    ['cut.jpg', 'file-cut-off'],
    ['21.jpg', 'too-many-pages'],
  ]);
  expect(draftIn(vault).pages).toHaveLength(20);
  expect(await vault.device.files.list()).toHaveLength(20);
  for (const file of files) expect(file.discard).toHaveBeenCalledOnce();
});

test('a file that arrives as the vault locks is sealed at once, and is there after Unlock', async () => {
  const app = await startApp(testDevice());
  await app.lock.set('pin', '4821');
  const file = incoming(PDF);
  file.read = vi.fn(file.read).mockImplementationOnce(async () => {
    app.lockNow();
    return PDF;
  });
  await take(app.state.getState().open, file);
  expect(file.discard).toHaveBeenCalledOnce();

  await app.unlock('4821');
  const vault = app.state.getState().open;
  expect(await vault.device.files.list()).toEqual(
    draftIn(vault).pages.map((page) => page.filePath),
  );
  expect(draftIn(vault).pages).toHaveLength(1);
});

test('an Edit that waited through a renewal keeps the renewed pages and its own new one', async () => {
  const vault = await openTestVault();
  const before = await addDocument(vault, { pages: [await storeBytes(vault, 'old')] });
  await addToDraft(vault, startEditing(before).blank, incoming(PDF));
  const renewed = await editDocument(vault, before.id, {
    versionId: 'v',
    pages: [await storeBytes(vault, 'new')],
  });
  const waited = draftIn(vault, `edit/${before.id}`);
  expect(caughtUp(waited, startEditing(renewed).blank).pages).toEqual([
    renewed.pages[0],
    waited.pages[1],
  ]);
});

test('an engine that dies on a second page does not take away what the first page gave', async () => {
  const engine = { ...nodeEngine() };
  const vault = await openTestVault(testDevice({ engine }));
  const read = () => readDraft(vault, blank.id, 'en', new AbortController().signal);
  await take(vault, incoming(PDF));
  await read();
  engine.readText = () => Promise.reject(new VaultError('engine-failed'));
  await take(vault, incoming(PDF));
  await read();
  expect(draftIn(vault).reading).toMatchObject({
    failure: 'unreadable',
    suggestions: { expiry: { date: '2031-03-14' } },
  });
});

test("nothing that was picked before Delete all data reaches the next vault, not even a file's name", async () => {
  const app = await startApp(testDevice());
  const erased = app.state.getState().open;
  await take(erased, incoming(new Uint8Array(), 'diagnosis.pdf'));
  await app.deleteAllData();
  const late = incoming(PDF);
  await take(erased, late);

  const vault = app.state.getState().open;
  expect([refusals(vault), draftIn(vault), await vault.device.files.list()]).toEqual([
    [],
    undefined,
    [],
  ]);
  expect(late.discard).toHaveBeenCalledOnce();
});

test('splitting a draft keeps every file, each in a draft of its own', async () => {
  const vault = await openTestVault();
  await take(vault, incoming(PDF), incoming(PDF));
  const { pages } = draftIn(vault);
  await splitDraft(vault, blank.id);
  const parts = Object.values(vault.snapshot.getState().drafts);
  expect(parts.map((part) => part.pages)).toEqual([[pages[0]], [pages[1]]]);
  expect(await vault.device.files.list()).toHaveLength(2);
});
