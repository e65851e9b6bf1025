import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withCheck, zoneDates } from '../../../dev/documents/parts';
import { suggestFrom, typedSheet } from './typedSheet';

const DATES = zoneDates('1984-08-12', '2035-04-15');
const NUMBER = withCheck('K40718263');
const zone = (length: number, ...lines: string[]) =>
  lines.map((line) => line.padEnd(length, '<')).join('|');
const passport = (data = `${NUMBER}FRA${DATES}`) => zone(44, 'P<FRADE<SAMPLE<<ANNE<MARIE', data);

test('the check digits of these tests are those of the example in ICAO 9303', () => {
  expect(`${withCheck('L898902C3')}UTO${zoneDates('1974-08-12', '2012-04-15')}`).toBe(
    'L898902C36UTO7408122F1204159',
  );
});

test.each([
  ['TD3', 'Passport', passport()],
  ['TD2', 'ID card', zone(36, 'I<FRADE<SAMPLE<<ANNE<MARIE', `${NUMBER}FRA${DATES}`)],
  ['TD1', 'ID card', zone(30, `IDFRA${NUMBER}`, `${DATES}FRA`, 'DE<SAMPLE<<ANNE<MARIE')],
  ['TD1', 'Residence permit', zone(30, `IRFRA${NUMBER}`, `${DATES}BRA`, 'DE<SAMPLE<<ANNE<MARIE')],
  ['MRV-A', 'Visa', zone(44, 'V<FRADE<SAMPLE<<ANNE<MARIE', `${NUMBER}IND${DATES}`)],
  ['MRV-B', 'Visa', zone(36, 'VCFRADE<SAMPLE<<ANNE<MARIE', `${NUMBER}IND${DATES}`)],
])('%s gives every field of a %s', (_, kind, lines) => {
  expect(suggestFrom(lines)).toMatchObject({
    expiry: { date: '2035-04-15' },
    number: 'K40718263',
    issuer: 'France',
    category: 'Identity',
    belongsTo: 'Anne Marie De Sample',
    title: `${kind} – Anne Marie De Sample`,
  });
});

test('a card number of over nine characters is read whole', () => {
  const [head, tail] = withCheck('590123456789').match(/.{1,9}/g)!;
  expect(suggestFrom(zone(30, `IDBEL${head}<${tail}`, `${DATES}BEL`, 'A<<BO')).number).toBe(
    '590123456789',
  );
});

test('letters are repaired into digits where the check digit agrees', () => {
  const misread = `${NUMBER}FRA${DATES}`
    .replaceAll('0', 'O')
    .replaceAll('5', 'S')
    .replaceAll('8', 'B');
  expect(suggestFrom(passport(misread))).toMatchObject({
    expiry: { date: '2035-04-15' },
    number: 'K40718263',
  });
});

test('a date that fails its check digit is only offered, unless the page prints it too', () => {
  const lines = passport(`${NUMBER}FRA${DATES.replace('350415', '360415')}`);
  const alone = suggestFrom(lines);
  expect([alone.expiry, alone.alternatives[0]?.date]).toEqual([undefined, '2036-04-15']);
  expect(suggestFrom(`15 APR 2036|||${lines}`).expiry?.date).toBe('2036-04-15');
});

test('no single wrong, lost or added character gives a wrong date', () => {
  const line = `${NUMBER}FRA${DATES}`;
  const characters = fc.constantFrom(...'0123456789OISBZ<', '');
  fc.assert(
    fc.property(fc.nat(line.length - 1), fc.nat(1), characters, (at, dropped, added) => {
      const misread = line.slice(0, at) + added + line.slice(at + dropped);
      // OCR counts a line's cells, and is confident only where the text has that length.
      const sheet = typedSheet(passport(misread), misread.length === line.length ? 0.9 : 0.6);
      expect([undefined, '2035-04-15']).toContain(
        suggestFrom({ ...sheet, part: 'zone' }).expiry?.date,
      );
    }),
    { seed: 3, numRuns: 800 },
  );
});
