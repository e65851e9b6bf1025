// Hermes has no Intl.PluralRules, by which i18next chooses a plural form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const ENGLISH = 'en';

const translator = createInstance();
void translator.init({
  lng: ENGLISH,
  fallbackLng: ENGLISH,
  resources: { [ENGLISH]: { translation: en } },
  initAsync: false,
  // Messages are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

/** Speaks English until `startLanguage` has finished, so never call it as a module loads. */
export const t = translator.t;

/** The BCP 47 tag by which dates and numbers are written. */
export function currentLocale(): string {
  return translator.language;
}

/** The language of the words, which is English where the owner's own has no catalogue. */
export function currentLanguage(): string {
  return translator.resolvedLanguage ?? ENGLISH;
}

/** Takes the owner's BCP 47 tags, the preferred one first. */
export async function startLanguage(locales: readonly string[]): Promise<void> {
  const tags = locales.filter(isWellFormed);
  const locale = tags.find(hasCatalogue) ?? tags[0] ?? ENGLISH;
  const language = languageOf(locale);
  // A catalogue that can't be fetched leaves the words in English; the vault still opens.
  const catalogue = await TRANSLATIONS[language]?.().catch(() => undefined);
  if (catalogue) translator.addResourceBundle(language, 'translation', catalogue.default);
  await translator.changeLanguage(locale);
}

function languageOf(locale: string): string {
  return locale.replace(/-.*/, '').toLowerCase();
}

function hasCatalogue(locale: string): boolean {
  return languageOf(locale) === ENGLISH || languageOf(locale) in TRANSLATIONS;
}

/** Chromium on Linux can report "en-US@posix", on which every Intl formatter throws. */
function isWellFormed(locale: string): boolean {
  try {
    Intl.getCanonicalLocales(locale);
    return true;
  } catch {
    return false;
  }
}
