import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, test, vi } from 'vitest';
import { openBackup } from '@/formats/backup/openBackup';
import { errorMessage } from '@/language';
import { MEGABYTE } from '@/model/bytes';
import { createBackup } from '@/vault/backup/createBackup';
import { tools } from '../../../cli/backupFile';
import {
  backupBytes,
  documentsIn,
  importBytes,
  inMemory,
  nodeTransfer,
  withQuickKeys,
} from '../../support/backups';
import {
  outsideBackup,
  PASSWORD,
  plainRecords,
  readFromOutside,
  seal,
  zipOf,
} from '../../support/outsideBackup';
import {
  addDocument,
  editDocument,
  openTestVault,
  storeBytes,
  testDevice,
} from '../../support/testVault';

const DAMAGED = "Can't open backup: wrong password or damaged file";

const open = (bytes, password = PASSWORD) => openBackup(tools, inMemory(bytes), password);
const outcome = (bytes, password = PASSWORD) =>
  open(bytes, password).then(() => 'opened', errorMessage);

describe('another program', () => {
  test("reads our backup, and takes no earlier version's page for the document's own", async () => {
    const vault = await openTestVault();
    const [old, front, back] = [randomBytes(50), randomBytes(2.5 * MEGABYTE), randomBytes(70)];
    const { id } = await addDocument(vault, { pages: [await storeBytes(vault, old)] });
    const pages = [await storeBytes(vault, front), await storeBytes(vault, back)];
    await editDocument(vault, id, { pages, versionId: 'first', expiryDate: '2031-02-28' });

    const password = 'pa\u0308sswo\u0308rd';
    const { file, name } = await createBackup(vault, nodeTransfer(vault.device.folder), {
      password,
    });

    expect(name).toBe('vault-2027-01-07.vaultbackup');
    expect(readFileSync(file.path, 'latin1').split('\n', 1)[0]).toMatch(
      /^{"format":"vault-backup","version":1,"createdAt":"[\dT:.-]+Z","salt":"[\w+/]{22}==","iv":"[\w+/]{16}","iterations":200000,"chunkSize":1048576}$/,
    );
    const { records, files, pagesOf } = readFromOutside(file.path, password.normalize('NFC'));
    expect(Buffer.concat(pagesOf('Passport')).equals(Buffer.concat([front, back]))).toBe(true);
    expect(files.get(records.documents[0].versions[0].pages[0].filePath)).toEqual(old);
    expect(Object.keys(records)).toEqual(['documents', 'pages', 'categories', 'defaultLeadTimes']);
  });

  test.each([
    { chunkSize: 16 },
    { chunkSize: 1000, deflate: true },
    { chunkSize: 4 * MEGABYTE },
    {
      chunkSize: MEGABYTE,
      iterations: 200_000,
      header: { chunkSize: undefined, iterations: undefined },
    },
  ])('writes one that imports, with the required fields alone and %o', async (options) => {
    const vault = await openTestVault();
    const pages = [randomBytes(30_000), Buffer.from('back')];
    const document = { category: ' identity', expiryDate: '2031-02-28', mime: 'image/png', pages };

    await importBytes(vault, outsideBackup([{ ...document, colour: 'red' }], options), 'merge');

    expect(await documentsIn(vault)).toEqual([
      {
        id: expect.any(String),
        title: 'Passport',
        category: 'Identity',
        expiryDate: '2031-02-28',
        reminderOffsets: [30, 7, 1],
        createdAt: '2026-12-01T10:00:00.000Z',
        updatedAt: '2026-12-01T11:00:00.000Z',
        pages: pages.map((page) => expect.objectContaining({ bytes: page.toString('latin1') })),
      },
    ]);
  });

  test('gets its pages back with checksums that it never gave, and Other is the one protected category', async () => {
    const vault = await openTestVault();
    await importBytes(vault, outsideBackup([{ category: 'Bank', pages: ['one'] }]), 'replace');
    const { file } = await createBackup(vault, nodeTransfer(vault.device.folder), {
      password: PASSWORD,
    });

    const { records, pagesOf } = readFromOutside(file.path);
    expect(pagesOf('Passport').map(String)).toEqual(['one']);
    expect(records.categories).toMatchObject([
      { name: 'Bank', isSystem: false },
      { name: 'Other', isSystem: true },
    ]);
  });

  test('may swap a page and leave our checksums as they were', async () => {
    const change = ({ pages }) => Object.assign(pages[0], { crc32: 1, sha256: '0'.repeat(64) });
    const { documents } = await open(outsideBackup([{ pages: ['new'] }], { change }));
    expect(documents[0].pages[0].sha256).toBe(await tools.crypto.sha256(Buffer.from('new')));
  });
});

test('a zip that just fills its last chunk gets no empty chunk after it', async () => {
  const vault = await openTestVault(withQuickKeys(testDevice()));
  const { id } = await addDocument(vault);
  async function sealedBytesWith(size) {
    const page = { ...(await storeBytes(vault, Buffer.alloc(size))), crc32: 1 };
    await editDocument(vault, id, { pages: [page] });
    const bytes = await backupBytes(vault);
    await openBackup(vault.device, inMemory(bytes), PASSWORD);
    return bytes.length - bytes.indexOf('\n') - 1;
  }
  const filling = 1_000_000 + MEGABYTE + 16 - (await sealedBytesWith(1_000_000));
  expect(await sealedBytesWith(filling)).toBe(MEGABYTE + 16);
  expect(await sealedBytesWith(filling + 1)).toBe(MEGABYTE + 16 + 1 + 16);
});

