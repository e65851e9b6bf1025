import type { CalendarDate, Instant, Period } from './calendar';
import type { Page } from './page';

/** How long before a date its reminders come. */
export interface LeadTimes {
  /** Days. 0 is on the day, and a week is 7. */
  reminderOffsets: number[];
  /** Calendar months. */
  reminderMonths?: number[];
}

export interface ExtraDetail {
  label: string;
  value: string;
}

/** What the owner fills in. A field left empty is absent. */
export interface DocumentFields extends LeadTimes {
  title: string;
  categoryId: string;
  notes?: string;
  number?: string;
  issuer?: string;
  expiryDate?: CalendarDate;
  belongsTo?: string;
  details?: ExtraDetail[];
  /** The owner must act this long before the expiry. */
  noticePeriod?: Period;
  startDate?: CalendarDate;
  term?: Period;
  /** When it expires, another `term` begins by itself. */
  renewsItself?: boolean;
}

/** A document as it was before a renewal, or the older side of a merge. */
export interface EarlierVersion extends Pick<
  DocumentFields,
  'number' | 'issuer' | 'startDate' | 'expiryDate'
> {
  id: string;
  replacedAt: Instant;
  pages: Page[];
}

export interface Document extends DocumentFields {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
  /** In the owner's order. */
  pages: Page[];
  /** Newest first. */
  versions?: EarlierVersion[];
  pinned?: boolean;
  snoozedUntil?: CalendarDate;
  archivedAt?: Instant;
  /** Set while it waits in Recently deleted. */
  deletedAt?: Instant;
  /** The expiry was read from a page while nobody was looking. */
  dateUnchecked?: boolean;
  /** One of the examples that an empty vault offers. */
  sample?: boolean;
}

export const DAYS_KEPT_AFTER_DELETION = 30;

/** The pages of a document and of its earlier versions. */
export function everyPage(document: Document): Page[] {
  return [...document.pages, ...(document.versions ?? []).flatMap((version) => version.pages)];
}

/** Only a document that is neither archived nor deleted reminds. */
export function isInUse(document: Document): boolean {
  return !document.archivedAt && !document.deletedAt;
}

export function asEarlierVersion(
  { number, issuer, startDate, expiryDate, pages }: Document,
  id: string,
  replacedAt: Instant,
): EarlierVersion {
  return { id, replacedAt, number, issuer, startDate, expiryDate, pages };
}
