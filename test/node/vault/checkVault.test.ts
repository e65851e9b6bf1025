import { expect, test } from 'vitest';
import { checkVault, mendVault } from '@/vault/checkVault';
import { readPageFile } from '@/vault/pageFiles';
import { startUpkeep } from '@/vault/upkeep';
import {
  addDocument,
  documentIn,
  editDocument,
  openTestVault,
  storeBytes,
} from '../../support/testVault';

const damageRow = (vault, id) =>
  vault.store.write([["UPDATE documents SET sealed = 'AAAA' WHERE id = ?", [id]]]);

async function copyOf(vault) {
  const { documents, categories } = vault.snapshot.getState();
  const files = new Map();
  for (const page of documents.flatMap(({ pages }) => pages)) {
    files.set(page.filePath, await readPageFile(vault, page));
  }
  return { documents, categories, readPage: async (page) => files.get(page.filePath) };
}

test('a check names what is damaged, and a backup mends it without undoing an edit', async () => {
  let vault = await openTestVault();
  const { files } = vault.device;
  const add = async (title) =>
    addDocument(vault, { title, pages: [await storeBytes(vault, title)] });
  const [changed, missing, unreadable] = [
    await add('changed'),
    await add('missing'),
    await add('row'),
  ];
  await add('whole');
  const backup = await copyOf(vault);
  const newer = await add('not in the backup');

  await editDocument(vault, changed.id, { title: 'Edited since' });
  const damaged = [changed, missing, newer].map(({ pages }) => pages[0].filePath);
  await files.write(damaged[0], (await files.read(damaged[0])).reverse());
  await files.remove(damaged[1]);
  await files.remove(damaged[2]);
  await damageRow(vault, unreadable.id);

  vault = await openTestVault(vault.device);
  const check = await checkVault(vault);
  expect(check).toEqual({ pagesRead: 4, damagedFiles: new Set(damaged) });
  await mendVault(vault, check, backup);

  vault = await openTestVault(vault.device);
  expect(await checkVault(vault)).toEqual({ pagesRead: 5, damagedFiles: new Set([damaged[2]]) });
  expect(documentIn(vault, changed.id).title).toBe('Edited since');
  expect(documentIn(vault, unreadable.id).title).toBe('row');
});

test('a damaged row is mended from its copy in a bundle', async () => {
  const vault = await openTestVault();
  const document = await addDocument(vault);
  await startUpkeep(vault);
  // Damage on the disk sets off no trigger, so the bundle is put back.
  const [bundle] = await vault.store.query('SELECT * FROM bundles');
  await damageRow(vault, document.id);
  await vault.store.write([['INSERT INTO bundles VALUES (?, ?)', [bundle.id, bundle.sealed]]]);

  const again = await openTestVault(vault.device);
  await checkVault(again);
  await again.store.write([['DELETE FROM bundles']]);
  expect((await openTestVault(vault.device)).snapshot.getState().documents).toEqual([document]);
});
