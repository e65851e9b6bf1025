import { describe, expect, test } from 'vitest';
import { runToCompletion } from '@/model/slices';
import { findSheetFacts } from '@/reading/sheetFacts';
import { suggest } from '@/reading/suggest';
import { answer, suggestFrom, TODAY, typedSheet } from './typedSheet';

describe('day or month first', () => {
  test.each([
    ['Issued: 25/04/2020', '2030-04-03'],
    ['Issued: 04/25/2020', '2030-03-04'],
    ['Dates are MM/DD/YYYY', '2030-03-04'],
    ['Austin, TX 78701', '2030-03-04'],
    ['Leeds LS1 4AB', '2030-04-03'],
    ['Conservez votre carte pour les contrôles', '2030-04-03'],
    ['Start date: 04/04/2029', '2030-04-03'],
  ])('is settled by "%s"', (sign, date) => {
    expect(answer(`${sign}||Expires: 03/04/2030`)).toBe(date);
  });

  test.each(['Fee $20', 'Austin, TX 78701||Leeds LS1 4AB'])(
    'stays a choice beside "%s"',
    (sign) => {
      expect(answer(`${sign}||Expires: 03/04/2030`)).toEqual(['2030-03-04', '2030-04-03']);
    },
  );
});

describe('doubtful OCR', () => {
  const pass = (date: string, confidence: number) => typedSheet(`Valid until ${date}`, confidence);

  test('is a choice until another pass agrees', () => {
    expect(answer(pass('14.05.2029', 0.87))).toEqual(['2029-05-14']);
    expect(answer(pass('14.05.2029', 0.87), pass('14.05.2029', 0.7))).toBe('2029-05-14');
  });

  test('is a choice where passes differ', () => {
    expect(answer(pass('14.05.2029', 0.87), pass('14.05.2028', 0.95))).toEqual([
      '2028-05-14',
      '2029-05-14',
    ]);
  });

  test('never makes a year of its first two digits', () => {
    const cutShort = typedSheet('Issued 30 NOV 2019||Expires 29 NOV 20', 0.96);
    expect(answer(cutShort, cutShort)).toEqual([]);
  });

  test.each([
    { confidences: [0.35], expected: undefined },
    { confidences: [0.35, 0.35], expected: 'C03005988' },
    { confidences: [0.8], expected: 'C03005988' },
  ])('suggests the number $expected at confidences $confidences', ({ confidences, expected }) => {
    const passes = confidences.map((confidence) => typedSheet('Card no. C03005988', confidence));
    expect(suggestFrom(...passes).number).toBe(expected);
  });

  test('takes the label from one pass and the date from another', () => {
    expect(answer(typedSheet('Expires|1#.0?.20z9', 0.9), typedSheet('|14.05.2029', 0.96))).toBe(
      '2029-05-14',
    );
  });

  test('never takes the order of day and month from a date that passes differ on', () => {
    const [clear, misread] = ['12/10/2016', '12/16/2016'].map(
      (issued) => `Data di emissione ${issued}||Data di scadenza 11/10/2028`,
    );
    expect(answer(typedSheet(clear!, 0.9), typedSheet(misread!, 0.8))).toBe('2028-10-11');
  });

  test('tells apart two dates in one word', () => {
    const period = typedSheet('Policy term 14/05/2028-14/05/2029', 0.9);
    expect(answer(period, period)).toBe('2029-05-14');
  });

  test.each([
    'Giiltig bis 14.O5.2O29',
    'Vélido hasta 14/05/2029',
    'Date of explry 14 MAY 2029',
    'Expires 14105/2029',
    'Expires 4614/05/2029',
  ])('mends "%s"', (line) => {
    expect(answer(typedSheet(line, 0.86), typedSheet(line, 0.86))).toBe('2029-05-14');
  });
});

describe('typesetting', () => {
  test.each([
    ['a narrow cell', 'Valid until|14 May|2029'],
    ['a narrow cell, month first', 'Expires     May 14,|            2029'],
    ['a break after a hyphen', 'Expires: 14-05-|2029'],
    ['justified prose', 'This   pass   is   valid   until   14   May   2029   only.'],
  ])('in %s keeps a date whole', (_name, text) => {
    expect(answer(text)).toBe('2029-05-14');
  });

  test('a heading with spaces between its letters outweighs a word in passing', () => {
    expect(suggestFrom('P A Y S L I P||Pension|Insurance').category).toBe('Work');
  });

  test("a date with words of its own takes no column's heading", () => {
    expect(suggestFrom('Valid until|see over||Date of survey 14 May 2026').expiry).toBeUndefined();
  });
});

test('a date that was worked out comes with its start and term', () => {
  expect(
    suggestFrom('Warranty|Purchased: 31 Aug 2026|Warranty period: 18 months').expiry,
  ).toMatchObject({
    date: '2028-02-29',
    startDate: '2026-08-31',
    term: { count: 18, unit: 'month' },
  });
});

test("a policy is titled after its issuer, in the owner's language", () => {
  const sheet = typedSheet(
    'Example Mutual Ltd||Certificate of insurance||Policyholder: Ms ALEX SAMPLE',
  );
  expect(
    suggest([runToCompletion(findSheetFacts(sheet, { file: 0, sheet: 0 }, TODAY))], TODAY, 'de-AT'),
  ).toEqual({
    alternatives: [],
    category: 'Insurance',
    issuer: 'Example Mutual Ltd',
    belongsTo: 'Alex Sample',
    title: 'Versicherung – Example Mutual Ltd',
  });
});
