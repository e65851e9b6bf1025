import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createSubstringIndex } from '@/vault/search/substringIndex';

test('a matcher agrees with String.includes for every text, in any script', () => {
  const unit = fc.constantFrom(...'abд旅😀');
  const texts = fc.array(fc.string({ unit, maxLength: 30 }), { maxLength: 100, size: 'max' });
  const substring = fc.string({ unit, minLength: 1, maxLength: 4 });

  const property = fc.property(texts, substring, (texts, substring) => {
    const index = createSubstringIndex();
    texts.forEach((text, key) => index.setText(index.getSlot(`${key}`), text));

    const matches = index.createMatcher(substring);

    expect(texts.map((_, key) => matches(index.getSlot(`${key}`)))).toEqual(
      texts.map((text) => text.includes(substring)),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

test.each([
  ['windscreen cover included', 'boiler'],
  ['договор аренды квартиры', 'паспорт'],
])('"%s" is ruled out for "%s" without a scan', (text, substring) => {
  const index = createSubstringIndex();
  const slot = index.getSlot('page');
  index.setText(slot, text);
  const matches = index.createMatcher(substring);
  const includes = vi.spyOn(String.prototype, 'includes');

  matches(slot);
  const scanCount = includes.mock.calls.length;
  includes.mockRestore();

  expect(scanCount).toBe(0);
});

test('a new text replaces the earlier text of its slot', () => {
  const index = createSubstringIndex();
  const slot = index.getSlot('page');
  index.setText(slot, 'boiler');

  index.setText(slot, 'windscreen');

  expect(index.createMatcher('windscreen')(slot)).toBe(true);
  expect(index.createMatcher('boiler')(slot)).toBe(false);
});

test('a slot without text matches nothing', () => {
  const index = createSubstringIndex();
  const slot = index.getSlot('page');

  expect(index.createMatcher('a')(slot)).toBe(false);
});
