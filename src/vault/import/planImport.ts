import { categoryKey, isDefaultCategory, type Category } from '@/model/category';
import type { Collection } from '@/model/collection';
import type { Document } from '@/model/document';
import { matchCategories } from '@/model/matchCategories';
import { contentOf, mergeDocuments } from '@/model/merge';
import { mapInSlices } from '@/model/slices';
import { defaultLeadTimes } from '../defaultLeadTimes';
import type { Change, Snapshot } from '../snapshot';

export type ImportMode = 'merge' | 'replace';

/** Counts of documents. One that comes back from Recently deleted counts as added. */
export interface ImportSummary {
  added: number;
  updated: number;
  unchanged: number;
  removed: number;
}

export interface ImportPlan {
  change: Change & { documents: Document[] };
  summary: ImportSummary;
}

/** The documents that Replace all would take away, beside those in Recently deleted. */
export function idsRemovedBy(collection: Collection, snapshot: Snapshot): string[] {
  const arriving = new Set(collection.documents.map(({ id }) => id));
  const present = [...snapshot.documents.map(({ id }) => id), ...snapshot.damagedIds];
  return present.filter((id) => !arriving.has(id));
}

export async function planImport(
  snapshot: Snapshot,
  collection: Collection,
  mode: ImportMode,
  newId: () => string,
): Promise<ImportPlan> {
  const replacing = mode === 'replace';
  // A few chosen documents bring only their own categories, so the default ones stay.
  const staying = snapshot.categories.filter(
    ({ name }) => !replacing || (collection.partial && isDefaultCategory(name)),
  );
  const { categories, idFor } = matchCategories(staying, collection.categories, newId);
  const keys = new Map(categories.map(({ id, name }) => [id, categoryKey(name)]));
  const keyOf = (id: string): string => keys.get(id) ?? '';

  const removedIds = replacing ? idsRemovedBy(collection, snapshot) : [];
  const summary = { added: 0, updated: 0, unchanged: 0, removed: removedIds.length };
  const documents: Document[] = [];

  const oldKeys = new Map(snapshot.categories.map(({ id, name }) => [id, categoryKey(name)]));
  const isSame = (before: Document, after: Document): boolean =>
    contentOf({ ...before, categoryId: oldKeys.get(before.categoryId) }) ===
    contentOf({ ...after, categoryId: keys.get(after.categoryId) });

  function plan(document: Document): void {
    const ours = snapshot.byId.get(document.id);
    let result = { ...document, categoryId: idFor(document.categoryId) };
    let same = ours && isSame(ours, result);
    if (ours && !same && !replacing) {
      result = mergeDocuments(ours, result, keyOf);
      same = isSame(ours, result);
    }
    if (same) summary.unchanged += 1;
    else summary[ours && !ours.deletedAt ? 'updated' : 'added'] += 1;
    // Replace all writes even what looks the same, so that it mends a damaged file.
    if (replacing || !same) documents.push(result);
  }

  await mapInSlices(collection.documents, plan);

  const change = { documents, categories: categoryChanges(snapshot.categories, categories) };
  if (!replacing) return { change, summary };
  const erase = [...removedIds, ...snapshot.deleted.map(({ id }) => id)];
  const values = collection.defaultLeadTimes && defaultLeadTimes.entry(collection.defaultLeadTimes);
  return { change: { ...change, erase, values }, summary };
}

function categoryChanges(before: readonly Category[], after: Category[]): Change['categories'] {
  const changes = new Map<string, Category | null>(before.map(({ id }) => [id, null]));
  const untouched = new Set(before);
  for (const category of after) {
    if (untouched.has(category)) changes.delete(category.id);
    else changes.set(category.id, category);
  }
  return changes.size > 0 ? Object.fromEntries(changes) : undefined;
}
