import type { PageEngine, PageSource } from '@/model/ports/engine';
import { layOut } from './layout';
import { prepareIndexes } from './lazyIndexes';
import { lineText } from './lines';
import { holdsContent, recognizeUntil } from './passes';

/** Below this, a word is mostly a piece of a pattern or a portrait. */
const LEAST_CONFIDENCE = 0.3;

/** A sheet's lines, from its text layer or else from one OCR pass over all of it. */
export async function textOfSheet(
  engine: PageEngine,
  source: PageSource,
  sheet: number,
): Promise<string> {
  await prepareIndexes();
  const layer = await engine.readText(source, sheet, 0);
  const recognized =
    layer && holdsContent(layer)
      ? []
      : await recognizeUntil(engine, source, sheet, ({ part }) => !part);
  const lines = [layer, recognized.at(-1)].flatMap((text) =>
    text
      ? layOut({
          ...text,
          words: text.words.filter(({ confidence }) => confidence >= LEAST_CONFIDENCE),
        }).flatMap((passage) => passage.lines)
      : [],
  );
  return [...new Set(lines.map(lineText))].join('\n');
}
