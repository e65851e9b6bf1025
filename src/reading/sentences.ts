import type { Span } from '@/model/dateSpelling/patterns';
import { inEveryLanguage } from '@/model/languages';
import { type Passage, tokensIn } from './lines';
import { languageFinder } from './phrases';

const LONGEST_REACH = 260;
const MONTH_NAMES = new Set(inEveryLanguage(({ months }) => months.join()));

export const findSideMatters = languageFinder(['side'], ({ sideMatters }) => sideMatters);
export const findTermCues = languageFinder(
  ['termCues', 'warrantyCues'] as const,
  (language, entry) => language[entry],
);

const findLengthWords = languageFinder(['length'], ({ lengthWords }) => lengthWords);

/** On a certificate, such a cue tells how long a course or a job took. */
export function isMereLength(cue: string): boolean {
  return findLengthWords(cue).length > 0;
}

/** The sentence around a span. A list's next "Label: value" line starts a new one too. */
export function sentenceAround(passage: Passage, span: Span): Span {
  const tokens = tokensIn(passage, {
    start: span.start - LONGEST_REACH,
    end: span.end + LONGEST_REACH,
  });
  const starts = tokens.filter((token, at) => {
    const before = tokens[at - 1]?.text ?? '';
    if (
      !/^[A-ZÀ-ÞА-Я]/.test(token.text) ||
      before.endsWith(':') ||
      MONTH_NAMES.has(token.plain.replace('.', ''))
    )
      return false;
    // A short word with a full stop is more likely "Exp." or "No." than a sentence's last.
    if (/(?:[^.]{4}|\d\d|[)"”])[.;!?]$/.test(before)) return true;
    return (
      passage.lines.some(({ start }) => start === token.start) &&
      (/\d{4}$/.test(before) ||
        tokens.slice(at, at + 4).some(({ text }) => /(?:^|\D):$/.test(text)))
    );
  });
  return {
    start: (starts.findLast(({ start }) => start <= span.start) ?? tokens[0]!).start,
    end: starts.find(({ start }) => start >= span.end)?.start ?? tokens.at(-1)!.end,
  };
}

export function wordCount(plain: string): number {
  return plain.match(/[a-zа-я]{2,}/g)?.length ?? 0;
}
