import { getDocument, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// With this loaded, pdf.js parses in the engine's own thread and starts no further worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { Bytes } from '@/model/bytes';
import { VaultError } from '@/model/errors';
import type { Box } from '@/model/geometry';
import type { Canvas } from '../sheet';
import { blankCanvas, contextOf, MAX_IMAGE_PIXELS, placeOfWhole, regionSize } from './canvas';
import type { EngineHost, FileSheet, OpenFile } from './host';
import { pdfFactories } from './pdfFactories';
import { drawCrampedFields } from './pdfFields';
import { pdfWords, type Matrix } from './pdfWords';
import { WHOLE } from './shapes';

/** Draws `region` of the page over the whole canvas. */
async function drawPage(page: PDFPageProxy, canvas: Canvas, region: Box): Promise<void> {
  const viewport = page.getViewport({ scale: 1 });
  const { x, y, width, height } = placeOfWhole(canvas, region);
  const transform: Matrix = [width / viewport.width, 0, 0, height / viewport.height, x, y];
  try {
    const target = canvas as unknown as HTMLCanvasElement;
    await page.render({ canvas: target, viewport, transform }).promise;
  } finally {
    // Otherwise every drawn page of a long scan keeps its decoded picture.
    page.cleanup();
  }

  const context = contextOf(canvas);
  context.setTransform(...transform);
  context.transform(...(viewport.transform as Matrix));
  await drawCrampedFields(page, context);
  context.resetTransform();
}

function pdfSheet(host: EngineHost, page: PDFPageProxy, checkAssets: () => void): FileSheet {
  const { width, height } = page.getViewport({ scale: 1 });
  const size = { width, height };
  return {
    size,
    words: (rotation) => pdfWords(page, rotation).finally(checkAssets),

    async draw(longSide, region = WHOLE) {
      const canvas = blankCanvas(host, regionSize(size, region), longSide);
      await drawPage(page, canvas, region).finally(checkAssets);
      return canvas;
    },
  };
}

export async function openPdf(
  host: EngineHost,
  bytes: Bytes,
  password?: string,
): Promise<OpenFile> {
  // Without a font or a decoder, pdf.js leaves text or pictures out and reports success.
  let assetError: unknown;
  const loadAsset = (name: string): Promise<Bytes> =>
    host.loadAsset(name).catch((error: unknown) => Promise.reject((assetError = error)));
  function checkAssets(): void {
    if (assetError) throw assetError;
  }

  const task = getDocument({
    ...pdfFactories({ ...host, loadAsset }),
    // A copy, because pdf.js detaches the buffer that it is given.
    data: new Uint8Array(bytes),
    password,
    useWorkerFetch: false,
    disableFontFace: true,
    maxImageSize: MAX_IMAGE_PIXELS,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await task.promise;
    return {
      kind: 'pdf',
      sheetCount: pdf.numPages,
      sheet: async (index) => pdfSheet(host, await pdf.getPage(index + 1), checkAssets),
      close: () => task.destroy(),
    };
  } catch (error) {
    await task.destroy();
    const locked = error instanceof Error && error.name === 'PasswordException';
    throw locked ? new VaultError('pdf-needs-password', {}, error) : error;
  }
}
