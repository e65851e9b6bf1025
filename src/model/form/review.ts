import { otherCategory, type Category } from '../category';
import type { Document } from '../document';
import { isFileDraftId, type Draft } from '../draft';
import { LIMITS } from '../limits';
import { findTwins } from '../twins';
import { firstFileName, shownValues, startAdding, type FormDraft, type FormStart } from './start';
import type { FormValues } from './values';

export const MOST_FILES_IN_REVIEW = 100;

export function fileDrafts(drafts: Readonly<Record<string, Draft>>): FormDraft[] {
  return Object.values(drafts).filter(({ id }) => isFileDraftId(id)) as FormDraft[];
}

/** One among many must be fit to save untouched, so it falls back on its name and on Other. */
export function startReviewing(draft: Draft, categories: readonly Category[]): FormStart {
  const title = firstFileName(draft)
    .replace(/(.)\.\w+$/, '$1')
    .slice(0, LIMITS.title);
  return { ...startAdding(draft.id), guessed: { title, categoryId: otherCategory(categories).id } };
}

export interface ReviewedFile {
  draft: FormDraft;
  values: FormValues;
  /** Its date was read, and the owner has not confirmed it. */
  dateUnchecked?: true;
  /** Where the same file is already. Saving the list leaves such a file out. */
  twin?: Document | 'in-list';
}

export function reviewFiles(
  drafts: FormDraft[],
  categories: readonly Category[],
  documents: readonly Document[],
): ReviewedFile[] {
  const pages = drafts.flatMap((draft) => draft.pages);
  const twins: Map<string, ReviewedFile['twin']> = findTwins(pages, documents);
  return drafts.map((draft) => {
    const found = draft.pages.map(({ sha256 }) => twins.get(sha256));
    for (const { sha256 } of draft.pages) if (!twins.has(sha256)) twins.set(sha256, 'in-list');
    const values = shownValues(startReviewing(draft, categories), draft, categories);
    return {
      draft,
      values,
      dateUnchecked: ('date' in values.expiryDate && !draft.values.expiryDate) || undefined,
      twin: found.every(Boolean) ? found[0] : undefined,
    };
  });
}
