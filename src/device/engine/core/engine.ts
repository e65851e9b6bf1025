import pLimit from 'p-limit';
import { VaultError } from '@/model/errors';
import type { PageEngine, PageSource, Picture, RenderOptions } from '@/model/ports/engine';
import { createRecognizer } from '../ocr';
import { THUMBNAIL } from '../thumbnail';
import { longSideOf, regionSize } from './canvas';
import { findCorners } from './findCorners';
import type { EngineHost } from './host';
import { createOpenFiles } from './openFiles';
import { WHOLE } from './shapes';
import { createOcrTools } from './tesseract';
import { drawWatermark } from './watermark';

const DEFAULT_QUALITY = 0.88;

/** The page engine itself. It does one job at a time, in the thread that calls it. */
export function createEngine(host: EngineHost): PageEngine {
  const files = createOpenFiles(host);
  const recognizer = createRecognizer(createOcrTools(host));
  const inTurn = pLimit(1);

  function job<Args extends unknown[], Result>(
    work: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) =>
      inTurn(work, ...args)
        .finally(host.afterJob)
        .catch((error: unknown) => {
          throw error instanceof VaultError ? error : new VaultError('page-undrawable', {}, error);
        });
  }

  async function render(source: PageSource, options: RenderOptions): Promise<Picture> {
    const { region = WHOLE, quality = DEFAULT_QUALITY, watermark = [] } = options;
    const { kind } = await files.file(source);
    const sheet = await files.sheet(source, options.sheet);
    const largest = kind === 'image' ? longSideOf(regionSize(sheet.size, region)) : Infinity;
    const canvas = await sheet.draw(Math.min(options.longSide, largest), region);
    drawWatermark(canvas, watermark);
    const bytes = await host.encodeJpeg(canvas, quality);
    return { bytes, width: canvas.width, height: canvas.height };
  }

  return {
    sheetSizes: job(async (source) => {
      const { sheetCount } = await files.file(source);
      const sizes = [];
      for (let index = 0; index < sheetCount; index++) {
        sizes.push((await files.sheet(source, index)).size);
      }
      return sizes;
    }),

    render: job(render),

    thumbnail: job((source) => render(source, { sheet: 0, ...THUMBNAIL })),

    readText: job(async (source, index, pass) => {
      const sheet = await files.sheet(source, index);
      if (pass > 0) return recognizer.read(sheet, pass);
      const aspect = sheet.size.width / sheet.size.height;
      return { origin: 'text-layer', aspect, words: await sheet.words() };
    }),

    findCorners: job(async (source) =>
      findCorners(await files.sheet({ ...source, crop: undefined, rotation: undefined }, 0)),
    ),

    safeCopy: job(async (options) => {
      const { safeCopy } = await import('./safeCopy');
      return safeCopy(host, files, options);
    }),

    forget: job(() => {
      recognizer.forget();
      return files.close();
    }),
  };
}
