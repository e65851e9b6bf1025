import type { CalendarDate } from '@/model/calendar';
import { hasCode, VaultError } from '@/model/errors';
import type { PageEngine, PageSource } from '@/model/ports/engine';
import type { SheetText } from '@/model/sheetText';
import { pauseIfDue, runInSlices } from '@/model/slices';
import type { Suggestions } from '@/model/suggestions';
import { surelyNeverExpires } from './kinds';
import { MOST_WORDS_ON_A_CARD } from './layout';
import { prepareIndexes } from './lazyIndexes';
import { holdsContent, recognizeUntil } from './passes';
import { findSheetFacts, type SheetAddress, type SheetFacts } from './sheetFacts';
import { suggest } from './suggest';

interface ReadingOptions {
  today: CalendarDate;
  /** The language of the suggested title, as a tag such as "de-AT". English by default. */
  language?: string;
  /** Once it is aborted no further job starts, and what was read so far is the result. */
  signal?: AbortSignal;
  /** Called with all that is known so far, after the text layers and after each sheet's OCR. */
  onSuggestions?(suggestions: Suggestions): void;
}

const MOST_TEXT_SHEETS = 40;
/** A date on one sheet may yet meet a rival on the next ones. */
const TEXT_SHEETS_AT_ONCE = 4;
/** Past this, a file is a table of dates, and weighing them all would hold up the screen. */
const MOST_DATES = 200;
const MOST_OCR_SHEETS = 6;
const MOST_SHEETS_READ_AGAIN = 2;
/** So few words of text may be a caption, or values typed over a picture of a form. */
const MOST_WORDS_BESIDE_A_PICTURE = 40;

/** A page of clean print, in which another pass would take long and find nothing new. */
function isReadClearly({ words }: SheetText): boolean {
  const clear = words.filter(({ confidence }) => confidence > 0.8);
  return words.length > MOST_WORDS_ON_A_CARD && clear.length > words.length * 0.85;
}

/**
 * Suggests a document's fields from its files: from their text layers first, then by OCR for as
 * long as the expiry is in doubt. A file that can't be read is passed over. If none can be, the
 * first one's error is thrown.
 */
export async function readDocument(
  engine: PageEngine,
  sources: PageSource[],
  { today, language, signal, onSuggestions }: ReadingOptions,
): Promise<Suggestions> {
  const sheets: SheetFacts[] = [];
  const scans: SheetAddress[] = [];
  const failures: VaultError[] = [];
  let hasText = false;
  let weighed: Suggestions | undefined;

  const suggestions = (): Suggestions => (weighed ??= suggest(sheets, today, language));
  const mustStop = (): boolean =>
    !!signal?.aborted || failures.some((failure) => hasCode(failure, 'engine-failed'));
  const isSettled = (): boolean =>
    !!suggestions().expiry || surelyNeverExpires(sheets.flatMap(({ kindSigns }) => kindSigns));

  async function addSheet(text: SheetText, address: SheetAddress): Promise<void> {
    sheets.push(await runInSlices(findSheetFacts(text, address, today)));
    weighed = undefined;
    await pauseIfDue();
  }

  function noteFailure(error: unknown): void {
    if (!(error instanceof VaultError)) throw error;
    failures.push(error);
  }

  function report(): void {
    if (!signal?.aborted) onSuggestions?.(suggestions());
  }

  async function readLayers(source: PageSource, file: number): Promise<void> {
    const count = Math.min((await engine.sheetSizes(source)).length, MOST_TEXT_SHEETS);
    for (let sheet = 0; sheet < count && !mustStop(); sheet++) {
      if (sheets.flatMap(({ dates }) => dates).length > MOST_DATES) return;
      // A date that was worked out gives way to one that a later sheet prints.
      if (
        sheet > 0 &&
        sheet % TEXT_SHEETS_AT_ONCE === 0 &&
        isSettled() &&
        !suggestions().expiry?.term
      )
        return;
      const layer = await engine.readText(source, sheet, 0);
      const wordCount = layer?.words.length ?? 0;
      const isText = !!layer && holdsContent(layer);
      if (layer && wordCount > 0) await addSheet(layer, { file, sheet });
      if (!isText || (sheet === 0 && wordCount <= MOST_WORDS_BESIDE_A_PICTURE))
        scans.push({ file, sheet });
      hasText ||= isText;
    }
  }

  function isEnough(text: SheetText, mayRepeat: boolean): boolean {
    const { alternatives, belongsTo } = suggestions();
    if (text.part !== 'zone')
      return isSettled() || (alternatives.length === 0 && (!mayRepeat || isReadClearly(text)));
    const hasNumber = sheets.some(({ zones }) =>
      zones.some(({ number }) => number?.trust === 'checked'),
    );
    return isSettled() && hasNumber && !!belongsTo;
  }

  await prepareIndexes();
  for (const [file, source] of sources.entries()) {
    if (!mustStop()) await readLayers(source, file).catch(noteFailure);
  }
  if (hasText) report();
  for (const [index, address] of scans.slice(0, MOST_OCR_SHEETS).entries()) {
    if (mustStop() || isSettled()) break;
    await recognizeUntil(engine, sources[address.file]!, address.sheet, async (text) => {
      await addSheet(text, address);
      return mustStop() || isEnough(text, index < MOST_SHEETS_READ_AGAIN);
    }).then(report, noteFailure);
  }
  if (sheets.length === 0 && failures[0]) throw failures[0];
  return suggestions();
}
