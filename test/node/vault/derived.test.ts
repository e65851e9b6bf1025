import { afterAll, expect, test, vi } from 'vitest';
import { nodeEngine } from '@/device/engine/node';
import { thumbnailOf } from '@/vault/derived/thumbnails';
import { eraseDocuments } from '@/vault/documents';
import { findExcerpt } from '@/vault/search/excerpt';
import { searchPages } from '@/vault/search/pages';
import { startUpkeep } from '@/vault/upkeep';
import { backupBytes, importBytes } from '../../support/backups';
import { makePdf, makePhoto } from '../../support/files';
import {
  addDocument,
  documentIn,
  editDocument,
  openTestVault,
  storeBytes,
  testDevice,
} from '../../support/testVault';

const engine = nodeEngine();
afterAll(() => engine.forget());

const found = async (vault, query) =>
  (await searchPages(vault, query)).map(
    (document) => `${document.title}: ${findExcerpt(vault, document, query)}`,
  );

test('pages saved while the engine was dead are read later, once, and can be searched', async () => {
  const device = testDevice();
  const deadEngine = device.engine;
  let vault = await openTestVault(device);
  const pdf = await makePdf({
    sheets: [['Motor policy'], ['Other terms', 'Windscreen cover included']],
  });
  const photo = await makePhoto({ lines: ['Boiler serviced yearly'] });
  const policy = await addDocument(vault, {
    title: 'Policy',
    pages: [await storeBytes(vault, pdf)],
  });
  await addDocument(vault, {
    title: 'Card',
    pages: [await storeBytes(vault, photo, 'image/jpeg')],
  });
  await startUpkeep(vault);
  expect(await found(vault, 'windscreen')).toEqual([]);
  expect(await thumbnailOf(vault, policy.id, policy.pages[0])).toBeUndefined();

  device.engine = engine;
  await startUpkeep(await openTestVault(device));
  device.engine = deadEngine;
  await startUpkeep((vault = await openTestVault(device)));
  expect(await found(vault, 'policy WINDSCR')).toEqual(['Policy: Windscreen cover included']);
  expect(await found(vault, 'boiler')).toEqual(['Card: Boiler serviced yearly']);
  expect(await thumbnailOf(vault, policy.id, policy.pages[0])).toMatch(
    /^data:image\/jpeg;base64,\/9j/,
  );

  // A backup carries both, so a new device has them without an engine.
  const restored = await openTestVault();
  await importBytes(restored, await backupBytes(vault), 'replace');
  await startUpkeep(restored);
  expect(await found(restored, 'boiler')).toEqual(await found(vault, 'boiler'));
  expect(await thumbnailOf(restored, policy.id, documentIn(restored, policy.id).pages[0])).toBe(
    await thumbnailOf(vault, policy.id, policy.pages[0]),
  );

  await eraseDocuments(vault, [...vault.snapshot.getState().byId.keys()]);
  expect(await vault.store.query('SELECT * FROM derived')).toEqual([]);
});

test('turning a photo draws its thumbnail again', async () => {
  const vault = await openTestVault(testDevice({ engine }));
  const page = await storeBytes(vault, await makePhoto({ lines: ['Front'] }), 'image/jpeg');
  const { id } = await addDocument(vault, { pages: [page] });
  const upright = await thumbnailOf(vault, id, page);
  const { pages } = await editDocument(vault, id, { pages: [{ ...page, rotation: 90 }] });
  expect([upright, undefined]).not.toContain(await thumbnailOf(vault, id, pages[0]));
});

test('a locked PDF is tried once, and read when its password is remembered', async () => {
  const sheetSizes = vi.fn(engine.sheetSizes);
  let vault = await openTestVault(testDevice({ engine: { ...engine, sheetSizes } }));
  const page = await storeBytes(vault, await makePdf({ lines: ['Salary'], password: 'tulip' }));
  const { id } = await addDocument(vault, { title: 'Payslip', pages: [page] });
  await startUpkeep(vault);
  await startUpkeep((vault = await openTestVault(vault.device)));
  expect(sheetSizes).toHaveBeenCalledTimes(1);

  await editDocument(vault, id, { pages: [{ ...page, password: 'tulip' }] });
  await expect.poll(() => found(vault, 'salary'), { timeout: 60_000 }).toEqual(['Payslip: Salary']);
});
