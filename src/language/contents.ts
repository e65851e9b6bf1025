import type { Skipped } from '@/formats/lists';
import { totalBytes, type Collection } from '@/model/collection';
import { everyPage } from '@/model/document';
import { formatFileSize } from './numbers';
import { t } from './translator';
import { joinFacts } from './words';

/** "5 documents · 7 pages · 12 MB" */
export function describeContents({ documents }: Pick<Collection, 'documents'>): string {
  const pages = documents.flatMap(everyPage);
  return joinFacts(
    t('common.documents', { count: documents.length }),
    t('common.pages', { count: pages.length }),
    formatFileSize(totalBytes(pages)),
  );
}

/** "papers.csv, row 12" */
export function placeOfSkipped({ name, row }: Skipped): string {
  return row === undefined ? name : t('lists.place', { name, row });
}
