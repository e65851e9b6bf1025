export type Strength = 'weak' | 'fair' | 'strong';

const FIRST_GUESSES =
  /pass(w[o0]r[dt])?|qwert[yz]?|azerty|asdf|abcd|0?12345?6?7?8?9?|backup|vault|(19|20)\d\d/gi;
const REPEATS = /(.{1,8}?)\1+/gu;
const KINDS = [/\p{Ll}/u, /\p{Lu}/u, /\d/, /[^\p{Ll}\p{Lu}\d]/u];

/** A hint, not a measure: length counts most, and what anyone would try first counts as one. */
export function passwordStrength(password: string): Strength {
  const length = [...password.replace(FIRST_GUESSES, 'x').replace(REPEATS, '$1')].length;
  const score = length + 2 * KINDS.filter((kind) => kind.test(password)).length;
  if (score < 15) return 'weak';
  return score < 22 ? 'fair' : 'strong';
}
