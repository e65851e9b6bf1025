// What loads only on demand, run without the built-ins that Hermes lacks.
import { device } from '@/device';
import { writeCalendar } from '@/formats/calendar';
import { planExport } from '@/formats/clearExport/planExport';
import { collectEntries, openLists, readLists } from '@/formats/lists';
import { formatPeriod, startLanguage } from '@/language';
import { STANDARD_LEAD_TIMES } from '@/model/leadTimes';
import { readDocument } from '@/reading';

import { workbookOf } from '../support/workbook';
import { chooseFiles } from './standIns/expo-document-picker';

const today = '2027-01-07';
const rows = [
  ['Title', 'Expiry date'],
  ['Паспорт', { value: 48_000, format: 'dd.mm.yyyy' }],
];

test.each([
  ['an Excel file', workbookOf([{ name: 'Papers', rows }])],
  ['a CSV file in UTF-16', Buffer.from('\ufeffTitle;Expiry date\nПаспорт;2031-06-01', 'utf16le')],
])('%s is read, and goes out as a calendar and an index', async (name, bytes) => {
  chooseFiles.mockResolvedValueOnce([{ name, bytes }]);
  const { lists, companions } = await openLists(device, await device.pickLargeFile());
  const { entries } = await readLists(lists, { today });
  const { documents, categories } = await collectEntries(device, entries, companions, {
    categories: [],
    leadTimes: STANDARD_LEAD_TIMES,
    createdAt: `${today}T10:00:00.000Z`,
  });

  const options = { now: new Date(today), hour: 9, summary: (_, title) => title };
  expect(writeCalendar(documents, options)).toContain('DTSTART;VALUE=DATE:20310601');
  const { index } = await planExport(documents, categories);
  expect(index).toMatch(/Паспорт.*2031-06-01/);
});

test("a passport's machine-readable lines are read", async () => {
  const words = [
    'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
    'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
  ].map((text, line) => ({
    text,
    confidence: 1,
    box: { x: 0.05, y: 0.8 + line * 0.06, width: 0.9, height: 0.04 },
  }));
  const engine = {
    sheetSizes: async () => [{ width: 1400, height: 1000 }],
    readText: async () => ({ origin: 'ocr', aspect: 1.4, words }),
  };
  expect(await readDocument(engine, [{ mime: 'image/jpeg' }], { today })).toMatchObject({
    expiry: { date: '2012-04-15' },
    number: 'L898902C3',
  });
});

test('Russian has its three plural forms', async () => {
  await startLanguage(['ru-RU']);
  expect([21, 3, 11].map((count) => formatPeriod({ count, unit: 'day' }))).toEqual([
    '21 день',
    '3 дня',
    '11 дней',
  ]);
});
