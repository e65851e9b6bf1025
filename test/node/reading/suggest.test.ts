import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isCalendarDate } from '@/model/calendar';
import { LIMITS } from '@/model/limits';
import { factsOf } from '@/reading/sheetFacts';
import { suggest } from '@/reading/suggest';
import { suggestFrom, TODAY, typedSheet } from './typedSheet';

/** The date, or the choices in a list. */
function answer(...passes: Parameters<typeof suggestFrom>) {
  const { expiry, alternatives } = suggestFrom(...passes);
  return expiry?.date ?? alternatives.map(({ date }) => date).sort();
}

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
    expect(suggestFrom(cutShort, cutShort).expiry).toBeUndefined();
  });

  test('takes the label from one pass and the date from another', () => {
    expect(answer(typedSheet('Expires|1#.0?.20z9', 0.9), typedSheet('|14.05.2029', 0.96))).toBe(
      '2029-05-14',
    );
  });

  test.each(['Giiltig bis 14.O5.2O29', 'Vélido hasta 14/05/2029', 'Date of explry 14 MAY 2029'])(
    'mends "%s"',
    (line) => {
      expect(answer(typedSheet(line, 0.86), typedSheet(line, 0.86))).toBe('2029-05-14');
    },
  );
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
  expect(suggest([factsOf(sheet, { file: 0, sheet: 0 }, TODAY)], TODAY, 'de-AT')).toEqual({
    alternatives: [],
    category: 'Insurance',
    issuer: 'Example Mutual Ltd',
    belongsTo: 'Alex Sample',
    title: 'Versicherung – Example Mutual Ltd',
  });
});

describe('hostile pages', () => {
  const folder = 'test/node/reading/wordings';
  const vocabulary = readdirSync(folder).flatMap((file) =>
    readFileSync(`${folder}/${file}`, 'utf8').split(/\n| {2,}/),
  );
  const fraction = fc.nat(12).map((twelfths) => twelfths / 12);
  const word = fc.record({
    text: fc.oneof(
      { weight: 6, arbitrary: fc.constantFrom(...vocabulary) },
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\u0301', '\u00ad', '´', '<<<<', 'constructor'),
    ),
    confidence: fraction,
    box: fc.record({
      x: fraction,
      y: fraction,
      width: fraction,
      height: fc.constantFrom(0, 0.05, 0.08, 1),
    }),
  });
  const sheet = fc.record({
    origin: fc.constantFrom('ocr', 'text-layer'),
    aspect: fc.constantFrom(0.01, 0.7, 90),
    words: fc.array(word, { maxLength: 30, size: 'max' }),
  });

  test('give only values that the form accepts', () => {
    fc.assert(
      fc.property(fc.array(sheet, { maxLength: 3 }), (sheets) => {
        const { expiry, alternatives, ...texts } = suggestFrom(...sheets);
        for (const { date, place } of expiry ? [expiry] : alternatives) {
          expect(isCalendarDate(date)).toBe(true);
          expect(Object.values(place.box).every(Number.isFinite)).toBe(true);
        }
        for (const text of Object.values(texts))
          expect(text.length).toBeLessThanOrEqual(LIMITS.title);
      }),
      { seed: 4, numRuns: 200 },
    );
  });

  // Without its limits, reading would run into the test's.
  test.each([
    'Expires 31/01/2031',
    'No.',
    'valid 2 years',
    'A<<'.repeat(12),
    '_',
    'x'.repeat(5000),
  ])('of 50,000 words end (%#)', (text) => {
    const words = Array.from({ length: 50_000 }, (_, at) => ({
      text,
      confidence: 1,
      box: { x: (at % 20) / 20, y: (at % 997) / 997, width: 0.04, height: 0.001 },
    }));
    expect(answer({ origin: 'text-layer', aspect: 1, words })).toEqual(
      text.includes('2031') ? '2031-01-31' : [],
    );
  });
});
