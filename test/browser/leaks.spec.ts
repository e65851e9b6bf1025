import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { makePdf, makePhoto } from '../support/files';
import { addDocument, button, fillForm } from './support/editor';
import { passFirstLaunch } from './support/firstLaunch';
import { expect, test } from './support/fixtures';
import { enterPin, setPinInSettings } from './support/lock';

const MARKERS = {
  title: 'Zqtitlewombat',
  number: 'ZQNUMBER774419',
  issuer: 'Zqissuerheron',
  notes: 'Zqnotesgecko',
  category: 'Zqcategoryibex',
  pageText: 'Zqpagetextlemur',
  pdfBytes: 'Zqpdfbytesotter',
  photoBytes: 'Zqphotobytesyak',
  draft: 'Zqdraftmarmot',
};

/** As it is, in UTF-16, and in base64 at each of the three offsets that it can have there. */
function spellings(bytes: Buffer): Buffer[] {
  const inBase64 = [0, 1, 2].map((skip) => bytes.subarray(skip).toString('base64').slice(0, -4));
  const texts = [bytes.toString('latin1'), ...inBase64];
  return texts.flatMap((text) => [Buffer.from(text, 'latin1'), Buffer.from(text, 'utf16le')]);
}

/** The names of the needles that are in any file of the profile. */
function foundIn(folder: string, needles: Record<string, string | number[]>): string[] {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name)));
  return Object.keys(needles).filter((name) =>
    spellings(Buffer.from(needles[name])).some((each) => files.some((file) => file.includes(each))),
  );
}

async function fillWithMarkers(page) {
  const pdf = await makePdf({ lines: [`This policy covers ${MARKERS.pageText} for a whole year`] });
  const photo = await makePhoto({ width: 200, height: 200 });
  const marked = (bytes, marker) => Buffer.concat([bytes, Buffer.from(`\n%${marker}\n`)]);

  await passFirstLaunch(page);
  await page.getByRole('tab', { name: 'Categories' }).click();
  await button(page, 'Add category').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(MARKERS.category);
  await page.keyboard.press('Enter');
  await page.getByRole('tab', { name: 'Home' }).click();
  await addDocument(page, {
    title: MARKERS.title,
    category: MARKERS.category,
    expiry: '2039-05-14',
    files: [{ name: `${MARKERS.title}.pdf`, bytes: marked(pdf, MARKERS.pdfBytes) }],
    more: { 'Document number': MARKERS.number, Issuer: MARKERS.issuer, Notes: MARKERS.notes },
  });
  await page.getByRole('img', { name: 'Page 1' }).waitFor();

  await page.goto('/');
  await page.getByLabel('Search', { exact: true }).fill(MARKERS.pageText);
  // The matching line appears only after the page's text has been stored.
  await page.getByText(`covers ${MARKERS.pageText}`).waitFor();
  await button(page, 'Add document').click();
  await fillForm(page, { title: MARKERS.draft });
  await fillForm(page, { files: [{ name: 'card.jpg', bytes: marked(photo, MARKERS.photoBytes) }] });
  await button(page, 'Rotate').waitFor();
}

function turnSealingOff() {
  const TAG_BYTES = 16;
  crypto.subtle.encrypt = (_algorithm, _key, plain) =>
    new Blob([plain, new Uint8Array(TAG_BYTES)]).arrayBuffer();
  crypto.subtle.decrypt = async (_algorithm, _key, sealed) => sealed.slice(0, -TAG_BYTES).buffer;
}

test("no word of a document is anywhere in the browser's profile", async ({ profile }) => {
  await fillWithMarkers(await profile.launch());
  await profile.close();
  expect(foundIn(profile.folder, MARKERS)).toEqual([]);
});

test('with sealing off, the same search finds every word', async ({ profile }) => {
  const page = await profile.launch();
  await page.addInitScript(turnSealingOff);
  await fillWithMarkers(page);
  await profile.close();
  expect(foundIn(profile.folder, MARKERS)).toEqual(Object.keys(MARKERS));
});

/** The secure store's entry as it lies on disk, and the vault key in it. */
async function readKeyEntry() {
  const result = (request) =>
    new Promise((done) => (request.onsuccess = () => done(request.result)));
  const database = await result(indexedDB.open('secrets'));
  const deviceKey = await result(
    database.transaction('keys').objectStore('keys').get('device-key'),
  );
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('secrets');
  const file = await (await folder.getFileHandle('vault-key')).getFile();
  const sealed = new Uint8Array(await file.arrayBuffer());
  const gcm = { name: 'AES-GCM', iv: sealed.slice(0, 12) };
  const plain = await crypto.subtle.decrypt(gcm, deviceKey, sealed.slice(12));
  return { entry: [...sealed], key: JSON.parse(new TextDecoder().decode(plain)).key };
}

test('after Skip and a PIN set later, the profile holds no way in without it', async ({
  profile,
}) => {
  let page = await profile.launch();
  await passFirstLaunch(page);
  const { entry, key } = await page.evaluate(readKeyEntry);
  const waysIn = { entry, key: [...Buffer.from(key, 'base64')] };
  await profile.close();
  expect(foundIn(profile.folder, waysIn)).toEqual(['entry']);

  page = await profile.launch();
  await page.goto('/');
  await setPinInSettings(page);
  expect((await page.evaluate(readKeyEntry)).key).toBeUndefined();
  await page.reload();
  await enterPin(page);
  await button(page, 'Change PIN').waitFor();
  await profile.close();
  expect(foundIn(profile.folder, waysIn)).toEqual([]);
});
