import { useMemo } from 'react';
import { otherCategory, type Category } from '@/model/category';
import { useSnapshot } from './vaultContext';

/** Each category with the number of documents that Home lists under it. */
export function useCategoryCounts(): { category: Category; count: number }[] {
  const categories = useSnapshot((snapshot) => snapshot.categories);
  const documents = useSnapshot((snapshot) => snapshot.documents);
  return useMemo(() => {
    const tallies = new Map(categories.map((category) => [category.id, { category, count: 0 }]));
    const other = tallies.get(otherCategory(categories).id);
    for (const { categoryId, archivedAt } of documents) {
      const tally = tallies.get(categoryId) ?? other;
      if (tally && !archivedAt) tally.count += 1;
    }
    return [...tallies.values()];
  }, [categories, documents]);
}
