import { asEarlierVersion, everyPage, type Document, type EarlierVersion } from './document';
import type { Page } from './page';

/** Ids differ from vault to vault, so categories are compared by what this gives for an id. */
export type CategoryKeyOf = (categoryId: string) => string;

/** The same document with `change` applied to its own pages and to its earlier versions'. */
export function mapPages(document: Document, change: (page: Page) => Page): Document {
  const { pages, versions } = document;
  return {
    ...document,
    pages: pages.map(change),
    versions: versions?.map((version) => ({ ...version, pages: version.pages.map(change) })),
  };
}

/** Equal for documents that hold the same, wherever their files are. */
export function contentOf(document: Partial<Document>): string {
  return JSON.stringify(document, (name, value: unknown) => {
    if (name === 'filePath' || value === false) return undefined;
    if (Array.isArray(value)) return value.length > 0 ? value : undefined;
    if (typeof value !== 'object' || value === null) return value;
    return Object.fromEntries(Object.entries(value).sort(([a], [b]) => compare(a, b)));
  });
}

/**
 * Two sides of one document as one. The newer side wins with its own pages, and pages that only
 * the older has become an earlier version. Swapping the sides gives the same content, and so does
 * merging either side in again. Where they are equal, `ours` keeps its files.
 */
export function mergeDocuments(ours: Document, theirs: Document, keyOf: CategoryKeyOf): Document {
  const [newer, older] = rank(ours, theirs, keyOf) >= 0 ? [ours, theirs] : [theirs, ours];
  // Pins, snoozes and remembered passwords don't change `updatedAt`, so both sides' count.
  const merged: Document = {
    ...newer,
    versions: keptVersions(newer, older),
    pinned: newer.pinned || older.pinned,
    snoozedUntil:
      newer.expiryDate === older.expiryDate
        ? greater(newer.snoozedUntil, older.snoozedUntil)
        : newer.snoozedUntil,
    deletedAt: undefined,
  };
  const [known, offered] = [passwordsIn(newer), passwordsIn(older)];
  return mapPages(merged, (page) =>
    known.has(page.sha256) ? page : { ...page, password: offered.get(page.sha256) },
  );
}

/** By the file's hash. */
function passwordsIn(document: Document): Map<string, string | undefined> {
  const locked = everyPage(document).filter((page) => page.password);
  return new Map(locked.map((page) => [page.sha256, page.password]));
}

/** Positive where `one` wins. Earlier versions and passwords count last: a merge adds to them. */
function rank(one: Document, other: Document, keyOf: CategoryKeyOf): number {
  const edited = (document: Document): Document => ({
    ...mapPages(document, (page) => ({ ...page, password: undefined })),
    categoryId: keyOf(document.categoryId),
    pinned: undefined,
    snoozedUntil: undefined,
    deletedAt: undefined,
  });
  const by = (measure: (document: Document) => string | number): number =>
    compare(measure(one), measure(other));
  return (
    by((document) => document.updatedAt) ||
    by((document) => document.pages.length) ||
    by((document) => contentOf(edited({ ...document, versions: undefined }))) ||
    by((document) => document.versions?.length ?? 0) ||
    by((document) => everyPage(document).length) ||
    by((document) => contentOf({ versions: edited(document).versions })) ||
    by((document) => passwordsIn(document).size) ||
    by((document) => JSON.stringify(everyPage(document).map((page) => page.password)))
  );
}

function keptVersions(newer: Document, older: Document): EarlierVersion[] | undefined {
  const versions = [...(newer.versions ?? [])];
  const held = new Set(everyPage(newer).map((page) => page.sha256));
  const isTaken = (id: string): boolean => versions.some((version) => version.id === id);

  function keep(version: EarlierVersion, evenWithoutNewPages: boolean): void {
    const lacking = version.pages.find((page) => !held.has(page.sha256));
    if (evenWithoutNewPages) versions.push(version);
    // Named after a page that only it has, so that both sides arrive at the same id.
    else if (lacking) versions.push({ ...version, id: lacking.sha256.slice(0, 32) });
    for (const page of version.pages) held.add(page.sha256);
  }

  for (const version of older.versions ?? []) keep(version, !isTaken(version.id));
  keep(asEarlierVersion(older, older.id, newer.updatedAt), false);
  if (versions.length === (newer.versions?.length ?? 0)) return newer.versions;
  return versions.sort((a, b) => compare(b.replacedAt, a.replacedAt));
}

function compare<Value extends string | number>(one: Value, other: Value): number {
  return Number(one > other) - Number(one < other);
}

function greater(one: string | undefined, other: string | undefined): string | undefined {
  return (one ?? '') > (other ?? '') ? one : other;
}
