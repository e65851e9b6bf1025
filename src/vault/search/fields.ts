import type { CalendarDate } from '@/model/calendar';
import { categoryWithId, type Category } from '@/model/category';
import type { Document, EarlierVersion } from '@/model/document';
import { currentTerm } from '@/model/expiry';
import { fold, searchWords } from '@/model/fold';
import { mapInSlices } from '@/model/slices';
import { perVault } from '../perVault';
import type { OpenVault } from '../types';
import { getTrigramIndex } from './trigramIndex';

/** A document beside the folded text of all its fields. */
export interface Entry {
  document: Document;
  text: string;
  /** The slot of the trigram index that holds `text`. */
  fieldSlot: number;
  pageSlots: number[];
}

interface Index {
  months: string[];
  categoryNames: Map<Category, string>;
  categories?: readonly Category[];
  known: WeakMap<Document, Entry>;
  documents?: readonly Document[];
  entries: Entry[];
  last?: { words: string[]; found: Entry[] };
}

const indexOf = perVault((vault): Index => ({
  months: vault.words.months(),
  categoryNames: new Map(),
  known: new WeakMap(),
  entries: [],
}));

/** The documents that hold every word of the query in some field, newest first. */
export function searchFields(vault: OpenVault, query: string): readonly Document[] {
  const words = searchWords(query);
  if (words.length === 0) return vault.snapshot.getState().documents;

  let found = everyEntry(vault);
  let unchecked = words;
  const index = indexOf(vault);
  const { last } = index;
  if (last && narrows(words, last.words)) {
    found = last.found;
    unchecked = words.filter((word) => !last.words.includes(word));
  }
  for (const word of unchecked) {
    const mayContain = getTrigramIndex(vault).createFilter(word);
    found = found.filter((entry) => mayContain(entry.fieldSlot) && entry.text.includes(word));
  }
  index.last = { words, found };
  return found.map((entry) => entry.document);
}

/** One more letter can only narrow the last result. */
export function narrows(words: string[], lastWords: string[]): boolean {
  return lastWords.every((word, place) => words[place]?.includes(word));
}

/** Folds every document ahead of the first keystroke. */
export async function prepareSearch(vault: OpenVault): Promise<void> {
  const { documents } = vault.snapshot.getState();
  if (currentIndex(vault).documents === documents) return;
  await mapInSlices(documents, (document) => getEntry(vault, document));
}

export function everyEntry(vault: OpenVault): Entry[] {
  const index = currentIndex(vault);
  const { documents } = vault.snapshot.getState();
  if (index.documents !== documents) {
    index.entries = documents.map((document) => getEntry(vault, document, index));
    index.documents = documents;
    index.last = undefined;
  }
  return index.entries;
}

/** A category's name is part of its documents' text, so a renaming makes theirs stale. */
function currentIndex(vault: OpenVault): Index {
  const index = indexOf(vault);
  const { categories, documents } = vault.snapshot.getState();
  if (index.categories === categories) return index;
  const unchanged = new Set(
    index.categories?.filter((each) => categories.includes(each)).map((each) => each.id),
  );
  for (const document of documents) {
    if (!unchanged.has(document.categoryId)) index.known.delete(document);
  }
  index.categories = categories;
  index.categoryNames = new Map(categories.map((each) => [each, vault.words.category(each)]));
  index.documents = undefined;
  return index;
}

export function getEntry(vault: OpenVault, document: Document, index = currentIndex(vault)): Entry {
  let entry = index.known.get(document);
  if (!entry) {
    entry = createEntry(vault, index, document);
    index.known.set(document, entry);
  }
  return entry;
}

function createEntry(vault: OpenVault, index: Index, document: Document): Entry {
  const text = fold(fieldsOf(vault, index, document).filter(Boolean).join('\n'));
  const trigrams = getTrigramIndex(vault);
  const pageSlots = document.pages.map(({ filePath }) => trigrams.getSlot(filePath));
  // Sharing the first page's slot halves the size of the index.
  const fieldSlot = pageSlots[0] ?? trigrams.getSlot(document.id);
  trigrams.addText(fieldSlot, text);
  return { document, text, fieldSlot, pageSlots };
}

type Field = string | undefined;

function fieldsOf(vault: OpenVault, { months, categoryNames }: Index, document: Document): Field[] {
  const { words, snapshot, today } = vault;
  const dateInWords = (date?: CalendarDate): Field => {
    if (!date) return undefined;
    const [year, month, day] = date.split('-');
    return `${date} ${day}.${month}.${year} ${month}/${day}/${year} ${months[Number(month) - 1]}`;
  };
  const ofVersion = (version: Document | EarlierVersion): Field[] => [
    alsoUnspaced(version.number),
    version.issuer,
    dateInWords(version.expiryDate),
    dateInWords(version.startDate),
  ];
  const term = currentTerm(document, today.getState());
  return [
    document.title,
    categoryNames.get(categoryWithId(snapshot.getState().categories, document.categoryId)),
    document.belongsTo,
    ...ofVersion(document),
    document.notes,
    ...(document.details ?? []).flatMap(({ label, value }) => [label, alsoUnspaced(value)]),
    document.term && words.period(document.term),
    document.noticePeriod && words.period(document.noticePeriod),
    dateInWords(term?.actBy),
    dateInWords(term?.expected ? term.expiry : undefined),
    ...(document.versions ?? []).flatMap(ofVersion),
    ...spacedNumbersIn(`${document.title}\n${document.notes ?? ''}`),
  ];
}

function alsoUnspaced(text: Field): Field {
  return text && /\s/.test(text) && /\d/.test(text) ? `${text} ${unspaced(text)}` : text;
}

function spacedNumbersIn(text: string): string[] {
  return (text.match(/\d[\d ]*\d/g) ?? []).filter((run) => run.includes(' ')).map(unspaced);
}

function unspaced(text: string): string {
  return text.replace(/\s/g, '');
}
