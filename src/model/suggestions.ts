import type { CalendarDate, Period } from './calendar';
import type { DefaultCategory } from './category';
import type { Box } from './geometry';

/** Where something was read. `file` and `sheet` count from 0. */
export interface Place {
  file: number;
  sheet: number;
  box: Box;
}

export interface SuggestedDate {
  date: CalendarDate;
  /** The line that it was read from, with its label. */
  place: Place;
  /** Both are set where the date was worked out and not printed. */
  startDate?: CalendarDate;
  term?: Period;
}

/** What a document's pages say. Whatever is uncertain is absent. */
export interface Suggestions {
  expiry?: SuggestedDate;
  /** Dates for the owner to choose from, where no single one is sure. */
  alternatives: SuggestedDate[];
  number?: string;
  issuer?: string;
  category?: DefaultCategory;
  belongsTo?: string;
  title?: string;
}
