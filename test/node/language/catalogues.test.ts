import { describe, expect, test } from 'vitest';
import { en } from '@/language/en';
import { TRANSLATIONS } from '@/language/translations';

const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;

/** Every message by its dotted key. */
function messagesOf(catalogue, path = ''): Record<string, string> {
  if (typeof catalogue === 'string') return { [path.slice(1)]: catalogue };
  const branches = Object.entries(catalogue);
  return Object.assign({}, ...branches.map(([key, each]) => messagesOf(each, `${path}.${key}`)));
}

const gapsOf = (message = '') => [...new Set(message.match(/(?<={{)\w+/g))].sort().join(' ');

const english = messagesOf(en);

function keysNeededIn(language: string): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(english).flatMap((key) =>
    pluralCategories.map((form) => key.replace(PLURAL_ENDING, `_${form}`)),
  );
  return [...new Set(keys)];
}

describe.each(['en', ...Object.keys(TRANSLATIONS)])('the %s catalogue', async (language) => {
  const messages = messagesOf((await TRANSLATIONS[language]?.())?.default ?? en);
  const needed = keysNeededIn(language);

  test('lacks no message and no plural form', () => {
    expect(needed.filter((key) => !messages[key])).toEqual([]);
  });

  test('has nothing that English has not', () => {
    expect(Object.keys(messages).filter((key) => !needed.includes(key))).toEqual([]);
  });

  test('leaves the same gaps as English', () => {
    // A singular may leave its count out, except where it also serves 21, as in Russian.
    const implied = new Intl.PluralRules(language).select(21) === 'one' ? '' : '{{count}}';
    const differing = Object.entries(messages).filter(([key, message]) => {
      const own = gapsOf(key.endsWith('_one') ? message + implied : message);
      const original = english[key.replace(PLURAL_ENDING, '_other')];
      return ![own, gapsOf(message)].includes(gapsOf(original));
    });
    expect(differing).toEqual([]);
  });
});
