import type { Span } from '@/model/dateSpelling/patterns';
import { type Guess, labelFinder, leastConfidence, valuesOf } from './fieldValues';
import { CARD_NUMBER, findKindNames, kindsSpokenOf, MOST_LINES_ON_A_CARD } from './kinds';
import { type Line, lineAt, type Passage, plainOf, textOf, type Token, tokensIn } from './lines';
import { isZoneLine } from './machineZone';
import { languageFinder } from './phrases';
import type { Surroundings } from './printedDates';
import { wordCount } from './sentences';

const WEIGHTS = {
  ownNumber: 6,
  identityNumber: 6,
  licenceField: 5,
  relatedNumber: 3.5,
  number: 3,
  unlabelled: 1.6,
  foreignNumber: 0,
};
const MOST_LABELS = 80;
const PHONE_NUMBER = /^(?:1-)?\d{3}[-.]\d{3}[-.]\d{4}$/;

const SUBJECTS = ['ownNumber', 'identityNumber', 'relatedNumber', 'foreignNumber'] as const;
const findNumberWords = labelFinder('number');
const findSubjects = labelFinder(...SUBJECTS);
/** German joins the two into one word: "Vertragsnummer". */
const findCompounds = languageFinder(
  SUBJECTS,
  ({ labels }, tag) =>
    labels[tag]
      .split(',')
      .flatMap((subject) => labels.number.split(',', 2).map((word) => subject + word))
      .join(),
  ({ ownNumber }, tag) => (tag === 'ownNumber' ? ownNumber : undefined),
);

/** A driving licence's number is its field 5 in Europe, and 4d in North America. */
const LICENCE_FIELD = /^(?:5a?[.,]|4d\.?)$/;

/** The identifier that these words start with, which may be printed in groups. */
function identifierIn(tokens: Token[], { dates }: Surroundings): Guess | undefined {
  const groups: Token[] = [];
  for (const token of tokens.slice(0, 8)) {
    const isGroup =
      (token.text === '-' && groups.length > 0) ||
      (/^[(]?[\dA-ZА-Я][\dA-Za-zА-Я./-]*[,;)]*$/.test(token.text) &&
        (/\d/.test(token.text) || /^[A-ZА-Я-]{1,4}$/.test(token.text)));
    const isDate = dates.some(
      (date) => !date.needsLabel && date.tokens.includes(token) && token.start >= date.start,
    );
    const last = groups.at(-1);
    const isCheckLetter =
      token === tokens.at(-1) && /^.\.?$/.test(token.text) && token.confidence > 0.9;
    const isMisread = token.confidence < 0.9 && /[a-z].*[a-z]|\d\/\d\d\/\d{4}$/.test(token.text);
    const isLabel =
      (token.text.length > 2 ? findSubjects : findNumberWords)(token.plain)[0]?.end ===
        token.plain.length && token.text.length > 1;
    if ((isMisread || isLabel) && groups.length === 0) continue;
    if (!isGroup || isMisread || isDate || (last && last.text.length > 6 && !isCheckLetter)) break;
    groups.push(token);
    if (/[,;.)]$/.test(token.text)) break;
  }
  while (groups.length > 0 && /^(?:[^\d.]{2,}\.?|-)$/.test(groups.at(-1)!.text)) groups.pop();
  const text = textOf(groups)
    .replaceAll(' - ', '-')
    .replace(/^\(|[,;.)/-]+$/g, '');
  const isAmount = /^\d{1,6}[.,]\d\d$/.test(text);
  const confidence = leastConfidence(groups);
  return /\d.*\d/.test(text) && text.length >= 3 && text.length <= 34 && !isAmount
    ? { text, confidence, weight: (0.6 + 0.4 * confidence) * (text.length < 5 ? 0.7 : 1) }
    : undefined;
}

