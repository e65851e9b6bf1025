import type { CalendarDate } from '@/model/calendar';
import type { DateOrder } from '@/model/dateSpelling';
import type { DocumentKind } from '@/model/languages';
import type { SuggestedDate } from '@/model/suggestions';
import { readingIn } from './dayOrder';
import type { PrintedDate } from './printedDates';
import type { SheetFacts } from './sheetFacts';

/** One reason to take a date for the expiry. */
export interface Claim extends SuggestedDate {
  /** How plainly the document says so. */
  strength: number;
  /** Its characters were read beyond doubt, and mean one date only. */
  isLegible: boolean;
  source: SheetFacts;
}

/** What is known of the document as a whole. */
export interface Context {
  sheets: SheetFacts[];
  kind: DocumentKind | undefined;
  order: DateOrder | undefined;
  today: CalendarDate;
}

export const STRENGTH = {
  zone: 16,
  extended: 12,
  namedPeriod: 10,
  named: 8,
  likely: 6,
  implied: 5,
  workedOut: 4,
  possible: 2,
};

export function passesOf(
  { file, sheet, isOcr }: SheetFacts,
  { sheets }: Pick<Context, 'sheets'>,
): SheetFacts[] {
  return sheets.filter(
    (other) => other.file === file && other.sheet === sheet && other.isOcr === isOcr,
  );
}

export function dayOf(date: PrintedDate, { order }: Context): CalendarDate {
  return readingIn(date, order)[0]!;
}
