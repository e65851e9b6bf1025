import { PDFDocument, PDFString, StandardFonts } from '@cantoo/pdf-lib';
import { createCanvas } from '@napi-rs/canvas';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nodeEngine } from '@/device/engine/node';
import { recognizeUntil } from '@/reading/passes';
import { sourceOf } from '../../support/files';

const CAPPED = { seed: 7, interruptAfterTimeLimit: 60_000, markInterruptAsFailure: true };
const engine = nodeEngine();

function expectFiniteBoxes(texts) {
  for (const { box, uprightBox = {} } of texts.flatMap(({ words }) => words)) {
    expect([...Object.values(box), ...Object.values(uprightBox)].every(Number.isFinite)).toBe(true);
  }
}

test("a PDF's words have real places, however its text and fields are set", async () => {
  const numbers = (length) =>
    fc.array(fc.constantFrom(0, 1, -1, 0.0001, 12, 300, 1e9), {
      minLength: length,
      maxLength: length,
    });
  const text = fc.constantFrom('Expires 2031', ' ', 'a  b', '\\000\\377');
  await fc.assert(
    fc.asyncProperty(
      numbers(6),
      numbers(2),
      numbers(4),
      text,
      async (matrix, [size, scale], Rect, shown) => {
        const pdf = await PDFDocument.create();
        const page = pdf.addPage();
        const font = page.node.newFontDictionary(
          'F',
          (await pdf.embedFont(StandardFonts.Helvetica)).ref,
        );
        const content = `BT ${font} ${size} Tf ${scale} Tz ${matrix.join(' ')} Tm (${shown}) Tj ET`;
        page.node.addContentStream(pdf.context.register(pdf.context.stream(content)));
        const field = { Subtype: 'Widget', FT: 'Tx', Rect, V: PDFString.of(shown) };
        page.node.addAnnot(pdf.context.register(pdf.context.obj(field)));
        expectFiniteBoxes([
          await engine.readText(sourceOf(new Uint8Array(await pdf.save())), 0, 0),
        ]);
      },
    ),
    { ...CAPPED, numRuns: 120 },
  );
});

test('any pattern of any shape gets through every pass, and the search for corners', async () => {
  const side = fc.constantFrom(1, 3, 40, 500);
  const step = fc.integer({ min: 4, max: 60 });
  await fc.assert(
    fc.asyncProperty(side, side, step, step, async (width, height, across, down) => {
      const canvas = createCanvas(width, height);
      for (let x = 0; x < width; x += across) {
        for (let y = 0; y < height; y += down)
          canvas.getContext('2d').fillRect(x, y, across / 2, down / 2);
      }
      const source = sourceOf(new Uint8Array(await canvas.encode('png')), { mime: 'image/png' });
      expectFiniteBoxes(await recognizeUntil(engine, source, 0, () => false));
      const corners = (await engine.findCorners(source)) ?? [];
      expect(corners.flatMap(({ x, y }) => [x, y]).every((at) => at >= 0 && at <= 1)).toBe(true);
    }),
    { ...CAPPED, numRuns: 10 },
  );
});