describe('damage', () => {
  const chunkSize = 200;
  const whole = outsideBackup([{ pages: ['page'] }], { chunkSize });
  const start = whole.indexOf('\n') + 1;
  const places = [...whole.keys()].filter(
    (at) => at <= start || at % 13 === 0 || at >= whole.length - 2,
  );
  const splice = (at, removed, added = []) =>
    Buffer.concat([whole.subarray(0, at), Buffer.from(added), whole.subarray(at + removed)]);

  test('a wrong password gives the one message', async () => {
    expect(await outcome(whole)).toBe('opened');
    expect(await outcome(whole, 'tulip-42X')).toBe(DAMAGED);
    expect(await outcome(whole, '')).toBe(DAMAGED);
  });

  test.each([
    ['changed', (at) => splice(at, 1, [whole[at] ^ 1])],
    ['dropped', (at) => splice(at, 1)],
    ['added', (at) => splice(at + 1, 0, [32])],
    ['cut off with all after it', (at) => whole.subarray(0, at)],
  ])('so does a byte that is %s', async (_, damage) => {
    for (const at of places) expect(await outcome(damage(at)), `at ${at}`).toBe(DAMAGED);
  });

  test('so does a chunk that is moved, dropped or repeated, or made the last', async () => {
    const size = chunkSize + 16;
    for (let at = start; at + size < whole.length; at += size) {
      const [chunk, next] = [
        whole.subarray(at, at + size),
        whole.subarray(at + size, at + 2 * size),
      ];
      expect(await outcome(splice(at, 2 * size, [...next, ...chunk]))).toBe(DAMAGED);
      expect(await outcome(splice(at, size))).toBe(DAMAGED);
      expect(await outcome(splice(at, 0, chunk))).toBe(DAMAGED);
      expect(await outcome(whole.subarray(0, at + size))).toBe(DAMAGED);
    }
  });

  test('is found in a part of the file that no record names', async () => {
    const change = (_, files) => files.push(['unused', Buffer.alloc(12 * MEGABYTE)]);
    const bytes = outsideBackup([{}], { change, chunkSize: MEGABYTE });
    expect(await outcome(bytes)).toBe('opened');
    bytes[6 * MEGABYTE] ^= 1;
    expect(await outcome(bytes)).toBe(DAMAGED);
  });
});

test('a newer version has its own message, whatever became of the other fields', async () => {
  const header = { version: 2, salt: undefined, iterations: 'argon2' };
  expect(await outcome(outsideBackup([], { header }))).toMatch(/newer version/);
});

test.each([
  { iterations: 5_000_001 },
  { iterations: 0 },
  { chunkSize: 0 },
  { chunkSize: 2 ** 31 },
  { chunkSize: 100.5 },
  { iv: 'AAAA' },
  { salt: '*' },
  { padding: ' '.repeat(4096) },
])('a header past a limit is refused before any key is derived: %#', async (header) => {
  const deriveKey = vi.fn();
  const opening = openBackup(
    { ...tools, crypto: { deriveKey } },
    inMemory(outsideBackup([], { header })),
    PASSWORD,
  );
  await expect(opening).rejects.toThrow('backup-unreadable');
  expect(deriveKey).not.toHaveBeenCalled();
});

test.each([
  ['a day that does not exist', ({ documents }) => (documents[0].expiryDate = '2031-02-30')],
  ['no title', ({ documents }) => (documents[0].title = ' ')],
  ['an id that is a path', ({ documents }) => (documents[1].id = '../settings')],
  ['one id twice', ({ documents }) => (documents[1].id = documents[0].id)],
  ['a page without a document', ({ documents }) => documents.shift()],
  ['a page without a file', (_, files) => files.pop()],
  ['one path twice', (_, files) => files.push(files[0])],
  ['a page of the wrong size', ({ pages }) => (pages[0].sizeBytes = 1)],
  ['a page that is a web page', ({ pages }) => (pages[0].mime = 'text/html')],
  [
    'a PDF among photos',
    ({ pages }) => Object.assign(pages[0], { kind: 'image', mime: 'image/png' }),
  ],
  ['21 pages', ({ pages }) => pages.push(...Array(19).fill(pages[0]))],
  ['no list of pages', (records) => delete records.pages],
])('records with %s are refused', async (_, change) => {
  expect(await outcome(outsideBackup([{ pages: ['one', 'two'] }, {}], { change }))).toBe(DAMAGED);
});

test.each([
  ['100,001 documents', (records) => (records.documents = Array(100_001).fill(0))],
  ['a file over 25 MB', ({ pages }) => (pages[0].sizeBytes = 25 * MEGABYTE + 1)],
  [
    'one file named until it makes 256 GB',
    (records) =>
      (records.pages = Array(10_500).fill({ ...records.pages[0], sizeBytes: 25 * MEGABYTE })),
  ],
])('%s is past a limit', async (_, change) => {
  const bytes = outsideBackup([{ pages: ['one'] }], { change, chunkSize: MEGABYTE });
  expect(await outcome(bytes)).toMatch(/too large. The limits are/);
});

test('an entry is never unpacked past the size that it states', async () => {
  const { records, files } = plainRecords([{ pages: [Buffer.alloc(30 * MEGABYTE)] }]);
  records.pages[0].sizeBytes = 100;
  const zip = zipOf([...files, ['records.json', JSON.stringify(records)]], { deflate: true });
  zip.writeUInt32LE(100, 22);
  zip.writeUInt32LE(100, zip.readUInt32LE(zip.length - 6) + 24);
  expect(await outcome(seal(zip))).toBe(DAMAGED);

  zip.writeUInt32LE(2 ** 31, zip.lastIndexOf('records.json') - 46 + 24);
  expect(await outcome(seal(zip))).toMatch(/too large/);
});
