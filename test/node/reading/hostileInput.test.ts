import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isCalendarDate, PERIOD_UNITS } from '@/model/calendar';
import { findDates, readDateValue } from '@/model/dateSpelling/dates';
import { findTerms, findUnitLabels, readTermValue } from '@/model/dateSpelling/terms';
import { LIMITS } from '@/model/limits';
import { answer, suggestFrom, TODAY } from './typedSheet';

const CAPPED = { seed: 4, interruptAfterTimeLimit: 30_000, markInterruptAsFailure: true };

describe('hostile text', () => {
  test('gives only real dates, none overlapping another', () => {
    const pieces = fc.constantFrom(
      ...'0 1 2 9 12 29 30 31 2029 . / - , : may feb de th ( )'.split(' '),
      ' ',
    );
    fc.assert(
      fc.property(fc.array(pieces, { maxLength: 40, size: 'max' }), (parts) => {
        let reached = 0;
        for (const { start, end, readings } of findDates(parts.join(''), TODAY)) {
          expect(start).toBeGreaterThanOrEqual(reached);
          expect(readings.every(({ date }) => isCalendarDate(date))).toBe(true);
          reached = end;
        }
      }),
      { ...CAPPED, numRuns: 3000 },
    );
  });

  test('gives only lengths of time that can be added to a date', () => {
    const pieces = fc.constantFrom(
      ...'0 1 24 9999 two vingt quatre di months anni year third 3rd anniversary ( ) - , :'.split(
        ' ',
      ),
      ' ',
      ' ',
      ' (',
      ') ',
    );
    fc.assert(
      fc.property(fc.array(pieces, { maxLength: 30, size: 'max' }), (parts) => {
        const text = parts.join('');
        for (const { term } of findTerms(text)) expect(term.count).toBeGreaterThan(0);
        for (const { unit } of [
          ...findTerms(text).map(({ term }) => term),
          ...findUnitLabels(text),
        ])
          expect(PERIOD_UNITS).toContain(unit);
      }),
      { ...CAPPED, numRuns: 3000 },
    );
  });

  test('in a value gives real dates or none', () => {
    const value = fc.constantFrom('31 Dec 2029', '2029-12-31T10:00Z', '3/4/29', '24 months');
    fc.assert(
      fc.property(
        value,
        fc.nat(17),
        fc.string({ unit: 'binary', maxLength: 2 }),
        (text, at, added) => {
          const damaged = text.slice(0, at) + added + text.slice(at + 1);
          expect(readDateValue(damaged, TODAY).every(({ date }) => isCalendarDate(date))).toBe(
            true,
          );
          expect(readTermValue(damaged)?.count ?? 1).toBeGreaterThan(0);
        },
      ),
      { ...CAPPED, numRuns: 1000 },
    );
  });

  // A search that backtracked would run into the test's time limit.
  test.each(['1', '1.', '11 de ', 'may ', '1 (', ' '])(
    'half a megabyte of "%s" holds nothing',
    (piece) => {
      const text = `77 ${piece.repeat(500_000 / piece.length)}`;
      expect([...findDates(text, TODAY), ...findTerms(text), ...findUnitLabels(text)]).toEqual([]);
    },
  );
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
      { ...CAPPED, numRuns: 200 },
    );
  });

  test('give a random zone’s date only where its check digit agrees', () => {
    const field = (minLength, maxLength) =>
      fc.string({ unit: fc.constantFrom(...'012348<<MFO'), minLength, maxLength });
    const line = fc
      .tuple(
        field(0, 16),
        fc.constantFrom('8001014M', '800101'),
        fc.constantFrom('350415', '3104O1'),
        field(1, 3),
      )
      .map((fields) => fields.join('').padEnd(36, '<'));
    let answers = 0;
    fc.assert(
      fc.property(fc.array(line, { minLength: 1, maxLength: 3 }), (lines) => {
        const date = suggestFrom(lines.join('|')).expiry?.date;
        if (!date) return;
        answers++;
        const digits = date.slice(2).replaceAll('-', '');
        const sum = [...digits].reduce(
          (total, digit, at) => total + Number(digit) * [7, 3, 1][at % 3]!,
          0,
        );
        expect(lines.join().replaceAll('O', '0')).toContain(`${digits}${sum % 10}`);
      }),
      { ...CAPPED, numRuns: 500 },
    );
    expect(answers).toBeGreaterThan(0);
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
