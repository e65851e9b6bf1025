import { CARD_WORDS } from './cardWords';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import type { CardWords, Language, Phrases } from './language';
import { pt } from './pt';
import { ru } from './ru';

export type { CardWords, DateCue, DocumentKind, Language, Phrases } from './language';

export const LANGUAGES: Record<string, Language> = { en, es, fr, de, it, pt, ru };

/** Unicode does not take these apart into a letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', đ: 'd', ı: 'i', ł: 'l', ø: 'o' };

/** Lower case without accents, and with one form each of the dash, the apostrophe and the space. */
export function plainText(text: string): string {
  return text
    .replace(/[‘’`´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200f]/g, '')
    .replace(/[ßđıłø]/g, (letter) => PLAIN_LETTERS[letter]!)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ');
}

export function listOf(phrases: Phrases): string[] {
  return phrases.split(',').flatMap((phrase) => phrase.trim() || []);
}

/** One entry's phrases in every language, as plain text. */
export function inEveryLanguage(entry: (language: Language) => Phrases | undefined): string[] {
  const phrases = Object.values(LANGUAGES).map((language) => entry(language) ?? '');
  return [...new Set(listOf(plainText(phrases.join())))];
}

/** The same, for the languages of which only labels are known. */
export function onEveryCard(entry: (words: CardWords) => Phrases | undefined): string[] {
  return listOf(plainText(Object.values(CARD_WORDS).map(entry).join()));
}
