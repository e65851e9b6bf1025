import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openBackup } from '@/formats/backup/openBackup';
import { decodeRecords, encodeRecords } from '@/formats/backup/recordsText';
import { everyPage } from '@/model/document';
import { documentFieldsSchema } from '@/model/schemas';
import { tools } from '../../../cli/backupFile';
import { inMemory } from '../../support/backups';
import { PASSWORD, plainRecords, seal, zipOf } from '../../support/outsideBackup';

// The damage is done before sealing, so that it gets past the cipher and reaches each parser.

const runs = { seed: 4821, numRuns: Number(process.env.FUZZ_RUNS ?? 150) };

function sample() {
  const { records, files } = plainRecords([
    { id: 'a', pages: ['one', 'two'], term: { count: 1, unit: 'year' } },
    { id: 'b', expiryDate: '2031-02-28', details: [{ label: 'Plate', value: 'X' }] },
  ]);
  records.documents[1].versions = [
    { id: 'v', replacedAt: '2026-01-01T00:00:00Z', pages: [{ ...records.pages[0] }] },
  ];
  return { records, files };
}

const zipWith = ({ records, files }, options = {}) =>
  zipOf([...files, ['records.json', JSON.stringify(records)]], options);

async function refusedOrSound(bytes) {
  let backup;
  try {
    backup = await openBackup(tools, inMemory(bytes), PASSWORD);
  } catch (error) {
    return void expect(error.code, error.stack).toMatch(/^backup-(unreadable|too-new|too-large)$/);
  }
  for (const document of backup.documents) {
    expect(documentFieldsSchema.validate(document, { allowUnknown: true }).error).toBeUndefined();
    expect(new Date(document.updatedAt).toISOString()).toBe(document.updatedAt);
    expect(backup.categories.map(({ id }) => id)).toContain(document.categoryId);
    for (const page of everyPage(document))
      expect(await backup.readPage(page)).toHaveLength(page.sizeBytes);
  }
}

const awkward = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, '', '__proto__', -1, 0, 2 ** 53, 'a', [null], '2031-02-30'),
);

test('any header is refused or opens', () => {
  const field = fc.constantFrom(
    'format',
    'version',
    'createdAt',
    'salt',
    'iv',
    'iterations',
    'chunkSize',
  );
  return fc.assert(
    fc.asyncProperty(field, awkward, (name, value) =>
      refusedOrSound(seal(zipWith(sample()), { header: { [name]: value } })),
    ),
    runs,
  );
});

test('any damaged zip is refused or gives whole pages', () => {
  const edit = fc.tuple(
    fc.integer({ min: -200, max: 130 }),
    fc.constantFrom(0, 1, 8, 127, 255),
    fc.constantFrom(1, 2, 4),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(edit, { minLength: 1, maxLength: 3 }),
      (deflate, edits) => {
        const zip = zipWith(sample(), { deflate });
        // The headers are at the start, and the directory is at the end.
        for (const [at, value, length] of edits) zip.subarray(at).subarray(0, length).fill(value);
        return refusedOrSound(seal(zip));
      },
    ),
    runs,
  );
});

test('any value anywhere in the records is refused or gives valid documents', () => {
  const placesIn = (value) =>
    typeof value === 'object' && value !== null
      ? Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])])
      : [];
  return fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat()), awkward, (choice, value) => {
      const made = sample();
      const places = placesIn(made.records);
      const [holder, key] = places[choice % places.length];
      holder[key] = value;
      return refusedOrSound(seal(zipWith(made)));
    }),
    runs,
  );
});

test('records that are read by lines equal those that JSON.parse gives, in any layout', () => {
  const { encoding } = tools;
  const value = fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.array(fc.jsonValue()));
  return fc.assert(
    fc.asyncProperty(fc.record({ documents: value, pages: value }), async (records) => {
      const expected = JSON.parse(JSON.stringify(records));
      const ours = await encodeRecords(encoding, records);
      expect(JSON.parse(encoding.decodeUtf8(ours))).toEqual(expected);
      expect(await decodeRecords(encoding, ours)).toEqual(expected);
      const pretty = `${JSON.stringify(records, undefined, 1)}\n`;
      for (const text of [pretty, pretty.replace(/^ +/gm, '').replace(/": \[$/gm, '":[')]) {
        expect(await decodeRecords(encoding, encoding.encodeUtf8(text))).toEqual(JSON.parse(text));
      }
    }),
    runs,
  );
});
