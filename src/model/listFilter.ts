import { categoryKey, type Category } from './category';
import type { Document } from './document';

/** Parts of the vault that Home can list by themselves. */
export const SUBSETS = {
  needsScan: (document) => document.pages.length === 0 && !document.archivedAt,
  checkDate: (document) => !!document.dateUnchecked && !document.archivedAt,
  archived: (document) => !!document.archivedAt,
} satisfies Record<string, (document: Document) => boolean>;

export type Subset = keyof typeof SUBSETS;

export interface ListFilter {
  category?: Category;
  belongsTo?: string;
  subset?: Subset;
  /** A search finds archived documents too. */
  searching: boolean;
}

export function filterDocuments(
  documents: readonly Document[],
  categories: readonly Category[],
  { category, belongsTo, subset, searching }: ListFilter,
): readonly Document[] {
  let listed = documents;
  if (subset) listed = listed.filter(SUBSETS[subset]);
  else if (!searching) listed = listed.filter((document) => !document.archivedAt);
  if (category) {
    const known = new Set(categories.map(({ id }) => id));
    listed = listed.filter(
      ({ categoryId }) =>
        categoryId === category.id || (category.isSystem && !known.has(categoryId)),
    );
  }
  if (belongsTo) {
    const spellings = new Set<string | undefined>(
      ownerSpellings(listed).filter((name) => categoryKey(name) === categoryKey(belongsTo)),
    );
    listed = listed.filter((document) => spellings.has(document.belongsTo));
  }
  return listed;
}

/** Whom the documents belong to, in order. "Car" and "car" count as one. */
export function ownersOf(documents: readonly Document[]): string[] {
  const byKey = new Map(ownerSpellings(documents).map((name) => [categoryKey(name), name]));
  return [...byKey.values()].sort((one, other) => one.localeCompare(other));
}

function ownerSpellings(documents: readonly Document[]): string[] {
  return [...new Set(documents.map(({ belongsTo }) => belongsTo))].filter(
    (name) => name !== undefined,
  );
}
