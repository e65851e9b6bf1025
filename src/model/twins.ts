import { everyPage, type Document } from './document';
import type { Page } from './page';

/** For each of these files that a document holds already, that document, by the file's `sha256`. */
export function findTwins(
  pages: readonly Page[],
  documents: readonly Document[],
): Map<string, Document> {
  const sought = new Set(pages.map((page) => page.sha256));
  const twins = new Map<string, Document>();
  for (const document of sought.size > 0 ? documents : []) {
    for (const { sha256 } of everyPage(document)) {
      if (sought.has(sha256)) twins.set(sha256, document);
    }
  }
  return twins;
}
