import { states } from 'mrz';
import { inEveryLanguage, listOf, plainText } from '@/model/languages';
import { US_STATES } from '@/model/languages/regions';
import { type Guess, labelFinder, leastConfidence, valuesOf } from './fieldValues';
import { findKindNames } from './kinds';
import { type Line, lineAt, type Passage, plainOf, textOf, type Token, tokensIn } from './lines';
import { type Found, languageFinder, phraseFinder } from './phrases';
import { wordCount } from './sentences';

/** Who a sheet says that it belongs to, and who gave it out. */
export interface Parties {
  holders: Guess[];
  issuers: Guess[];
  /** Countries and states named in its headings. */
  territories: Guess[];
}

const MOST_LABELS = 60;
const NAME_WORD = /^[A-ZÀ-ÞĀ-žА-ЯЁ][A-Za-zÀ-žА-яЁё'’.-]*,?$/;
const PARTICLE = /^(?:[a-zà-ÿ]{1,3}|&)$/;

const findLabels = labelFinder('surname', 'givenNames', 'holder', 'issuer', 'otherField', 'number');
const findNumberSubjects = labelFinder('ownNumber', 'foreignNumber');
const findOrganisationWords = languageFinder(
  ['organisation'],
  ({ organisations }) => organisations,
);
const findDateLabels = languageFinder(
  ['expiry', 'issue', 'birth', 'start', 'validity'] as const,
  ({ dateCues }, cue) => dateCues[cue],
);
const HONORIFICS = new Set(inEveryLanguage(({ honorifics }) => honorifics));

/** The country that a machine-readable zone's code stands for, by its everyday name. */
export function countryOf(code: string): string | undefined {
  return (states as Record<string, string>)[code]?.replace(
    / \(.*|,.*| of Great Britain.*| - .*/,
    '',
  );
}

const findTerritories = phraseFinder(() =>
  [...listOf(US_STATES), ...Object.keys(states).flatMap((code) => countryOf(code) ?? [])].map(
    (name) => [name, name],
  ),
);

/** "ANNA-MARIA O'NEIL" as "Anna-Maria O'Neil". A name in mixed case is left as it is. */
export function asName(text: string): string {
  return text.replace(/[A-Za-zÀ-žА-яЁё]+/g, (word) =>
    word === word.toUpperCase() ? word[0] + word.slice(1).toLowerCase() : word,
  );
}

/** The capitalised words that a value starts with. */
function properName(value: Token[]): Token[] {
  const tokens = value.slice(
    Math.max(
      0,
      value.findIndex(({ plain }) => !HONORIFICS.has(plain.replace(/\.$/, ''))),
    ),
  );
  const name: Token[] = [];
  for (const token of tokens.slice(0, 7)) {
    if (
      !NAME_WORD.test(token.text.replace(/[«»]/g, '')) &&
      !(name.length > 0 && PARTICLE.test(token.text))
    )
      break;
    name.push(token);
    if (name.length > 1 && /,$|[a-z]{4}\.$/.test(token.text)) break;
  }
  while (name.length > 0 && PARTICLE.test(name.at(-1)!.text)) name.pop();
  return leastConfidence(name) > 0.5 && textOf(name).length > 2 ? name : [];
}

const tidy = (tokens: Token[]): string => textOf(tokens).replace(/,$|(?<=[a-z]{4})\.$/, '');

function personIn(value: Token[]): string | undefined {
  const text = tidy(properName(value));
  const plain = plainText(text);
  if (findLabels(value.map((token) => token.plain).join(' '))[0]?.start === 0) return undefined;
  const isSomethingElse = [findLabels, findOrganisationWords, findKindNames, findDateLabels].some(
    (find) => find(plain).some(({ start, end }) => end - start > 2),
  );
  return text && !isSomethingElse ? asName(text) : undefined;
}

function issuerIn(value: Token[]): string | undefined {
  const text = tidy(properName(value));
  const isLabel = [findLabels, findNumberSubjects].some(
    (find) => find(plainText(text))[0]?.start === 0,
  );
  return isLabel ? undefined : text || undefined;
}

/** Tells "Tenant: …" and "… certifies that …" from "the Tenant shall …". */
function isLabel(passage: Passage, { tag, start, end }: Found<string>): boolean {
  const line = lineAt(passage, start);
  const [lead, rest] = [passage.plain.slice(line.start, start), passage.plain.slice(end, line.end)];
  const standsAlone =
    (wordCount(lead) === 0 || lead.includes('/')) && wordCount(rest) <= (tag === 'issuer' ? 0 : 5);
  return (
    standsAlone || /^(?:\(s\))? ?:/.test(rest) || passage.plain.slice(start, end).includes(' ')
  );
}

/** Driving licences put the surname in field 1, and the given names in field 2. */
function numberedName(lines: Line[]): string | undefined {
  const [surname, given] = [/^1\.?$/, /^2\.?$/].map(
    (field) =>
      lines
        .filter((line) => field.test(plainOf(line).split(' ')[0]!))
        .flatMap((line) => personIn(tokensIn(line.passage, line).slice(1)) ?? [])[0],
  );
  return surname && given && lines.some((line) => /(?:^| )4[abd]/.test(plainOf(line)))
    ? `${given} ${surname}`
    : undefined;
}

function organisationsIn(line: Line, rank: number): Guess[] {
  const word = findOrganisationWords(plainOf(line))[0];
  if (!word) return [];
  const tokens = tokensIn(line.passage, line);
  const at = tokens.findIndex(({ end }) => end > line.start + word.start);
  const from =
    tokens.slice(0, at).findLastIndex(({ text }) => !NAME_WORD.test(text) && text !== '&') + 1;
  const name = properName(tokens.slice(from));
  const plain = plainText(textOf(name));
  const isHeading = findKindNames(plainOf(line)).some(
    ({ start, end }) => end - start > word.end - word.start || start !== word.start,
  );
  if (!name.includes(tokens[at]!) || name.length < 2 || (isHeading && tokens.length < 8)) return [];
  return [
    {
      text: tidy(name),
      weight: 2 + 2 / (1 + rank / 4) + Math.min(findOrganisationWords(plain).length - 1, 1) * 0.5,
    },
  ];
}

export function findParties(passages: Passage[], lines: Line[]): Parties {
  const labels = passages
    .flatMap((passage) => findLabels(passage.plain).map((label) => ({ ...label, passage })))
    .filter(
      (label) =>
        label.tag !== 'otherField' && label.tag !== 'number' && isLabel(label.passage, label),
    )
    .slice(0, MOST_LABELS);
  const valuesFor = (tag: string, read: (value: Token[]) => string | undefined): string[] =>
    labels
      .filter((label) => label.tag === tag)
      .flatMap((label) =>
        valuesOf(label.passage, label, lines)
          .flatMap((value) => read(value) ?? [])
          .slice(0, 1),
      );

  const [surname] = valuesFor('surname', personIn);
  const givenNames = valuesFor('givenNames', personIn).filter((name) => name !== surname);
  const inParts = surname && givenNames[0] ? `${givenNames[0]} ${surname}` : numberedName(lines);
  const whole = [...valuesFor('holder', personIn), ...givenNames, surname ?? ''].filter((name) =>
    name.includes(' '),
  );
  return {
    holders: [
      ...(inParts ? [{ text: inParts, weight: 4 }] : []),
      ...whole.map((text) => ({ text, weight: 3 })),
    ],
    issuers: [
      ...valuesFor('issuer', issuerIn).map((text) => ({ text, weight: 5 })),
      ...lines.flatMap(organisationsIn),
    ],
    territories: lines
      .filter((line) => wordCount(plainOf(line)) <= 6)
      .flatMap((line, rank) =>
        findTerritories(plainOf(line)).map(({ tag }) => ({ text: tag, weight: 3 - rank * 0.2 })),
      ),
  };
}
