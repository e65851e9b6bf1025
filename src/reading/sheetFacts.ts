import type { CalendarDate } from '@/model/calendar';
import type { SheetText, Word } from '@/model/sheetText';
import type { Pausable } from '@/model/slices';
import type { Place } from '@/model/suggestions';
import { findOrderSigns, type OrderSign } from './dayOrder';
import type { Guess } from './fieldValues';
import { findKindSigns, type KindSign } from './kinds';
import { layOut } from './layout';
import { boxAround } from './lines';
import { findMachineZones, type MachineZone } from './machineZone';
import { findNumbers } from './numbers';
import { findParties, type Parties } from './parties';
import { languageFinder } from './phrases';
import { findPrintedDates, type Surroundings } from './printedDates';
import { findStatedTerms, type StatedTerm } from './statedTerms';

export type SheetAddress = Omit<Place, 'box'>;

/** What one pass over one sheet found. It is worked out once, and weighed again after each pass. */
export interface SheetFacts extends SheetAddress, Surroundings, Parties {
  isOcr: boolean;
  zones: MachineZone[];
  terms: StatedTerm[];
  numbers: Guess[];
  kindSigns: KindSign[];
  orderSigns: OrderSign[];
  deniesExpiry: boolean;
}

/** Later sheets are searched for dates alone. */
const OPENING_SHEETS = 4;

const findDenials = languageFinder(['denial'], ({ neverExpires }) => neverExpires);

export function* findSheetFacts(
  text: SheetText,
  address: SheetAddress,
  today: CalendarDate,
): Pausable<SheetFacts> {
  const isOpening = address.sheet < OPENING_SHEETS;
  const passages = layOut(text);
  const lines = passages.flatMap((passage) => passage.lines);
  yield;
  const around = { lines, dates: findPrintedDates(passages, today) };
  yield;
  const parties = isOpening
    ? findParties(passages, lines)
    : { holders: [], issuers: [], territories: [] };
  yield;
  const zones = findMachineZones(lines, today);
  const terms = findStatedTerms(passages, around);
  yield;
  const numbers = isOpening ? findNumbers(passages, around) : [];
  yield;
  return {
    ...address,
    ...around,
    ...parties,
    isOcr: text.origin === 'ocr',
    zones,
    terms,
    numbers,
    kindSigns: isOpening ? findKindSigns(passages, address.sheet === 0) : [],
    orderSigns: findOrderSigns(passages, around.dates),
    deniesExpiry: passages.some(({ plain }) => findDenials(plain).length > 0),
  };
}

export function placeOn({ file, sheet }: SheetAddress, words: Word[]): Place {
  return { file, sheet, box: boxAround(words) };
}
