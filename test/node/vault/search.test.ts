import fc from 'fast-check';
import { expect, test } from 'vitest';
import { renameCategory } from '@/vault/categories';
import { deleteDocuments, setArchived } from '@/vault/documents';
import { searchFields } from '@/vault/search/fields';
import { addDocument, editDocument, openTestVault } from '../../support/testVault';

const titles = (vault, query) => searchFields(vault, query).map(({ title }) => title);

test('search covers every field, whatever the case, accents, spaces or dashes', async () => {
  const vault = await openTestVault();
  await addDocument(vault, { title: 'Decoy' });
  const { id } = await addDocument(vault, { number: 'OLD-77' });
  await editDocument(vault, id, {
    versionId: 'v1',
    title: 'Póliza Straße',
    categoryId: vault.snapshot.getState().categories[2].id,
    number: 'HM 4471-09 28',
    issuer: 'Ёлка Страхование',
    notes: 'Call 020 7946 0000',
    belongsTo: 'The flat',
    expiryDate: '2029-05-14',
    term: { count: 24, unit: 'month' },
    noticePeriod: { count: 6, unit: 'week' },
    details: [{ label: 'Plate', value: 'AB12 CDE' }],
  });
  const queries = ['POLIZA', 'oliz', 'strasse poliza', 'hm44710928', '4471 0928', 'елка', 'insur']
    .concat(['02079460000', 'flat', '14 may 2029', '2029-05-14', '14.05.2029', 'april'])
    .concat(['24 months', '6 weeks', 'plate', 'ab12cde', 'old77']);
  for (const query of queries) expect(titles(vault, query), query).toEqual(['Póliza Straße']);
  expect(titles(vault, 'poliza decoy')).toEqual([]);
});

test('search follows edits, renamed categories, archiving and deletion', async () => {
  const vault = await openTestVault();
  const { id, categoryId } = await addDocument(vault, { title: 'Lease', category: 'Work' });
  expect(titles(vault, 'work')).toEqual(['Lease']);
  await renameCategory(vault, categoryId, 'Office');
  expect(titles(vault, 'work')).toEqual([]);
  await editDocument(vault, id, { title: 'Tenancy' });
  await setArchived(vault, [id], true);
  expect(titles(vault, 'office')).toEqual(['Tenancy']);
  await deleteDocuments(vault, [id]);
  expect(titles(vault, 'office')).toEqual([]);
});

test('a result never depends on what was typed before', async () => {
  const vault = await openTestVault();
  const phrases = fc.string({ unit: fc.constantFrom(...'abc '), maxLength: 6 });
  const all = fc.sample(phrases, { seed: 1, numRuns: 30 }).map((phrase) => `x${phrase}x`);
  for (const title of all) await addDocument(vault, { title });
  const property = fc.property(phrases, (phrase) => {
    for (let length = 0; length <= phrase.length; length += 1) {
      const query = phrase.slice(0, length);
      const expected = all.filter((title) =>
        query.split(' ').every((word) => title.includes(word)),
      );
      expect(titles(vault, query).sort()).toEqual(expected.sort());
    }
  });
  fc.assert(property, { seed: 2, numRuns: 200 });
});
