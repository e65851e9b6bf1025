import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import { PDFDocument, PDFName, PDFString, type PDFContext } from '@cantoo/pdf-lib';
import type { PageSource } from '@/model/ports/engine';
import { makePhoto, sourceOf } from '../../support/files';

const PAPER = { lines: [], width: 240, height: 160 };

export const UPRIGHT = ['red', 'blue', 'white', 'white'];
const UPRIGHT_IN_BLACK = ['black', 'black', 'white', 'white'];

export const fixture = (name: string) =>
  new Uint8Array(readFileSync(`test/fixtures/engine/${name}`));

/** A PDF of one sheet, from its drawing operators and their resources. */
async function rawPdf(operators: string, resources: (context: PDFContext) => object) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const { node } = pdf.addPage([PAPER.width, PAPER.height]);
  node.set(PDFName.of('Contents'), context.register(context.stream(operators)));
  node.set(PDFName.of('Resources'), context.obj({ ...resources(context) }));
  return sourceOf(new Uint8Array(await pdf.save()));
}

export function scanOf(bytes: Uint8Array, entries: object) {
  const image = { Subtype: 'Image', Width: PAPER.width, Height: PAPER.height, ...entries };
  return rawPdf('240 0 0 160 0 0 cm /Scan Do', (context) => ({
    XObject: { Scan: context.register(context.stream(bytes, image)) },
  }));
}

export const BLACK_AND_WHITE = { ColorSpace: 'DeviceGray', BitsPerComponent: 1 };

/** Two JBIG2 segments: the page's size, and one region that holds the fax-coded rows. */
function asJbig2(faxRows: Uint8Array) {
  const words = (...values: number[]) => [...Buffer.from(Uint32Array.from(values).buffer).swap32()];
  const segment = (number: number, type: number, data: number[]) =>
    [words(number), type, 0, 1, words(data.length), data].flat();
  const area = words(PAPER.width, PAPER.height, 0, 0);
  const page = segment(0, 48, [...area, 0, 0, 0]);
  return Uint8Array.from([...page, ...segment(1, 38, [...area, 0, 1, ...faxRows])]);
}

/** Shows 有効期限 in Shift JIS, in a font that the file does not hold. */
export function japanesePdf() {
  const [Registry, Ordering] = [PDFString.of('Adobe'), PDFString.of('Japan1')];
  const named = { Type: 'Font', BaseFont: 'MS-Gothic' };
  const glyphs = {
    ...named,
    Subtype: 'CIDFontType2',
    CIDSystemInfo: { Registry, Ordering, Supplement: 2 },
    FontDescriptor: { Type: 'FontDescriptor', FontName: 'MS-Gothic', Flags: 4 },
  };
  const font = { ...named, Subtype: 'Type0', Encoding: '90ms-RKSJ-H', DescendantFonts: [glyphs] };
  return rawPdf('BT /Gothic 24 Tf 20 80 Td <974C8CF88AFA8CC0> Tj ET', () => ({
    Font: { Gothic: font },
  }));
}

/** A black sheet behind a soft mask that lets only its top corners show. */
function maskedPdf() {
  return rawPdf('/Masked gs 0 0 240 160 re f', (context) => {
    const mask = context.stream('1 g 0 144 16 16 re 224 144 16 16 re f', {
      Subtype: 'Form',
      BBox: [0, 0, 240, 160],
      Group: { S: 'Transparency', CS: 'DeviceGray' },
    });
    return { ExtGState: { Masked: { SMask: { S: 'Luminosity', G: context.register(mask) } } } };
  });
}

type AwkwardFile = [name: string, make: () => Promise<PageSource>, corners: string[]];

/** The same paper of 240 by 160 in each kind of file, with the colours of its corners. */
export const AWKWARD_FILES: AwkwardFile[] = [
  ...[1, 2, 3, 4, 5, 6, 7, 8].map((orientation): AwkwardFile => [
    `a JPEG with EXIF orientation ${orientation}`,
    async () => sourceOf(await makePhoto({ ...PAPER, orientation })),
    UPRIGHT,
  ]),
  ...[
    'cmyk.jpeg',
    'progressive.jpeg',
    'interlaced-16-bit.png',
    'transparent.png',
    'photo.avif',
    'sideways.heic',
  ].map((name): AwkwardFile => [
    name,
    async () => sourceOf(fixture(name), { mime: `image/${extname(name).slice(1)}` }),
    UPRIGHT,
  ]),
  [
    'a WebP',
    async () => sourceOf(await makePhoto({ ...PAPER, format: 'webp' }), { mime: 'image/webp' }),
    UPRIGHT,
  ],
  [
    'a JPEG scan',
    () =>
      scanOf(fixture('progressive.jpeg'), {
        Filter: 'DCTDecode',
        ColorSpace: 'DeviceRGB',
        BitsPerComponent: 8,
      }),
    UPRIGHT,
  ],
  ['a JPEG 2000 scan', () => scanOf(fixture('scan.jp2'), { Filter: 'JPXDecode' }), UPRIGHT],
  [
    'a CCITT scan',
    () =>
      scanOf(fixture('scan.g4'), {
        ...BLACK_AND_WHITE,
        Filter: 'CCITTFaxDecode',
        DecodeParms: { K: -1, Columns: PAPER.width },
      }),
    UPRIGHT_IN_BLACK,
  ],
  [
    'a JBIG2 scan',
    () => scanOf(asJbig2(fixture('scan.g4')), { ...BLACK_AND_WHITE, Filter: 'JBIG2Decode' }),
    UPRIGHT_IN_BLACK,
  ],
  ['a PDF with a soft mask', maskedPdf, UPRIGHT_IN_BLACK],
];
