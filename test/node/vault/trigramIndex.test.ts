import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTrigramIndex } from '@/vault/search/trigramIndex';

test('a filter never rules out a slot that has the substring, in any script', () => {
  const anyText = fc.string({ unit: 'binary' });
  const texts = fc.array(fc.tuple(anyText, anyText, anyText), { maxLength: 100, size: 'max' });

  const property = fc.property(texts, (texts) => {
    const index = createTrigramIndex();
    texts.forEach((parts, key) => index.addText(index.getSlot(`${key}`), parts.join('')));

    return texts.every(([, substring], key) =>
      index.createFilter(substring)(index.getSlot(`${key}`)),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 100 });
});

test.each([
  ['boiler', 'windscreen cover included'],
  ['паспорт', 'договор аренды квартиры'],
])('a filter for "%s" rules out the slots of "%s"', (substring, otherText) => {
  const index = createTrigramIndex();
  const slots = Array.from({ length: 100 }, (_, key) => index.getSlot(`${key}`));
  for (const slot of slots) index.addText(slot, otherText);
  index.addText(slots[63], substring);

  expect(slots.filter(index.createFilter(substring))).toEqual([slots[63]]);
});
