const MARKS_AND_JOINERS = /[\u0300-\u036f]|[\u00ad\u2010-\u2015\u2212'’./-]/g;

// Unicode gives these letters no accent to take off.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text as search compares it: without case, accents, dashes, dots, slashes or apostrophes. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS_AND_JOINERS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}
