import { badgeText } from '@/language';
import { localDate, type CalendarDate } from '@/model/calendar';
import { categoryWithId } from '@/model/category';
import type { Collection } from '@/model/collection';
import type { Document } from '@/model/document';
import { currentTerm, expiryStatus } from '@/model/expiry';
import { printJson, printTable } from './terminal';

type Listed = Pick<Collection, 'documents' | 'categories'>;

export function printDocuments({ documents, categories }: Listed, json = false): void {
  const today = localDate(new Date());
  const each = <Row>(
    row: (document: Document, category: string, today: CalendarDate) => Row,
  ): Row[] =>
    documents.map((one) => row(one, categoryWithId(categories, one.categoryId).name, today));
  if (json) printJson(each(jsonRow));
  else printTable([['Expires', 'Status', 'Category', 'Pages', 'Title'], ...each(tableRow)]);
}

function tableRow(document: Document, category: string, today: CalendarDate): string[] {
  const expiry = currentTerm(document, today)?.expiry;
  const badge = expiry ? badgeText(expiryStatus(expiry, today), expiry, today) : '';
  const status = document.archivedAt ? 'Archived' : badge;
  return [expiry ?? '', status, category, String(document.pages.length), document.title];
}

function jsonRow(document: Document, category: string, today: CalendarDate): object {
  const term = currentTerm(document, today);
  const row = {
    title: document.title,
    category,
    expiryDate: document.expiryDate,
    number: document.number,
    issuer: document.issuer,
    notes: document.notes,
    pages: document.pages.length,
    belongsTo: document.belongsTo,
    details: document.details ?? [],
    startDate: document.startDate,
    expectedExpiry: term?.expected ? term.expiry : undefined,
    actBy: term?.actBy,
    archived: Boolean(document.archivedAt),
    dateUnchecked: Boolean(document.dateUnchecked),
    earlierVersions: document.versions?.length ?? 0,
    id: document.id,
  };
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [name, value ?? null]));
}
