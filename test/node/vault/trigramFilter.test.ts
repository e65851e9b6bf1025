import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createTrigramFilter,
  hashTrigrams,
  mayContainTrigrams,
} from '@/vault/search/trigramFilter';

const mayContain = (text, word) =>
  mayContainTrigrams(createTrigramFilter(text), hashTrigrams(word));

test('the filter never rules out a substring of its text, in any script', () => {
  const anyText = fc.string({ unit: 'binary' });
  const property = fc.property(anyText, anyText, anyText, (prefix, word, suffix) =>
    mayContain(prefix + word + suffix, word),
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['windscreen cover included', 'boiler'],
  ['договор аренды квартиры', 'паспорт'],
])('the filter of "%s" rules out "%s"', (text, word) => {
  expect(mayContain(text, word)).toBe(false);
});
