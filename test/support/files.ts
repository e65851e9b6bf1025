import { randomUUID } from 'node:crypto';
import { degrees, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { createCanvas, GlobalFonts, type Canvas } from '@napi-rs/canvas';
import type { Bytes } from '@/model/bytes';
import type { PageSource } from '@/model/ports/engine';
import { withExif } from './exif';

// A machine may have no fonts of its own.
GlobalFonts.registerFromPath(
  'node_modules/pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf',
  'Fixture',
);

const USUAL_LINES = ['Certificate of insurance', 'Expiry date: 14 March 2031'];

interface PdfOptions {
  /** The lines of a PDF with one sheet, in Western European letters. */
  lines?: string[];
  /** The lines of each sheet. */
  sheets?: string[][];
  /** In points. */
  size?: [width: number, height: number];
  rotation?: number;
  /** Filled fields on the first sheet, by name. */
  fields?: Record<string, string>;
  password?: string;
  /** Pads the file to exactly this many bytes. */
  sizeBytes?: number;
}

export async function makePdf(options: PdfOptions = {}): Promise<Bytes> {
  const { lines = USUAL_LINES, sheets = [lines], size = [595, 842], fields = {} } = options;
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const sheet of sheets) {
    const page = pdf.addPage(size);
    page.setRotation(degrees(options.rotation ?? 0));
    sheet.forEach((line, row) => {
      page.drawText(line, { font, size: 16, x: 60, y: size[1] - 80 - 32 * row });
    });
  }
  Object.entries(fields).forEach(([name, value], row) => {
    const field = pdf.getForm().createTextField(name);
    field.setText(value);
    field.addToPage(pdf.getPage(0), { x: 60, y: 400 - 40 * row, width: 200, height: 24 });
  });
  if (options.password) pdf.encrypt({ userPassword: options.password, ownerPassword: 'owner' });

  const bytes = Buffer.from(await pdf.save());
  // Blanks before the last keyword move no object, so the file stays well formed.
  const end = bytes.lastIndexOf('startxref');
  const padding = Buffer.alloc((options.sizeBytes ?? bytes.length) - bytes.length, '\n');
  return new Uint8Array(Buffer.concat([bytes.subarray(0, end), padding, bytes.subarray(end)]));
}

/** A PDF without a text layer: each sheet is a picture of its lines. */
export async function makeScan(sheets = [USUAL_LINES]): Promise<Bytes> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const lines of sheets) {
    const image = await pdf.embedJpg(await makePhoto({ lines, width: 1654, height: 2339 }));
    pdf.addPage([595, 842]).drawImage(image, { width: 595, height: 842 });
  }
  return new Uint8Array(await pdf.save());
}

interface PaperOptions {
  lines?: string[];
  /** Of the upright picture. */
  width?: number;
  height?: number;
}

/** Pale paper with a red top left corner and a blue top right one, which show its way up. */
export function drawPaper({ lines = USUAL_LINES, width = 1200, height = 800 }: PaperOptions = {}) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  const mark = Math.min(width, height) / 10;
  context.fillStyle = '#f6f4ee';
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#f00';
  context.fillRect(0, 0, mark, mark);
  context.fillStyle = '#00f';
  context.fillRect(width - mark, 0, mark, mark);

  const em = Math.min(width / 30, height / (1.8 * lines.length + 6));
  context.fillStyle = '#111';
  context.font = `${em}px Fixture`;
  lines.forEach((line, row) => context.fillText(line, mark, mark + em * (2 + 1.8 * row)));
  return canvas;
}

/** The pixels as a camera stores them under each of the eight EXIF orientations. */
function asStored(upright: Canvas, orientation: number) {
  const { width: w, height: h } = upright;
  const [a, b, c, d, e, f] = [
    [1, 0, 0, 1, 0, 0],
    [-1, 0, 0, 1, w, 0],
    [-1, 0, 0, -1, w, h],
    [1, 0, 0, -1, 0, h],
    [0, 1, 1, 0, 0, 0],
    [0, -1, 1, 0, 0, w],
    [0, -1, -1, 0, h, w],
    [0, 1, -1, 0, h, 0],
  ][orientation - 1] as [number, number, number, number, number, number];
  const stored = orientation > 4 ? createCanvas(h, w) : createCanvas(w, h);
  stored.getContext('2d').setTransform(a, b, c, d, e, f);
  stored.getContext('2d').drawImage(upright, 0, 0);
  return stored;
}

interface PhotoOptions extends PaperOptions {
  format?: 'jpeg' | 'png' | 'webp';
  /** A JPEG's EXIF orientation, from 1 to 8. The photo is upright once that is applied. */
  orientation?: number;
  /** Gives a JPEG the tags of a place. */
  gps?: boolean;
}

export async function makePhoto(options: PhotoOptions = {}): Promise<Bytes> {
  const { format = 'jpeg', orientation = 1, gps = false } = options;
  const paper = drawPaper(options);
  if (format === 'png') return new Uint8Array(await paper.encode('png'));
  if (format === 'webp') return new Uint8Array(await paper.encode('webp', 90));
  return withExif(await asStored(paper, orientation).encode('jpeg', 90), orientation, gps);
}

/** The bytes as the page engine takes them. Unless `more` says otherwise: a PDF, else a JPEG. */
export function sourceOf(bytes: Bytes, more: Partial<PageSource> = {}): PageSource {
  const isPdf = Buffer.from(bytes.subarray(0, 4)).toString() === '%PDF';
  const mime = isPdf ? 'application/pdf' : 'image/jpeg';
  return { key: randomUUID(), mime, read: async () => bytes, ...more };
}