function labelsIn(passage: Passage): (Span & { weight: number; tag: string | undefined })[] {
  const { plain } = passage;
  const subjects = findSubjects(plain);
  const named = findNumberWords(plain)
    .filter(({ start }) => !/^n\d/.test(plain.slice(start, start + 2)))
    .map((word) => {
      const line = lineAt(passage, word.start);
      const before = subjects.find(
        ({ end }) => end <= word.start && word.start - end <= 3 && end > line.start,
      );
      const after = subjects.find(
        ({ start }) =>
          start >= word.end && /^\W{0,3}(?:[a-z]{1,5}\W){0,2}$/.test(plain.slice(word.end, start)),
      );
      const subject = before ?? after;
      const lead = plain.slice(line.start, word.start);
      const bare =
        findKindNames(lead).length > 0
          ? WEIGHTS.licenceField
          : wordCount(lead) === 0
            ? WEIGHTS.number
            : wordCount(lead) <= 3 && findSubjects(lead)[0]?.tag !== 'foreignNumber'
              ? WEIGHTS.unlabelled
              : 0;
      return {
        start: before?.start ?? word.start,
        end: before || !after ? word.end : after.end,
        weight: subject ? WEIGHTS[subject.tag] : bare,
        tag: subject?.tag,
      };
    });
  return [
    ...named,
    ...findCompounds(plain).map((compound) => ({ ...compound, weight: WEIGHTS[compound.tag] })),
    ...subjects
      .filter(
        ({ end }) => /^\.? ?:|^ \S*\d/.test(plain.slice(end, end + 12)) || end === plain.length,
      )
      .map((subject) => ({ ...subject, weight: WEIGHTS[subject.tag] * 0.55 })),
  ];
}

function unlabelled(line: Line, around: Surroundings): Guess[] {
  const tokens = tokensIn(line.passage, line).filter(({ plain }) => /[a-zа-я\d]/.test(plain));
  if (CARD_NUMBER.test(plainOf(line)))
    return [
      {
        text: plainOf(line).replace(/^\W+|\W+$/g, ''),
        weight: WEIGHTS.number + leastConfidence(tokens),
      },
    ];
  if (around.dates.some((date) => date.label && date.monthOnly && date.tokens[0] === tokens[0]))
    return [];
  const isField = LICENCE_FIELD.test(tokens[0]?.plain ?? '');
  const guess = identifierIn(tokens.slice(isField ? 1 : 0), around);
  const digits = guess?.text.replace(/\D/g, '').length ?? 0;
  if (!guess || digits < 5 || PHONE_NUMBER.test(guess.text) || isZoneLine(line)) return [];
  if (isField) return [{ ...guess, weight: guess.weight * WEIGHTS.licenceField }];
  if (
    guess.text.length < plainOf(line).length * 0.7 ||
    guess.text.length < 6 ||
    /(?:^| )\D{3,} /.test(guess.text)
  )
    return [];
  const tallest = Math.max(...around.lines.map(({ letterHeight }) => letterHeight));
  return [{ ...guess, weight: guess.weight * (WEIGHTS.unlabelled + line.letterHeight / tallest) }];
}

export function findNumbers(passages: Passage[], around: Surroundings): Guess[] {
  const labelled = passages
    .flatMap((passage) => labelsIn(passage).map((label) => ({ ...label, passage })))
    .filter(({ weight }) => weight > 0)
    .slice(0, MOST_LABELS)
    .flatMap(({ passage, weight, ...label }) => {
      const [rest = [], ...elsewhere] = valuesOf(passage, label, around.lines);
      // Only a label, perhaps repeated in other languages, has its value on another line.
      const isLabel =
        rest.length === 0 || /^[/(]/.test(passage.plain.slice(label.end).replace(/^[ .]+/, ''));
      const guess = [
        rest.length > 0 ? rest : tokensIn(passage, { start: label.end + 1, end: label.end + 40 }),
        ...(isLabel ||
        (rest.length < 5 && wordCount(passage.plain) < 8 && !/\d\d/.test(passage.plain))
          ? elsewhere
          : []),
      ].flatMap((tokens) => identifierIn(tokens, around) ?? [])[0];
      const isOfIdentity = label.tag === 'identityNumber';
      const kinds = kindsSpokenOf(passage.plain.slice(label.start, label.end));
      return guess ? { ...guess, weight: guess.weight * weight, isOfIdentity, kinds } : [];
    });
  return [
    ...labelled,
    ...(around.lines.length > MOST_LINES_ON_A_CARD
      ? []
      : around.lines.flatMap((line) => unlabelled(line, around))),
  ];
}
