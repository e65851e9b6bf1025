import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';
import type { Bytes } from '@/model/bytes';
import { VaultError } from '@/model/errors';
import { fitted, type Box } from '@/model/geometry';
import type { SafeCopyOptions } from '@/model/ports/engine';
import type { Canvas } from '../sheet';
import { contextOf, longSideOf } from './canvas';
import type { EngineHost } from './host';
import type { OpenFiles } from './openFiles';
import { movedBox } from './shapes';
import { drawWatermark } from './watermark';

interface Fineness {
  longSide: number;
  quality: number;
}

/** From 200 dpi on A4 down to about 85, below which small print can no longer be read. */
const FINENESSES: Fineness[] = [
  { longSide: 2340, quality: 0.85 },
  { longSide: 1900, quality: 0.7 },
  { longSide: 1500, quality: 0.6 },
  { longSide: 1200, quality: 0.5 },
  { longSide: 1000, quality: 0.4 },
];

/** A tiny photo is enlarged to this, so that its watermark is sharp. */
const LEAST_LONG_SIDE = 1000;

const [A4_WIDTH, A4_HEIGHT] = PageSizes.A4;
const MARGIN = 36;

/** Rounds outwards, since a pixel that is half covered would keep half of what was there. */
function cover(canvas: Canvas, box: Box): void {
  const { x, y, width, height } = movedBox(box, (point) => ({
    x: point.x * canvas.width,
    y: point.y * canvas.height,
  }));
  const [left, top] = [Math.floor(x), Math.floor(y)];
  const context = contextOf(canvas);
  context.fillStyle = '#000';
  context.fillRect(left, top, Math.ceil(x + width) - left, Math.ceil(y + height) - top);
}

async function bind(jpegs: Bytes[], twoToAPage: boolean): Promise<Bytes> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const [index, jpeg] of jpegs.entries()) {
    const image = await pdf.embedJpg(jpeg);
    if (twoToAPage) {
      const isUpper = index % 2 === 0;
      const page = isUpper ? pdf.addPage(PageSizes.A4) : pdf.getPage(pdf.getPageCount() - 1);
      const room = { width: A4_WIDTH - 2 * MARGIN, height: A4_HEIGHT / 2 - 2 * MARGIN };
      const size = fitted(image, room);
      const middle = A4_HEIGHT * (isUpper ? 0.75 : 0.25);
      const x = (A4_WIDTH - size.width) / 2;
      page.drawImage(image, { ...size, x, y: middle - size.height / 2 });
    } else {
      const size = fitted(image, { width: A4_HEIGHT, height: A4_HEIGHT });
      pdf.addPage([size.width, size.height]).drawImage(image, size);
    }
  }
  // Without object streams, the oldest upload forms can read it too.
  return (await pdf.save({ useObjectStreams: false })) as Bytes;
}

/** Nothing of the originals is copied: each sheet is drawn, painted over, and only then encoded. */
export async function safeCopy(
  host: EngineHost,
  files: OpenFiles,
  { sheets, watermark, twoToAPage, maxBytes = Infinity }: SafeCopyOptions,
): Promise<Bytes> {
  async function copyIfItFits({ longSide, quality }: Fineness): Promise<Bytes | undefined> {
    const jpegs = [];
    let total = 0;
    for (const { source, sheet: index, covered } of sheets) {
      const { kind } = await files.file(source);
      const sheet = await files.sheet(source, index);
      const useful = kind === 'pdf' ? Infinity : Math.max(LEAST_LONG_SIDE, longSideOf(sheet.size));
      const canvas = await sheet.draw(Math.min(longSide, useful));
      drawWatermark(canvas, watermark);
      for (const box of covered) cover(canvas, box);
      const jpeg = await host.encodeJpeg(canvas, quality);
      total += jpeg.length;
      if (total > maxBytes) return undefined;
      jpegs.push(jpeg);
    }
    const copy = await bind(jpegs, twoToAPage);
    return copy.length <= maxBytes ? copy : undefined;
  }

  for (const fineness of FINENESSES) {
    const copy = await copyIfItFits(fineness);
    if (copy) return copy;
  }
  throw new VaultError('safe-copy-too-large');
}
