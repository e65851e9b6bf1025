import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '@/model/calendar';
import { reviewFiles } from '@/model/form/review';
import { shownValues, startAdding, startEditing, startRenewing } from '@/model/form/start';
import { dateOf } from '@/model/form/typedDate';
import { checkForm, EMPTY_FORM, endOfTerm } from '@/model/form/values';
import { moveCorner, WHOLE_PICTURE } from '@/model/crop';
import { nextTerm } from '@/model/renewal';

const TODAY = '2027-01-07';
const USUAL = { reminderOffsets: [30, 7, 1] };
const YEAR = { count: 1, unit: 'year' };
const [IDENTITY, INSURANCE, OTHER] = ['Identity', 'Insurance', 'Other'].map((name) => ({
  id: name,
  name,
  isSystem: name === 'Other',
}));
const CATEGORIES = [IDENTITY, INSURANCE, OTHER];

const page = (id) => ({ id, filePath: id, sha256: id });
const check = (values) =>
  checkForm({ ...EMPTY_FORM, title: 'Lease', categoryId: 'Other', ...values }, USUAL, TODAY);
const saved = (start, draft) =>
  check(shownValues(start, { ...start.blank, ...draft }, CATEGORIES)).fields;

function draftThatRead(suggestions) {
  const pages = [page('photo')];
  return { pages, reading: { pages, suggestions: { alternatives: [], ...suggestions } } };
}

describe('the expiry field', () => {
  test.each([
    ['2037-05-14', '2037-05-14'],
    [' 2137-05-14 ', '2137-05-14'],
    ['14.05.2037', '2037-05-14'],
    ['5/14/37', '2037-05-14'],
    ['14 may 2037', '2037-05-14'],
    ['02/2028', '2028-02-29'],
    ['February 2029', '2029-02-28'],
  ])('takes %s', (text, date) => {
    expect(check({ expiryDate: { text } })).toMatchObject({ fields: { expiryDate: date } });
  });

  test.each([
    '2031-02-30',
    '30 February 2031',
    '2031-13-01',
    '03/04/2029',
    '0203-05-14',
    '20311-05-14',
    '2031',
    'soon',
  ])('refuses %s', (text) => {
    expect(Object.keys(check({ expiryDate: { text } }).problems)).toEqual(['expiryDate']);
  });

  test.each(['en-GB', 'en-US', 'es', 'de', 'ru'])(
    'reads back the dates that it shows in %s',
    (locale) => {
      const shown = new Intl.DateTimeFormat(locale, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
        timeZone: 'UTC',
      });
      const dates = fc.integer({ min: -20_000, max: 20_000 }).map((days) => addDays(TODAY, days));
      fc.assert(
        fc.property(
          dates,
          (date) => dateOf({ text: shown.format(new Date(date)) }, TODAY) === date,
        ),
        { seed: 1 },
      );
    },
  );
});

test.each([
  ['3 March 2026', '24', 'month', '2028-03-03'],
  ['2028-02-29', '1', 'year', '2029-02-28'],
  ['2028-02-29', '1.5', 'year', undefined],
  ['2028-02-29', '9999999999', 'year', undefined],
])('from %s, a term of %s × %s', (text, count, unit, end) => {
  expect(endOfTerm({ startDate: { text }, term: { count, unit } }, TODAY).date).toBe(end);
});

test('each problem is given beside its own field, and a blank detail is none', () => {
  const { problems } = check({
    title: 'x'.repeat(121),
    renewsItself: true,
    noticePeriod: { count: '-3', unit: 'month' },
    details: [
      { label: ' ', value: '' },
      { label: 'Phone', value: '' },
    ],
  });
  expect(Object.keys(problems).sort()).toEqual([
    'details.1.value',
    'noticePeriod',
    'term',
    'title',
  ]);
  expect(problems.title).toEqual({ type: 'string.max', limit: 120 });
});

test('an untouched Edit saves every field as it was', () => {
  const fields = {
    ...{ title: 'Lease', categoryId: 'Other', number: '007', issuer: 'Agency', notes: 'a\nb' },
    ...{ belongsTo: 'Flat', details: [{ label: 'Rent', value: '900' }], renewsItself: true },
    ...{ startDate: '2026-08-31', expiryDate: '2027-08-31', term: YEAR },
    ...{ noticePeriod: { count: 2, unit: 'week' }, reminderOffsets: [], reminderMonths: [6] },
  };
  expect(saved(startEditing({ ...fields, id: 'a', pages: [] }))).toEqual(fields);
});

