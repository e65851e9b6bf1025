import { getDocument, VerbosityLevel, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// With this loaded, pdf.js parses in the engine's own thread and starts no further worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { Bytes } from '@/model/bytes';
import { VaultError } from '@/model/errors';
import { WHOLE } from './shapes';
import { blankCanvas, MAX_IMAGE_PIXELS, regionSize } from './canvas';
import type { EngineHost, FileSheet, OpenFile } from './host';
import { pdfFactories } from './pdfFactories';
import { pdfWords } from './pdfWords';

function pdfSheet(host: EngineHost, page: PDFPageProxy): FileSheet {
  const viewport = page.getViewport({ scale: 1 });
  const size = { width: viewport.width, height: viewport.height };
  return {
    size,
    words: () => pdfWords(page),

    async draw(longSide, region = WHOLE) {
      const canvas = blankCanvas(host, regionSize(size, region), longSide);
      const width = canvas.width / region.width;
      const height = canvas.height / region.height;
      const [left, top] = [-region.x * width, -region.y * height];
      try {
        await page.render({
          canvas: canvas as unknown as HTMLCanvasElement,
          viewport,
          transform: [width / size.width, 0, 0, height / size.height, left, top],
        }).promise;
      } finally {
        // Otherwise every drawn page of a long scan keeps its decoded picture.
        page.cleanup();
      }
      return canvas;
    },
  };
}

export async function openPdf(
  host: EngineHost,
  bytes: Bytes,
  password?: string,
): Promise<OpenFile> {
  const task = getDocument({
    ...pdfFactories(host),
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
      sheet: async (index) => pdfSheet(host, await pdf.getPage(index + 1)),
      close: () => task.destroy(),
    };
  } catch (error) {
    await task.destroy();
    const locked = error instanceof Error && error.name === 'PasswordException';
    throw locked ? new VaultError('pdf-needs-password', {}, error) : error;
  }
}
