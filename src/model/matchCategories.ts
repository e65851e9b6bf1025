import { categoryKey, type Category } from './category';

export interface MatchedCategories {
  /** Those that were present, then the new ones. Other is always among them. */
  categories: Category[];
  /** Where an incoming category's documents belong. An id that is unknown leads to Other. */
  idFor(incomingId: string): string;
}

const OTHER = 'Other';

/** Matches by name. A new category keeps its id unless that is taken. */
export function matchCategories(
  present: readonly Category[],
  incoming: readonly Category[],
  newId: () => string,
): MatchedCategories {
  const byName = new Map(present.map((category) => [categoryKey(category.name), category]));
  const takenIds = new Set(present.map(({ id }) => id));

  function match({ id, name, leadTimes }: Omit<Category, 'isSystem'>): string {
    const key = categoryKey(name);
    const isSystem = key === categoryKey(OTHER);
    const category = byName.get(key) ?? {
      id: takenIds.has(id) ? newId() : id,
      name: isSystem ? OTHER : name,
      isSystem,
    };
    byName.set(key, leadTimes && !category.leadTimes ? { ...category, leadTimes } : category);
    return category.id;
  }

  const ids = new Map(incoming.map((category) => [category.id, match(category)]));
  const otherId = match({ id: newId(), name: OTHER });
  return { categories: [...byName.values()], idFor: (id) => ids.get(id) ?? otherId };
}
