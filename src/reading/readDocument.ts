import type { CalendarDate } from '@/model/calendar';
import { hasCode, VaultError } from '@/model/errors';
import type { PageEngine, PageSource } from '@/model/ports/engine';
import type { SheetText } from '@/model/sheetText';
import type { Suggestions } from '@/model/suggestions';
import { surelyNeverExpires } from './kinds';
import { holdsContent, recognizeUntil } from './passes';
import { factsOf, type SheetAddress, type SheetFacts } from './sheetFacts';
import { suggest } from './suggest';

export interface ReadingOptions {
  today: CalendarDate;
  /** The language of the suggested title, as a tag such as "de-AT". English by default. */
  language?: string;
  /** Once it is aborted no further job starts, and what was read so far is the result. */
  signal?: AbortSignal;
  /** Called with all that is known so far, each time a stage of reading ends. */
  onSuggestions?(suggestions: Suggestions): void;
}

const MOST_TEXT_SHEETS = 40;
const MOST_OCR_SHEETS = 6;
/** A date on the first sheet may yet meet a rival on the next ones. */
const FEWEST_TEXT_SHEETS = 4;
const MOST_SHEETS_READ_AGAIN = 2;

/** Clean print, in which another pass would find nothing new. */
function isReadClearly({ words }: SheetText): boolean {
  return (
    words.length > 20 &&
    words.filter(({ confidence }) => confidence > 0.8).length > words.length * 0.9
  );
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
  let suggestions: Suggestions = { alternatives: [] };

  function take(text: SheetText, address: SheetAddress): void {
    sheets.push(factsOf(text, address, today));
    suggestions = suggest(sheets, today, language);
  }

  function isOver(): boolean {
    return (
      !!signal?.aborted ||
      !!suggestions.expiry ||
      surelyNeverExpires(sheets.flatMap(({ kindSigns }) => kindSigns)) ||
      failures.some((failure) => hasCode(failure, 'engine-failed'))
    );
  }

  function noteFailure(error: unknown): void {
    if (!(error instanceof VaultError)) throw error;
    failures.push(error);
  }

  function report(): void {
    if (!signal?.aborted && sheets.length > 0) onSuggestions?.(suggestions);
  }

  async function readLayers(source: PageSource, file: number): Promise<void> {
    const count = Math.min((await engine.sheetSizes(source)).length, MOST_TEXT_SHEETS);
    for (let sheet = 0; sheet < count && !signal?.aborted; sheet++) {
      if (sheet >= FEWEST_TEXT_SHEETS && isOver() && !suggestions.expiry?.term) return;
      const layer = await engine.readText(source, sheet, 0);
      if (layer && layer.words.length > 0) take(layer, { file, sheet });
      if (!layer || !holdsContent(layer)) scans.push({ file, sheet });
    }
  }

  async function readScan(address: SheetAddress, mayRepeat: boolean): Promise<void> {
    await recognizeUntil(engine, sources[address.file]!, address.sheet, (text) => {
      take(text, address);
      if (signal?.aborted) return true;
      if (text.part === 'zone')
        return (
          isOver() &&
          sheets.some(({ zones }) => zones.some(({ number }) => number?.trust === 'checked')) &&
          !!suggestions.belongsTo
        );
      return (
        isOver() || (suggestions.alternatives.length === 0 && (!mayRepeat || isReadClearly(text)))
      );
    });
  }

  for (const [file, source] of sources.entries()) {
    if (!signal?.aborted) await readLayers(source, file).catch(noteFailure);
  }
  if (scans.length === 0 || isOver()) report();
  for (const [index, address] of scans.slice(0, MOST_OCR_SHEETS).entries()) {
    if (isOver()) break;
    await readScan(address, index < MOST_SHEETS_READ_AGAIN).catch(noteFailure);
    report();
  }
  if (sheets.length === 0 && failures[0]) throw failures[0];
  return suggestions;
}
