import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readZip } from '@/formats/zip/readZip';
import { defaultLeadTimes } from '@/vault/defaultLeadTimes';
import { exportEverything } from '@/vault/sharing/exportEverything';
import { documentsIn, inMemory, nodeTransfer } from '../../support/backups';
import { importListInto } from '../../support/lists';
import { tinyPdf } from '../../support/paperless';
import { addDocument, editDocument, openTestVault, storeBytes } from '../../support/testVault';

const LIST = 'Title,Category,Expires,Days left\nPolicy,insurance,2031-03-14,1500\nKey,,,\nKey,,,';

async function exported(vault) {
  const { file, damaged } = await exportEverything(vault, nodeTransfer(vault.device.folder));
  const bytes = readFileSync(file.path);
  return { bytes, damaged, entries: await readZip(inMemory(bytes)) };
}

test("rows join the vault's own categories, with its default reminders", async () => {
  const vault = await openTestVault();
  await vault.commit(() => ({ values: defaultLeadTimes.entry({ reminderOffsets: [60] }) }));
  await importListInto(vault, LIST);
  expect(vault.snapshot.getState().categories).toHaveLength(8);
  expect((await documentsIn(vault)).find(({ title }) => title === 'Policy')).toMatchObject({
    category: 'Insurance',
    reminderOffsets: [60],
  });
});

test('importing a list again adds nothing and undoes no edit', async () => {
  const vault = await openTestVault();
  expect(await importListInto(vault, LIST)).toMatchObject({ added: 3 });
  const { id } = vault.snapshot.getState().documents.find(({ title }) => title === 'Policy');
  await editDocument(vault, id, { title: 'Car policy', pages: [await storeBytes(vault, 'scan')] });
  const before = await documentsIn(vault);

  expect(await importListInto(vault, LIST.replace('1500', '1499'))).toMatchObject({
    added: 0,
    updated: 0,
    unchanged: 3,
  });
  expect(await documentsIn(vault)).toEqual(before);
  expect(await importListInto(vault, `${LIST}\nLease,,,`)).toMatchObject({
    added: 1,
    unchanged: 3,
  });
});

test('a title that looks like a formula stays text in the index, and comes back unchanged', async () => {
  const [vault, other] = [await openTestVault(), await openTestVault()];
  for (const title of ['=1+1', '+1', '-1', '@SUM(A1)', "'=1", '-'])
    await addDocument(vault, { title });
  const { bytes, entries } = await exported(vault);
  const [, ...lines] = Buffer.from(await entries.get('index.csv').read())
    .toString()
    .trim()
    .split('\r\n');
  expect(lines.map((line) => line[0]).join('')).toBe("''''''");
  await importListInto(other, bytes);
  expect(await documentsIn(other)).toEqual(await documentsIn(vault));
});

test('a damaged page is counted, and keeps no other from leaving', async () => {
  const vault = await openTestVault();
  const pages = [await storeBytes(vault, tinyPdf('one')), await storeBytes(vault, tinyPdf('two'))];
  await addDocument(vault, { title: 'Lease', category: 'Contracts', pages });
  await vault.device.files.remove(pages[0].filePath);
  const { entries, damaged } = await exported(vault);
  expect([damaged, ...entries.keys()]).toEqual([1, 'Contracts/Lease 2.pdf', 'index.csv']);
});
