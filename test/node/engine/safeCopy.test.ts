import { createHash } from 'node:crypto';
import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';
import { nodeEngine } from '@/device/engine/node';
import type { Bytes } from '@/model/bytes';
import type { Box } from '@/model/geometry';
import type { PageSource, SafeCopyOptions } from '@/model/ports/engine';
import { GPS_MARKER } from '../../support/exif';
import { makePdf, makePhoto, sourceOf } from '../../support/files';
import { inspect } from '../../support/pictures';

const engine = nodeEngine();
const NUMBER = '583920174';
const linesWith = (number: string) => ['Residence permit', 'Number', number, 'Valid until 2031'];

function copyOf(sources: PageSource[], more: Partial<SafeCopyOptions> = {}, covered: Box[] = []) {
  const sheets = sources.map((source) => ({ source, sheet: 0, covered }));
  return engine.safeCopy({ sheets, watermark: [], twoToAPage: false, ...more });
}

const pictureOf = async (copy: Bytes) =>
  inspect(await engine.render(sourceOf(copy), { sheet: 0, longSide: 1000 }));

/** From the text layer and every pass of OCR. */
async function everyWord(source: PageSource) {
  const words = [];
  for (let pass = 0, text; (text = await engine.readText(source, 0, pass)); pass++) {
    words.push(...text.words);
  }
  return words;
}

/** The file's bytes, followed by those of each compressed stream. */
async function unpacked(copy: Bytes) {
  const { context } = await PDFDocument.load(copy, { updateMetadata: false });
  const streams = context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => (object instanceof PDFRawStream ? [object] : []))
    .filter((stream) => stream.dict.get(PDFName.of('Filter')) !== PDFName.of('DCTDecode'))
    .map((stream) => decodePDFRawStream(stream).decode());
  return Buffer.concat([copy, ...streams]).toString('latin1');
}

const grown = ({ x, y, width, height }: Box) => ({
  x: x - 0.01,
  y: y - 0.01,
  width: width + 0.02,
  height: height + 0.02,
});

describe.each([
  ['a text PDF', async (lines: string[]) => sourceOf(await makePdf({ lines }))],
  [
    'a turned photo with GPS tags',
    async (lines: string[]) =>
      sourceOf(await makePhoto({ lines, orientation: 6, gps: true }), { rotation: 180 }),
  ],
])('a safe copy of %s', (_kind, make) => {
  test('holds nothing of what was covered', async () => {
    const source = await make(linesWith(NUMBER));
    const digest = (bytes: Bytes) => createHash('sha256').update(bytes).digest('hex');
    const original = digest(await source.read());
    const { box } = (await everyWord(source)).find((word) => word.text === NUMBER)!;
    const copy = await copyOf([source], {}, [grown(box)]);

    expect((await engine.readText(sourceOf(copy), 0, 0))!.words).toEqual([]);
    const recognized = (await everyWord(sourceOf(copy))).map((word) => word.text).join(' ');
    expect(recognized).toContain('Residence');
    expect(recognized).not.toMatch(/583|920|174/);

    const hex = Buffer.from(NUMBER).toString('hex');
    const traces = [NUMBER, hex, GPS_MARKER, 'Exif\0', '/Info', '/Metadata', '/BaseFont'];
    const contents = await unpacked(copy);
    expect(traces.filter((trace) => contents.includes(trace))).toEqual([]);

    expect((await pictureOf(copy)).darkShare(box, 16)).toBe(1);
    expect(digest(await source.read())).toBe(original);
  });

  test('is the same, byte for byte, whatever lay under the cover', async () => {
    const leftAndRight = [0.05, 0.6].map((x) => ({ x, y: 0.1, width: 0.35, height: 0.8 }));
    const copyWith = async (number: string, covered: Box[]) =>
      Buffer.from(await copyOf([await make(linesWith(number))], {}, covered));
    expect((await copyWith(NUMBER, leftAndRight)).equals(await copyWith('1', leftAndRight))).toBe(
      true,
    );
    expect((await copyWith(NUMBER, [])).equals(await copyWith('1', []))).toBe(false);
  });
});

test.each(['For the hotel', 'Только для банка', 'A long purpose, '.repeat(8)])(
  'the watermark "%s" reaches every part of the page',
  async (purpose) => {
    const blank = sourceOf(await makePdf({ lines: [] }));
    const picture = await pictureOf(await copyOf([blank], { watermark: [purpose, '7 May 2031'] }));
    for (const x of [0, 1 / 3, 2 / 3]) {
      for (const y of [0, 1 / 3, 2 / 3]) {
        expect(picture.darkShare({ x, y, width: 0.33, height: 0.33 }, 230)).toBeGreaterThan(0.005);
      }
    }
  },
);

test("a card's front and back share a page", async () => {
  const card = sourceOf(await makePhoto());
  const copy = await copyOf([card, card, card], { twoToAPage: true });
  const a4 = { width: 595.28, height: 841.89 };
  expect(await engine.sheetSizes(sourceOf(copy))).toEqual([a4, a4]);
  const picture = await pictureOf(copy);
  for (const y of [0, 0.5]) {
    expect(picture.darkShare({ x: 0, y, width: 1, height: 0.5 })).toBeGreaterThan(0.005);
  }
});

test('a copy is coarsened to fit a size, but not until it is unreadable', async () => {
  const policy = [sourceOf(await makePdf())];
  const watermark = ['For the landlord'];
  const maxBytes = (await copyOf(policy, { watermark })).length / 2;
  expect((await copyOf(policy, { watermark, maxBytes })).length).toBeLessThanOrEqual(maxBytes);
  await expect(copyOf(policy, { maxBytes: 2000 })).rejects.toThrow('safe-copy-too-large');
});
