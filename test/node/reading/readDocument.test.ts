import { describe, expect, test } from 'vitest';
import { nodeEngine } from '@/device/engine/node';
import { VaultError } from '@/model/errors';
import type { PageEngine, PageSource } from '@/model/ports/engine';
import type { Suggestions } from '@/model/suggestions';
import { readDocument, sensitivePlaces, textOfSheet } from '@/reading';
import { generateDocument } from '../../../dev/documents/generate';
import { TUNED_LAYOUTS } from '../../../dev/documents/tunedLayouts';
import { makePdf, makePhoto, makeScan, sourceOf } from '../../support/files';
import { makePassportPhoto, PASSPORT } from '../../support/passport';
import { TODAY as today } from './typedSheet';

const engine = nodeEngine();
const read = (...sources: PageSource[]) => readDocument(engine, sources, { today });

/** The real engine, with a list of the OCR passes that it was asked for, as "sheet:pass". */
function watchedEngine(beforeOcr = () => {}) {
  const passes: string[] = [];
  const readText: PageEngine['readText'] = async (source, sheet, pass) => {
    if (pass > 0) {
      passes.push(`${sheet}:${pass}`);
      beforeOcr();
    }
    return engine.readText(source, sheet, pass);
  };
  return { ...engine, readText, passes };
}

describe('generated documents', () => {
  test.each(TUNED_LAYOUTS.filter(({ isCard }) => !isCard))('$name as PDFs', async (layout) => {
    for (let seed = 1; seed <= 12; seed++) {
      const { file, bytes, ...labels } = await generateDocument(layout, seed, 'pdf');
      const { expiry, category, number = null } = await read(sourceOf(bytes));
      expect({ expiry: expiry?.date ?? null, category, number }, file).toEqual(labels);
    }
  });

  test.each(TUNED_LAYOUTS.slice(0, 5))('$name as a photo', async (layout) => {
    const { bytes, expiry, category } = await generateDocument(layout, 7, 'photo');
    expect(await read(sourceOf(bytes))).toMatchObject({ expiry: { date: expiry }, category });
  });
});

describe('reading', () => {
  test.each([90, 180, 270] as const)(
    'a photo turned by %i° gives the place of its date',
    async (rotation) => {
      const source = sourceOf(await makePhoto(), { rotation });
      const { expiry } = await read(source);
      expect(expiry?.date).toBe('2031-03-14');
      const { x, y, width, height } = expiry!.place.box;
      // The line starts 80 of 1200 pixels from the left, and its baseline is 232 of 800 from the top.
      const [left, bottom] = {
        90: [y, 1 - x],
        180: [1 - x - width, 1 - y],
        270: [1 - y - height, x + width],
      }[rotation];
      expect(Math.abs(left! * 1200 - 80)).toBeLessThan(12);
      expect(Math.abs(bottom! * 800 - 236)).toBeLessThan(16);
    },
  );

  test('a passport, even upside down, needs its machine-readable zone alone', async () => {
    const watched = watchedEngine();
    const source = sourceOf(await makePassportPhoto(), { rotation: 180 });
    const { expiry, number, title } = await readDocument(watched, [source], { today });
    expect([expiry?.date, number, title]).toEqual([
      '2035-04-15',
      PASSPORT.number,
      'Passport – Sample Specimen',
    ]);
    expect(expiry?.place.box.width).toBeLessThan(0.4);
    expect(watched.passes.length).toBeLessThanOrEqual(3);
  });

  test('a PDF with text needs no OCR, wherever its date stands', async () => {
    const watched = watchedEngine();
    const sheets = [
      ...Array(9).fill(['These are the terms of the policy']),
      ['This policy expires on 2 June 2030'],
    ];
    const { expiry } = await readDocument(watched, [sourceOf(await makePdf({ sheets }))], {
      today,
    });
    expect(expiry).toMatchObject({ date: '2030-06-02', place: { file: 0, sheet: 9 } });
    expect(watched.passes).toEqual([]);
  });

  test('a scan suggests sheet by sheet, and stops at its date', async () => {
    const watched = watchedEngine();
    const reports: Suggestions[] = [];
    const scan = await makeScan([
      ['Lease agreement'],
      ['The lease ends on 30 June 2030'],
      ['Annex'],
    ]);
    await readDocument(watched, [sourceOf(scan)], {
      today,
      onSuggestions: (report) => reports.push(report),
    });
    expect(reports.map(({ category, expiry }) => [category, expiry?.date])).toEqual([
      ['Contracts', undefined],
      ['Contracts', '2030-06-30'],
    ]);
    expect(watched.passes).not.toContain('2:1');
  });

  test('a blank or blurred page gives no date', async () => {
    expect(await read(sourceOf(await makePhoto({ lines: [] })))).toEqual({ alternatives: [] });
    expect((await read(sourceOf(await makePassportPhoto({ blur: 14 })))).expiry).toBeUndefined();
  });

  test('a locked or damaged file is passed over, and is an error where it is the only one', async () => {
    const locked = sourceOf(await makePdf({ password: 'tulip' }));
    const damaged = sourceOf(new TextEncoder().encode('%PDF-1.7 and nothing more'));
    await expect(read(locked)).rejects.toMatchObject({ code: 'pdf-needs-password' });
    await expect(read(damaged)).rejects.toMatchObject({ code: 'page-undrawable' });
    expect((await read(locked, damaged, sourceOf(await makePdf()))).expiry?.place.file).toBe(2);
  });

  test('nothing more is asked of an engine that died, or after an abort', async () => {
    const sources = [sourceOf(await makePhoto({ lines: [] })), sourceOf(await makePhoto())];
    const dying = watchedEngine(() => {
      throw new VaultError('engine-failed');
    });
    await expect(readDocument(dying, sources, { today })).rejects.toMatchObject({
      code: 'engine-failed',
    });
    const stop = new AbortController();
    const aborted = watchedEngine(() => stop.abort());
    await readDocument(aborted, sources, { today, signal: stop.signal });
    expect([dying.passes, aborted.passes]).toEqual([['0:1'], ['0:1']]);
  });
});

test("a sheet's text comes line by line, from a PDF as from a photo", async () => {
  for (const bytes of [await makePdf(), await makePhoto()]) {
    expect(await textOfSheet(engine, sourceOf(bytes), 0)).toBe(
      'Certificate of insurance\nExpiry date: 14 March 2031',
    );
  }
});

describe('sensitive places', () => {
  async function textOnceCovered(source: PageSource, number: string) {
    const covered = (await sensitivePlaces(engine, [source], number)).map(({ box }) => box);
    const copy = await engine.safeCopy({
      sheets: [{ source, sheet: 0, covered }],
      watermark: [],
      twoToAPage: false,
    });
    return textOfSheet(engine, sourceOf(copy), 0);
  }

  test("hide a passport's number and zone, and leave the rest", async () => {
    const text = await textOnceCovered(sourceOf(await makePassportPhoto()), PASSPORT.number);
    expect(text).toContain('15 APR 2035');
    expect(text).not.toMatch(/K40|263|UTO|8408|<</);
  });

  test('hide a number however it is grouped', async () => {
    const lines = [
      'Policy number: AB-4471-9920',
      'Always quote AB 4471 9920 when you call',
      'Premium 315',
    ];
    const text = await textOnceCovered(sourceOf(await makePdf({ lines })), 'ab44719920');
    expect(text.match(/\d+/g)).toEqual(['315']);
  });
});
