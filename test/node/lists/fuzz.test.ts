import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readZip } from '@/formats/zip/readZip';
import { documentFieldsSchema } from '@/model/schemas';
import { inMemory } from '../../support/backups';
import { readList } from '../../support/lists';
import { zipOf } from '../../support/outsideBackup';
import { paperlessExport, paperlessFiles } from '../../support/paperless';
import { workbookOf } from '../../support/workbook';

const runs = { seed: 4821, numRuns: Number(process.env.FUZZ_RUNS ?? 200) };

async function refusedOrSound(content) {
  const { documents = [], error } = await readList(content, 'day-first').catch((error) => ({
    error,
  }));
  if (error) expect(error.code, error.stack).toMatch(/^(list|file|zip)-/);
  for (const document of documents) {
    const fields = { ...document, categoryId: document.category };
    expect(documentFieldsSchema.validate(fields, { allowUnknown: true }).error).toBeUndefined();
  }
}

const anywhere = fc.noBias(fc.nat());
const splices = (...pieces) =>
  fc.array(
    fc.tuple(
      anywhere,
      fc.nat(6),
      fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary' })),
    ),
    { maxLength: 4 },
  );
const spliced = (text, edits) =>
  edits.reduce(
    (all, [at, count, piece]) => [...all].toSpliced(at % (all.length + 1), count, piece).join(''),
    text,
  );

test('any text is refused or gives valid documents', () => {
  const list = `Title,Expiry date,Start date,Term (years),Notice period,Reminders,Extra details,Vault record
A,03/04/28,,,3 months,"6 months, 7 days",a: b,
B,,2026-01-31,1.5,,,,`;
  return fc.assert(
    fc.asyncProperty(splices('"', ',', ';', '\n', '\r', '999999999999', '0', '{}', ' "'), (edits) =>
      refusedOrSound(spliced(list, edits)),
    ),
    runs,
  );
});

test('any damage inside a workbook is refused or gives valid documents', async () => {
  const rows = [
    ['Title', 'Expires', 'Number'],
    ['A', { value: 47921, format: 'd.m.yy' }, { value: 7, format: '000' }],
    [undefined, 47922],
  ];
  const entries = await readZip(inMemory(workbookOf([{ rows, merged: 'A2:A3' }])));
  const parts = await Promise.all(
    [...entries].map(async ([path, entry]) => [path, Buffer.from(await entry.read()).toString()]),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.nat(parts.length - 1),
      splices('<', '"', '999999999', 'ZZZ', '-', 'e99'),
      (index, edits) =>
        refusedOrSound(
          zipOf(parts.with(index, [parts[index][0], spliced(parts[index][1], edits)])),
        ),
    ),
    runs,
  );
});

test('any value anywhere in a manifest is refused or gives valid documents', () => {
  const placesIn = (value) =>
    typeof value === 'object' && value !== null
      ? Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])])
      : [];
  return fc.assert(
    fc.asyncProperty(anywhere, fc.jsonValue({ maxDepth: 2 }), (choice, value) => {
      const made = paperlessExport();
      const places = [made.shared, ...made.byDocument].flatMap(placesIn);
      const [holder, key] = places[choice % places.length];
      holder[key] = value;
      return refusedOrSound(zipOf(paperlessFiles(made)));
    }),
    runs,
  );
});