describe('suggestions', () => {
  const read = draftThatRead({
    title: 'Passport',
    category: 'Identity',
    number: 'NEW',
    expiry: { date: '2035-04-15' },
  });

  test('fill empty fields, and never one that the owner typed in or cleared', () => {
    expect(saved(startAdding(), read)).toMatchObject({
      title: 'Passport',
      categoryId: 'Identity',
      expiryDate: '2035-04-15',
    });
    const values = { title: 'Mine', expiryDate: { text: '' } };
    expect(saved(startAdding(), { ...read, values })).toEqual({
      ...USUAL,
      title: 'Mine',
      categoryId: 'Identity',
      number: 'NEW',
    });
  });

  test('go with the page that they were read from', () => {
    expect(saved(startAdding(), { ...read, pages: [page('retaken')] }).expiryDate).toBeUndefined();
  });

  test('that are unsure fill nothing', () => {
    const unsure = draftThatRead({
      alternatives: [{ date: '2029-03-04' }, { date: '2029-04-03' }],
    });
    expect(saved(startAdding(), unsure).expiryDate).toBeUndefined();
  });

  test("replace a renewal's guesses, but not the document's own title", () => {
    const old = {
      id: 'a',
      title: 'Mine',
      categoryId: 'Insurance',
      number: 'OLD',
      expiryDate: '2027-01-27',
      term: YEAR,
      ...USUAL,
    };
    const renewing = startRenewing(old, INSURANCE, TODAY);
    expect(saved(renewing)).toMatchObject({ number: 'OLD', expiryDate: '2028-01-27' });
    expect(saved(renewing, read)).toMatchObject({
      title: 'Mine',
      categoryId: 'Insurance',
      number: 'NEW',
      expiryDate: '2035-04-15',
    });
    expect(saved(startRenewing(old, IDENTITY, TODAY)).number).toBeUndefined();
  });
});

test.each([
  ['a stated term', { expiryDate: '2027-01-27', term: YEAR }, '2028-01-27'],
  [
    'a term that ends the day before',
    { startDate: '2026-01-28', expiryDate: '2027-01-27' },
    '2028-01-27',
  ],
  ['a term in days', { startDate: '2027-01-01', expiryDate: '2027-01-15' }, '2027-01-29'],
  [
    'the last renewal',
    { expiryDate: '2027-02-01', versions: [{ expiryDate: '2025-02-01' }] },
    '2029-02-01',
  ],
  ['a document that lapsed long ago', { expiryDate: '2020-05-05', term: YEAR }, '2028-01-07'],
  [
    'a term that just began by itself',
    { expiryDate: '2027-01-01', term: YEAR, renewsItself: true },
    '2028-01-01',
  ],
  [
    'such a term near its end',
    { expiryDate: '2026-01-20', term: YEAR, renewsItself: true },
    '2028-01-20',
  ],
  ['no known term', { expiryDate: '2027-01-27' }, undefined],
])('the renewal suggested for %s', (_, document, expiry) => {
  expect(nextTerm(document, TODAY)?.expiry).toBe(expiry);
});

test('the review list finds twins in the vault and in itself, and marks unconfirmed dates', () => {
  const held = { title: 'Lease', pages: [], versions: [{ pages: [page('old')] }] };
  const read = { id: 'a', values: {}, ...draftThatRead({ expiry: { date: '2030-01-01' } }) };
  const drafts = [
    read,
    { ...read, values: { expiryDate: { date: '2030-01-01' } } },
    { id: 'c', values: {}, pages: [page('old')], fileNames: { old: 'IMG_1.jpg' } },
  ];
  expect(reviewFiles(drafts, CATEGORIES, [held])).toMatchObject([
    { twin: undefined, dateUnchecked: true },
    { twin: 'in-list', dateUnchecked: undefined },
    { twin: held, dateUnchecked: undefined, values: { title: 'IMG_1', categoryId: 'Other' } },
  ]);
});

test('a crop corner stays on the photo and never folds the outline', () => {
  expect(moveCorner(WHOLE_PICTURE, 0, { x: -1, y: 0.2 })[0]).toEqual({ x: 0, y: 0.2 });
  expect(moveCorner(WHOLE_PICTURE, 0, { x: 0.8, y: 0.8 })).toBe(WHOLE_PICTURE);
});
