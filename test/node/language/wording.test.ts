import { beforeEach, expect, test } from 'vitest';
import {
  badgeText,
  categoryName,
  errorMessage,
  formatDate,
  formatFileSize,
  formatTime,
  startLanguage,
  t,
} from '@/language';
import { VaultError } from '@/model/errors';
import { expiryStatus } from '@/model/expiry';
import { traveller } from '../../support/zones';

const TODAY = '2027-01-07';

beforeEach(() => startLanguage(['en-GB']));

test.each([
  ['2025-01-07', 'Expired · 2 years ago'],
  ['2027-01-06', 'Expired · 1 day ago'],
  ['2027-01-07', 'Soon · today'],
  ['2027-02-06', 'Soon · 30 days'],
  ['2027-04-07', 'Valid · 90 days'],
  ['2027-04-08', 'Valid · 3 months'],
  ['2029-01-06', 'Valid · 23 months'],
  ['2029-01-07', 'Valid · 2 years'],
])('the badge for %s reads "%s"', (expiry, text) => {
  expect(badgeText(expiryStatus(expiry, TODAY), expiry, TODAY)).toBe(text);
});

test('after a flight a date reads the same, and a time follows the wall clock', () => {
  const flyTo = traveller();
  const readings = ['Pacific/Pago_Pago', 'Pacific/Kiritimati'].map((zone) => {
    flyTo(zone);
    return [formatDate('2028-02-29'), formatTime('2028-02-29T12:00:00.000Z')];
  });
  expect(readings).toEqual([
    ['29 Feb 2028', '01:00'],
    ['29 Feb 2028', '02:00'],
  ]);
});

test.each([
  [['en-US'], 'January 27, 2027'],
  [['en-US@posix', 'en-GB'], '27 January 2027'],
  [['fi-FI'], '27. tammikuuta 2027'],
  [[], 'January 27, 2027'],
])('with the locales %j a date reads "%s" among English words', async (locales, text) => {
  await startLanguage(locales);
  expect(formatDate('2027-01-27', 'long')).toBe(text);
  expect(t('common.documents', { count: 1 })).toBe('1 document');
});

test.each([
  [1, '1 KB'],
  [2.5 * 1024 ** 2, '2.5 MB'],
  [25 * 1024 ** 2, '25 MB'],
  [1024 ** 3, '1 GB'],
])('%d bytes read "%s"', (bytes, text) => {
  expect(formatFileSize(bytes)).toBe(text);
});

test.each(['<b>R&D</b>', '$t(common.save)', '{{date}}', "$& $'", 'a.b:c'])(
  'the name %s stays as it was typed',
  (name) => {
    expect(categoryName({ name })).toBe(name);
    expect(t('categories.deleteTitle', { name })).toBe(`Delete “${name}”?`);
  },
);

test('a failure that the owner cannot mend shows no technical words', () => {
  expect(errorMessage(new VaultError('file-too-large'))).toBe('File larger than 25 MB');
  expect(errorMessage(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});

test("the first of the owner's languages that has a catalogue is spoken, with its plurals", async () => {
  await startLanguage(['kk-KZ', 'ru-KZ', 'en-US']);
  expect([1, 2, 5, 11, 21].map((count) => t('common.documents', { count }))).toEqual([
    '1 документ',
    '2 документа',
    '5 документов',
    '11 документов',
    '21 документ',
  ]);
  expect(categoryName({ name: 'Other' })).toBe('Прочее');
});
