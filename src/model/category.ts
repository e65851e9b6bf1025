import type { LeadTimes } from './document';
import { LIMITS, shortened } from './limits';

/** Stored under these names and translated for display, so they match across languages. */
export const DEFAULT_CATEGORIES = [
  'Identity',
  'Vehicle',
  'Insurance',
  'Warranty',
  'Contracts',
  'Finance',
  'Work',
  'Other',
] as const;

export type DefaultCategory = (typeof DEFAULT_CATEGORIES)[number];

export interface Category {
  id: string;
  name: string;
  /** True for Other alone, which can be neither renamed nor deleted. */
  isSystem: boolean;
  /** For its new documents, in place of the vault's defaults. */
  leadTimes?: LeadTimes;
}

export function isDefaultCategory(name: string): name is DefaultCategory {
  return (DEFAULT_CATEGORIES as readonly string[]).includes(name);
}

/** Equal for names that differ only in case, outer spaces or Unicode form. */
export function categoryKey(name: string): string {
  // Upper case comes first so that "Straße" meets "STRASSE".
  return name.normalize('NFKC').trim().toUpperCase().toLowerCase();
}

export function categoryNamed(categories: readonly Category[], name: string): Category | undefined {
  const key = categoryKey(name);
  return categories.find((category) => categoryKey(category.name) === key);
}

export function otherCategory(categories: readonly Category[]): Category {
  const other = categories.find((category) => category.isSystem);
  if (!other) throw new Error('The category Other is missing');
  return other;
}

/** A document whose category can't be read shows under Other. */
export function categoryWithId(categories: readonly Category[], id: string): Category {
  return categories.find((category) => category.id === id) ?? otherCategory(categories);
}

interface CategoryMaker {
  /** Without a name, Other. */
  named(name?: string): Category;
  used(): Category[];
}

/** For documents that arrive with only the name of their category. */
export function categoryMaker(present: readonly Category[], newId: () => string): CategoryMaker {
  const used = new Map<string, Category>();
  return {
    named(wished = '') {
      const own = shortened(wished.normalize('NFC'), LIMITS.categoryName) || 'Other';
      const key = categoryKey(own);
      const category = used.get(key) ??
        categoryNamed(present, own) ?? {
          id: newId(),
          name: DEFAULT_CATEGORIES.find((name) => categoryKey(name) === key) ?? own,
          isSystem: false,
        };
      used.set(key, category);
      return category;
    },
    used: () => [...used.values()],
  };
}
