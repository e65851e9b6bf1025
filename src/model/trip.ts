import {
  addDays,
  addPeriod,
  daysBetween,
  subtractPeriod,
  type CalendarDate,
  type Period,
} from './calendar';
import { isInUse, type Document } from './document';
import { LIMITS } from './limits';
import { expiringBy, type Expiring } from './yearAhead';

export interface Trip {
  leave: CalendarDate;
  back: CalendarDate;
  /** For how many months after the return a travel document must still be valid. */
  months: number;
  /** The categories that hold travel documents. */
  categoryIds: string[];
}

export interface TripCheck {
  trip: Trip;
  validUntil: CalendarDate;
  /** Travel documents that end before `validUntil`, or have ended. */
  short: Expiring[];
  /** How many travel documents last long enough. */
  fine: number;
  /** How many travel documents have no expiry to check. */
  undated: number;
  /** Other documents that are valid today, but not on the day of the return. */
  lapsing: Expiring[];
}

const TIME_TO_RENEW: Period = { count: 3, unit: 'month' };

export function checkTrip(
  trip: Trip,
  documents: readonly Document[],
  today: CalendarDate,
): TripCheck {
  // Counted from the return, which also satisfies a country that counts from the arrival.
  const validUntil = addPeriod(trip.back, { count: trip.months, unit: 'month' });
  const forTravel = ({ categoryId }: Document): boolean => trip.categoryIds.includes(categoryId);
  const travel = documents.filter((document) => forTravel(document) && isInUse(document));
  const ending = expiringBy(addDays(validUntil, -1), documents, today).filter(
    ({ document }) => !document.renewsItself,
  );
  const short = ending.filter(({ document }) => forTravel(document));
  const undated = travel.filter((document) => !document.expiryDate).length;
  return {
    trip,
    validUntil,
    short,
    undated,
    fine: travel.length - short.length - undated,
    lapsing: ending.filter(
      ({ document, expiry }) => !forTravel(document) && expiry >= today && expiry < trip.back,
    ),
  };
}

/** The day on which to start renewing what falls short. */
export function renewalDay(trip: Trip): CalendarDate {
  return subtractPeriod(trip.leave, TIME_TO_RENEW);
}

/** The lead time, in days, that reminds on that day. Nothing where the document can't take it. */
export function offsetFor(
  { expiryDate, reminderOffsets }: Document,
  day: CalendarDate,
): number | undefined {
  if (!expiryDate || expiryDate < day) return undefined;
  const offset = daysBetween(day, expiryDate);
  const hasRoom = reminderOffsets.includes(offset) || reminderOffsets.length < LIMITS.leadTimes;
  return hasRoom && offset <= LIMITS.leadDays ? offset : undefined;
}
