import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { eraseDocuments } from '@/vault/documents';
import { openVault } from '@/vault/openVault';
import { readPageFile } from '@/vault/pageFiles';
import { startUpkeep } from '@/vault/upkeep';
import {
  addDocument,
  editDocument,
  openTestVault,
  startApp,
  stopApp,
  storeBytes,
} from '../../support/testVault';

const sql = (vault, statement, ...params) => vault.store.write([[statement, params]]);

test("one damaged row costs one document, and the sweep leaves that document's files", async () => {
  const vault = await openTestVault();
  const damaged = await addDocument(vault, { pages: [await storeBytes(vault, 'page')] });
  const whole = await addDocument(vault);
  await sql(
    vault,
    "UPDATE documents SET sealed = '%' || substr(sealed, 9) WHERE id = ?",
    damaged.id,
  );

  await startUpkeep(await openTestVault(vault.device));
  const again = await openTestVault(vault.device);
  await startUpkeep(again);
  expect(again.snapshot.getState().documents).toEqual([whole]);
  expect(again.snapshot.getState().damagedIds).toEqual([damaged.id]);
  expect(await vault.device.files.list()).toEqual([damaged.pages[0].filePath]);
});

test("a row or a file put in another's place does not open", async () => {
  const vault = await openTestVault();
  const { files } = vault.device;
  const [page, otherPage] = [await storeBytes(vault, 'one'), await storeBytes(vault, 'two')];
  await files.write(page.filePath, await files.read(otherPage.filePath));
  await expect(readPageFile(vault, page)).rejects.toMatchObject({ code: 'page-damaged' });

  const [one, other] = [await addDocument(vault), await addDocument(vault)];
  await sql(
    vault,
    'UPDATE documents SET sealed = (SELECT sealed FROM documents WHERE id = ?)',
    other.id,
  );
  expect((await openTestVault(vault.device)).snapshot.getState().damagedIds).toEqual([one.id]);
});

test('the sweep takes orphans, and leaves the files of drafts and of work in hand', async () => {
  const vault = await openTestVault();
  await storeBytes(vault, 'orphan');
  const drafted = await storeBytes(vault, 'drafted');
  await vault.commit(() => ({ drafts: { add: { id: 'add', values: {}, pages: [drafted] } } }));

  const again = await openTestVault(vault.device);
  const arriving = await storeBytes(again, 'no row names this yet');
  await startUpkeep(again);
  expect((await vault.device.files.list()).sort()).toEqual(
    [drafted.filePath, arriving.filePath].sort(),
  );
});

test('bundles never hide a change, and a damaged one costs nothing', async () => {
  let vault = await openTestVault();
  const model = await addDocument(vault);
  const documents = Array.from({ length: 400 }, (_, index) => ({ ...model, id: `id-${index}` }));
  await vault.commit(() => ({ documents }));
  await startUpkeep(vault);
  expect(await vault.store.query('SELECT id FROM bundles')).toHaveLength(4);

  await editDocument(vault, 'id-5', { title: 'Edited' });
  await eraseDocuments(vault, ['id-200']);
  await sql(vault, 'UPDATE bundles SET sealed = substr(sealed, 5) WHERE id = 2');
  const expected = vault.snapshot.getState().documents;
  vault = await openTestVault(vault.device);
  expect(vault.snapshot.getState().documents).toEqual(expected);
  expect(expected).toHaveLength(400);
});

test('a vault from a newer release is refused untouched', async () => {
  const vault = await openTestVault();
  await sql(vault, 'PRAGMA user_version = 99');
  await stopApp(vault.device);
  const databaseBytes = () => readFileSync(join(vault.device.folder, 'database', 'vault.db'));
  const before = databaseBytes();

  const { state } = await startApp(vault.device);
  expect(state.getState()).toMatchObject({ status: 'failed', error: { code: 'vault-too-new' } });
  expect(databaseBytes().equals(before)).toBe(true);
});

test("another vault's key opens nothing and writes nothing", async () => {
  const vault = await openTestVault();
  const before = await vault.store.query('SELECT * FROM items');
  await expect(openVault(vault, new Uint8Array(32))).rejects.toMatchObject({ code: 'key-missing' });
  expect(await vault.store.query('SELECT * FROM items')).toEqual(before);
});
