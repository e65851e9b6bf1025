import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { everyPage } from '@/model/document';
import { contentOf, mergeDocuments } from '@/model/merge';
import { defaultLeadTimes } from '@/vault/defaultLeadTimes';
import { exportEverything } from '@/vault/sharing/exportEverything';
import {
  backupBytes,
  documentsIn,
  importBytes,
  nodeTransfer,
  withQuickKeys,
} from '../../support/backups';
import { importListInto } from '../../support/lists';
import { tinyPdf } from '../../support/paperless';
import { openTestVault, storeBytes, testDevice } from '../../support/testVault';

const seed = 4821;

// Few values of each kind, so that two vaults often collide and often tie.
const text = fc.oneof(
  fc.constant('Passport'),
  fc.string({ unit: 'binary', maxLength: 20 }).map((inner) => `<${inner}>`),
);
const day = fc.constantFrom('2028-02-29', '2031-12-31');
const instant = fc.constantFrom('2026-03-01T09:00:00.000Z', '2026-06-01T09:00:00.000Z');
const period = fc.record({
  count: fc.integer({ min: 1, max: 24 }),
  unit: fc.constantFrom('day', 'month'),
});
const leadTimes = fc.record(
  { reminderOffsets: fc.subarray([90, 30, 7, 1, 0]), reminderMonths: fc.constant([6]) },
  { requiredKeys: ['reminderOffsets'] },
);
const crop = fc.constant([
  { x: 0.1, y: 0 },
  { x: 1, y: 1 / 3 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
]);
const pages = fc.uniqueArray(
  fc.record(
    { id: fc.constantFrom(...'pqrst'), rotation: fc.constantFrom(90, 270), crop, password: text },
    { requiredKeys: ['id'] },
  ),
  { maxLength: 3, selector: ({ id }) => id },
);
const version = fc.record(
  {
    id: fc.constantFrom('v', 'w'),
    replacedAt: instant,
    pages,
    number: text,
    issuer: text,
    expiryDate: day,
    startDate: day,
  },
  { requiredKeys: ['id', 'replacedAt', 'pages'] },
);
const required = {
  id: fc.constantFrom(...'abcd'),
  title: text,
  categoryId: fc.constantFrom('Other', 'Bank', 'Счета'),
  createdAt: instant,
  updatedAt: instant,
  term: period,
  pages,
};
const optional = {
  ...{ notes: text, number: text, issuer: text, belongsTo: text },
  ...{ expiryDate: day, startDate: day, snoozedUntil: day, archivedAt: instant },
  ...Object.fromEntries(
    ['pinned', 'renewsItself', 'dateUnchecked', 'sample'].map((name) => [name, fc.constant(true)]),
  ),
  noticePeriod: period,
  details: fc.array(fc.record({ label: text, value: text }), { minLength: 1, maxLength: 2 }),
  versions: fc.uniqueArray(version, { minLength: 1, maxLength: 2, selector: ({ id }) => id }),
};
const document = fc
  .tuple(fc.record(required), fc.record(optional, { requiredKeys: [] }), leadTimes)
  .map((parts) => JSON.parse(JSON.stringify(Object.assign({}, ...parts))));
const documents = fc.uniqueArray(document, { maxLength: 4, selector: ({ id }) => id });

const twoVaults = () => Promise.all([1, 2].map(() => openTestVault(withQuickKeys(testDevice()))));

/** Makes the vault hold these and nothing else. A category is given by name, and a page by id. */
async function fill(vault, wanted, categoryLeadTimes = undefined) {
  const names = [...new Set(['Other', ...wanted.map(({ categoryId }) => categoryId)])];
  const categories = names.map((name) => ({
    id: crypto.randomUUID(),
    name,
    isSystem: name === 'Other',
    leadTimes: categoryLeadTimes,
  }));
  const stored = structuredClone(wanted);
  for (const each of stored) {
    each.categoryId = categories[names.indexOf(each.categoryId)].id;
    for (const page of everyPage(each))
      Object.assign(page, await storeBytes(vault, tinyPdf(page.id)), { id: page.id });
  }
  await vault.commit((before) => ({
    erase: [...before.byId.keys()],
    documents: stored,
    categories: Object.fromEntries([
      ...before.categories.map(({ id }) => [id, null]),
      ...categories.map((each) => [each.id, each]),
    ]),
  }));
}

test('any vault survives the round trip, over whatever was there', async () => {
  const [source, target] = await twoVaults();
  await fc.assert(
    fc.asyncProperty(documents, leadTimes, async (wanted, defaults) => {
      await fill(source, wanted, defaults);
      await defaultLeadTimes.write(source, defaults);

      await importBytes(target, await backupBytes(source), 'replace');

      expect(await documentsIn(target)).toEqual(await documentsIn(source));
      expect(target.snapshot.getState().categories).toEqual(source.snapshot.getState().categories);
      expect(defaultLeadTimes.read(target.snapshot.getState())).toEqual(defaults);
      expect(await target.device.files.list()).toHaveLength(wanted.flatMap(everyPage).length);
    }),
    { seed, numRuns: 25 },
  );
});

test('any documents survive the export in the clear, and a second import changes nothing', async () => {
  const [source, target] = await twoVaults();
  await fc.assert(
    fc.asyncProperty(documents, async (wanted) => {
      fc.pre(wanted.length > 0);
      await Promise.all([fill(source, wanted), fill(target, [])]);
      const { file } = await exportEverything(source, nodeTransfer(source.device.folder));

      await importListInto(target, readFileSync(file.path));

      expect(await documentsIn(target)).toEqual(await documentsIn(source));
      expect((await importListInto(source, readFileSync(file.path))).unchanged).toBe(wanted.length);
    }),
    { seed, numRuns: 25 },
  );
});

test('two vaults merged into each other end the same, and merging again changes nothing', async () => {
  const [one, other] = await twoVaults();
  await fc.assert(
    fc.asyncProperty(documents, documents, fc.boolean(), async (ours, theirs, inTurn) => {
      await fill(one, ours);
      await fill(other, theirs);
      const [fromOne, fromOther] = [await backupBytes(one), await backupBytes(other)];

      await importBytes(one, fromOther, 'merge');
      await importBytes(other, inTurn ? await backupBytes(one) : fromOne, 'merge');
      const merged = await documentsIn(one);
      expect(await documentsIn(other)).toEqual(merged);

      const again = await importBytes(one, fromOther, 'merge');
      expect(again).toEqual({ added: 0, updated: 0, unchanged: theirs.length, removed: 0 });
      expect(await documentsIn(one)).toEqual(merged);
      expect(await one.device.files.list()).toHaveLength(merged.flatMap(everyPage).length);
    }),
    { seed, numRuns: 25 },
  );
});

test('the merge rule loses no page, and settles, also between sides that nearly tie', () => {
  const merge = (ours, theirs) => mergeDocuments(ours, theirs, (id) => id);
  const hashes = (...sides) => new Set(sides.flatMap(everyPage).map(({ sha256 }) => sha256));
  const borrowed = fc.subarray(
    [...Object.keys(required).slice(1), 'versions', 'pinned', 'snoozedUntil', 'expiryDate'],
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(document, document, borrowed, (one, lender, fields) => {
      for (const page of [one, lender].flatMap(everyPage)) page.sha256 = page.id;
      const other = { ...one, ...Object.fromEntries(fields.map((name) => [name, lender[name]])) };
      const merged = merge(one, other);
      expect(hashes(merged)).toEqual(hashes(one, other));
      for (const same of [
        merge(other, one),
        merge(merged, one),
        merge(merged, other),
        merge(other, merged),
      ]) {
        expect(contentOf(same)).toBe(contentOf(merged));
      }
    }),
    { seed, numRuns: Number(process.env.FUZZ_RUNS ?? 500) },
  );
});
