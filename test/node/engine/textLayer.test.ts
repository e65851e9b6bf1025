import { PDFBool, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { nodeEngine } from '@/device/engine/node';
import type { Box } from '@/model/geometry';
import type { PageSource } from '@/model/ports/engine';
import { makePdf, makePhoto, makeScan, sourceOf } from '../../support/files';
import { inspect } from '../../support/pictures';
import { japanesePdf } from './awkwardFiles';

const engine = nodeEngine();
const WHOLE = { x: 0, y: 0, width: 1, height: 1 };

const wordsOf = async (source: PageSource) => (await engine.readText(source, 0, 0))!.words;
const pictureOf = async (source: PageSource) =>
  inspect(await engine.render(source, { sheet: 0, longSide: 842 }));

test.each([
  [0, 0],
  [90, 0],
  [0, 270],
  [270, 90],
  [180, 90],
] as const)('words lie on their ink, stored at %i° and turned by %i°', async (stored, rotation) => {
  const lines = ['Policy WM-4471-W is valid until 14/03/2031'];
  const source = sourceOf(await makePdf({ lines, rotation: stored }), { rotation });
  const words = await wordsOf(source);
  expect(words.map((word) => word.text).join(' ')).toBe(lines[0]);

  const picture = await pictureOf(source);
  const inkIn = (box: Box) => picture.darkShare(box) * box.width * box.height;
  const inkInWords = words.reduce((sum, word) => sum + inkIn(word.box), 0);
  expect(inkInWords / inkIn(WHOLE)).toBeGreaterThan(0.9);
  for (const word of words) expect(picture.darkShare(word.box)).toBeGreaterThan(0.1);

  const lefts = words.map((word) => (word.uprightBox ?? word.box).x);
  expect(lefts).toEqual([...new Set(lefts)].sort((a, b) => a - b));
});

test('what was typed into a form is read and drawn', async () => {
  const source = sourceOf(await makePdf({ lines: [], fields: { until: '12 May 2030', note: '' } }));
  const words = await wordsOf(source);
  expect(words.map((word) => word.text)).toEqual(['12 May 2030']);
  expect((await pictureOf(source)).darkShare(words[0]!.box)).toBeGreaterThan(0.05);
});

test('a field that is lower than its font still shows its text', async () => {
  const pdf = await PDFDocument.create();
  const field = pdf.getForm().createTextField('name');
  field.enableMultiline();
  field.addToPage(pdf.addPage([200, 200]), { x: 20, y: 90, width: 40, height: 8, borderWidth: 0 });
  field.setFontSize(11);
  field.setText('HOLDER');
  pdf.getForm().acroForm.dict.set(PDFName.of('NeedAppearances'), PDFBool.True);
  const source = sourceOf(new Uint8Array(await pdf.save({ updateFieldAppearances: false })));

  const [word] = await wordsOf(source);
  expect((await pictureOf(source)).darkShare(word!.box)).toBeGreaterThan(0.1);
});

test('Japanese in a font that is not embedded is read', async () => {
  expect(await wordsOf(await japanesePdf())).toMatchObject([{ text: '有効期限' }]);
});

test('a photo and a scan have no text layer', async () => {
  const photo = await engine.readText(sourceOf(await makePhoto()), 0, 0);
  expect(photo).toEqual({ origin: 'text-layer', aspect: 1.5, words: [] });
  expect(await wordsOf(sourceOf(await makeScan()))).toEqual([]);
});
