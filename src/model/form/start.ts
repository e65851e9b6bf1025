import type { CalendarDate } from '../calendar';
import { categoryNamed, type Category } from '../category';
import type { Document } from '../document';
import { pagesKey, standingReading, type Draft } from '../draft';
import { nextTerm } from '../renewal';
import { titleFromFileName } from '../titleFromFileName';
import type { TypedDate } from './typedDate';
import { typedPeriod } from './typedPeriod';
import { EMPTY_FORM, filled, type FormValues } from './values';

/** Its values are only those that the owner set. */
export type FormDraft = Draft<Partial<FormValues>>;

/** How a form begins. */
export interface FormStart {
  purpose: 'add' | 'edit' | 'renew';
  blank: FormDraft;
  /** What the document holds. */
  known: Partial<FormValues>;
  /** What is likely, until a page says otherwise. */
  guessed: Partial<FormValues>;
}

export function startAdding(draftId = 'add'): FormStart {
  return { purpose: 'add', blank: { id: draftId, values: {}, pages: [] }, known: {}, guessed: {} };
}

export function startEditing(document: Document): FormStart {
  const { id, pages } = document;
  const inheritedPageIds = pages.map((page) => page.id);
  return {
    purpose: 'edit',
    blank: { id: `edit/${id}`, documentId: id, values: {}, pages, inheritedPageIds },
    known: valuesOf(document),
    guessed: {},
  };
}

export function startRenewing(
  document: Document,
  category: Category,
  today: CalendarDate,
): FormStart {
  const past = { number: undefined, startDate: undefined, expiryDate: undefined };
  return {
    purpose: 'renew',
    blank: { id: `renew/${document.id}`, documentId: document.id, values: {}, pages: [] },
    known: filled({ ...valuesOf(document), ...past }),
    guessed: filled({
      // A policy keeps its number, and a new passport never does.
      number: category.name === 'Identity' ? undefined : document.number,
      expiryDate: given(nextTerm(document, today)?.expiry),
    }),
  };
}

function valuesOf(document: Document): Partial<FormValues> {
  const { title, categoryId, belongsTo, number, issuer, notes, details, renewsItself } = document;
  const { expiryDate, startDate, term, noticePeriod, reminderOffsets, reminderMonths } = document;
  return filled({
    ...{ title, categoryId, belongsTo, number, issuer, notes, details, renewsItself },
    expiryDate: given(expiryDate),
    startDate: given(startDate),
    term: term && typedPeriod(term),
    noticePeriod: noticePeriod && typedPeriod(noticePeriod),
    // Without an expiry the owner never saw them, so a first expiry gets the defaults of its day.
    leadTimes: expiryDate ? { reminderOffsets, reminderMonths } : undefined,
  });
}

/** Whether leaving the form would lose anything. */
export function hasChanges({ blank, known, guessed }: FormStart, draft: FormDraft): boolean {
  const untouched = { ...EMPTY_FORM, ...guessed, ...known };
  return (
    pagesKey(draft.pages) !== pagesKey(blank.pages) ||
    JSON.stringify({ ...untouched, ...draft.values }) !== JSON.stringify(untouched)
  );
}

/**
 * What the form shows. The owner's own entries lie on top, then what the document holds, then what
 * was read, then guesses. So reading can fill a field but never replace one.
 */
export function shownValues(
  { known, guessed }: FormStart,
  draft: FormDraft,
  categories: readonly Category[],
): FormValues {
  const settled = { ...known, ...draft.values };
  const { expiry, category, title, belongsTo, number, issuer } =
    standingReading(draft)?.suggestions ?? {};
  const read = filled({
    title: title ?? titleFromFileName(firstFileName(draft)),
    categoryId: category && categoryNamed(categories, category)?.id,
    belongsTo,
    number,
    issuer,
    ...(!settled.expiryDate && {
      expiryDate: given(expiry?.date),
      startDate: given(expiry?.startDate),
      term: expiry?.term && typedPeriod(expiry.term),
    }),
  });
  const values = { ...EMPTY_FORM, ...guessed, ...read, ...settled };
  // The category may have been deleted while the draft waited.
  const inCategory = categories.some(({ id }) => id === values.categoryId);
  return inCategory ? values : { ...values, categoryId: '' };
}

export function firstFileName({ pages, fileNames }: Pick<Draft, 'pages' | 'fileNames'>): string {
  return fileNames?.[pages[0]?.id ?? ''] ?? '';
}

function given(date: CalendarDate | undefined): TypedDate | undefined {
  return date ? { date } : undefined;
}
