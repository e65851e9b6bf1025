import type { PageEngine, PageSource } from '@/model/ports/engine';
import type { SheetText } from '@/model/sheetText';

const MARGIN = 0.08;
const FEWEST_WORDS = 4;

/**
 * Whether a text layer holds the sheet's content. A picture printed to PDF has only a header and
 * a footer there, and a font without a character map gives gibberish.
 */
export function holdsContent({ words }: SheetText): boolean {
  const body = words.filter(({ box }) => box.y + box.height > MARGIN && box.y < 1 - MARGIN);
  const readable = body.filter(({ text }) =>
    /[A-Za-z\d\u00c0-\u1fff]{2}|[\u3040-\ud7ff]/.test(text),
  );
  return readable.length >= FEWEST_WORDS && readable.length > body.length * 0.4;
}

/** Runs OCR passes over a sheet until `isEnough` says so, or none is left. */
export async function recognizeUntil(
  engine: PageEngine,
  source: PageSource,
  sheet: number,
  isEnough: (text: SheetText) => boolean | Promise<boolean>,
): Promise<SheetText[]> {
  const texts: SheetText[] = [];
  for (;;) {
    const text = await engine.readText(source, sheet, texts.length + 1);
    if (text) texts.push(text);
    if (!text || (await isEnough(text))) return texts;
  }
}
