import type { Category } from '@/model/category';
import type { Document } from '@/model/document';
import type { Draft } from '@/model/draft';

/** What screens read. It changes only after a transaction has committed. */
export interface Snapshot {
  /** Newest first. Archived documents are here, and deleted ones are not. */
  documents: readonly Document[];
  /** Recently deleted. */
  deleted: readonly Document[];
  /** Both of the above. Snapshots share this map, so select an entry and never the map itself. */
  byId: ReadonlyMap<string, Document>;
  /** Documents whose row can't be read. */
  damagedIds: readonly string[];
  /** In the order of their making, with Other last. */
  categories: readonly Category[];
  drafts: Readonly<Record<string, Draft>>;
  /** Read these through `sealedValue`. */
  values: Readonly<Record<string, unknown>>;
  /** The documents that the latest change wrote. */
  written: readonly Document[];
}

/** All that one transaction does. In the three records, `null` removes an entry. */
export interface Change {
  /** Added or replaced. Their reminders are planned, and files that they drop are deleted. */
  documents?: Document[];
  /** Ids of documents to remove for good, with their files. */
  erase?: string[];
  categories?: Record<string, Category | null>;
  drafts?: Record<string, Draft | null>;
  values?: Record<string, unknown>;
}

type Lists = Pick<Snapshot, 'documents' | 'deleted'>;

function newestFirst(one: Document, other: Document): number {
  if (one.createdAt !== other.createdAt) return one.createdAt > other.createdAt ? -1 : 1;
  return one.id < other.id ? -1 : Number(one.id > other.id);
}

export function listDocuments(byId: ReadonlyMap<string, Document>): Lists {
  const all = [...byId.values()].sort(newestFirst);
  return {
    documents: all.filter((document) => !document.deletedAt),
    deleted: all.filter((document) => document.deletedAt),
  };
}

export function otherLast(categories: Category[]): Category[] {
  return [
    ...categories.filter((category) => !category.isSystem),
    ...categories.filter((category) => category.isSystem),
  ];
}

/** Up to this many documents are moved one by one, so that a save never sorts the whole vault. */
const FEW = 50;

export function applyChange(snapshot: Snapshot, change: Change): Snapshot {
  const { documents: written = [], erase = [] } = change;
  const touched = new Set([...erase, ...written.map((document) => document.id)]);
  const byId = snapshot.byId as Map<string, Document>;
  const replaced = [...touched].flatMap((id) => byId.get(id) ?? []);
  for (const id of erase) byId.delete(id);
  for (const document of written) byId.set(document.id, document);

  const next = { ...snapshot, written };
  if (touched.size > FEW) Object.assign(next, listDocuments(byId));
  else if (touched.size > 0) Object.assign(next, moveDocuments(snapshot, replaced, written));
  if (snapshot.damagedIds.some((id) => touched.has(id))) {
    next.damagedIds = snapshot.damagedIds.filter((id) => !touched.has(id));
  }
  if (change.categories) {
    const before = Object.fromEntries(snapshot.categories.map((each) => [each.id, each]));
    next.categories = otherLast(Object.values(patch(before, change.categories)));
  }
  if (change.drafts) next.drafts = patch(snapshot.drafts, change.drafts);
  if (change.values) next.values = patch(snapshot.values, change.values);
  return next;
}

function moveDocuments(before: Lists, leaving: Document[], arriving: Document[]): Lists {
  const documents = before.documents.slice();
  const deleted = before.deleted.slice();
  for (const document of leaving) {
    const list = document.deletedAt ? deleted : documents;
    list.splice(placeOf(document, list), 1);
  }
  for (const document of arriving) {
    const list = document.deletedAt ? deleted : documents;
    list.splice(placeOf(document, list), 0, document);
  }
  return { documents, deleted };
}

function placeOf(document: Document, list: readonly Document[]): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (newestFirst(list[middle] as Document, document) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function patch<Item>(
  before: Readonly<Record<string, Item>>,
  changes: Record<string, Item | null>,
): Record<string, Item> {
  const entries = Object.entries({ ...before, ...changes });
  return Object.fromEntries(entries.filter((entry): entry is [string, Item] => entry[1] !== null));
}
