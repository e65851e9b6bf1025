import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { readList } from '../../support/lists';

const HEADER = ['Title', 'Category', 'Expiry date', 'Number', 'Notes', 'Shelf'];
const ROWS = [
  [
    'Résidence card',
    'Identity',
    '2031-03-14',
    '00123456',
    'Renew early, "by post"\nor online',
    'A',
  ],
  ['Car policy', 'Insurance', '2027-02-03', 'PX-99', '', ''],
  ['Diploma', 'School', '', '', '', ''],
];

const csv = (rows = [HEADER, ...ROWS], config = {}) =>
  Papa.unparse(rows, { newline: '\n', ...config });
const withDates = (...dates) =>
  csv([HEADER, ...ROWS.map((row, index) => row.with(2, dates[index] ?? ''))]);
const expiries = async (...args) =>
  (await readList(...args)).documents.map((each) => each.expiryDate);

test('a clean list gives its documents, with unknown columns as extra details', async () => {
  expect(await readList(csv())).toMatchObject({
    skipped: [],
    documents: [
      {
        title: 'Résidence card',
        category: 'Identity',
        expiryDate: '2031-03-14',
        number: '00123456',
        notes: 'Renew early, "by post"\nor online',
        details: [{ label: 'Shelf', value: 'A' }],
        pages: [],
        reminderOffsets: [30, 7, 1],
      },
      { title: 'Car policy', category: 'Insurance', expiryDate: '2027-02-03', details: undefined },
      { title: 'Diploma', category: 'School', expiryDate: undefined },
    ],
  });
});

test.each(
  Object.entries({
    semicolons: csv(undefined, { delimiter: ';' }),
    tabs: csv(undefined, { delimiter: '\t' }),
    'every cell quoted, from Windows': csv(undefined, { quotes: true, newline: '\r\n' }),
    'old Mac line ends': csv(undefined, { newline: '\r' }),
    'mixed line ends': csv().replace('\n', '\r\n'),
    'a byte-order mark': `\ufeff${csv()}`,
    "Excel's Unicode text": Buffer.from(`\ufeff${csv(undefined, { delimiter: '\t' })}`, 'utf16le'),
    'spaces after separators': csv(undefined, { delimiter: ', ', quotes: true }),
    'a line that names the separator': `sep=;\n${csv(undefined, { delimiter: ';' })}`,
    'a title with commas above': `Documents\nOurs, the car's, the flat's\n\n${csv(undefined, { delimiter: ';' })}`,
    'a dated note above': `Last checked,2026-12-01\n${csv()}`,
    'empty rows and an empty column': csv(
      [HEADER, [], ...ROWS, [' ', '']].map((row) => ['', ...row, '']),
    ),
    'capitals in the header': csv([HEADER.map((name) => name.toUpperCase()), ...ROWS]),
    'names as a program writes them': csv([
      HEADER.map((name) => name.toLowerCase().replace(' ', '_')),
      ...ROWS,
    ]),
    'the header repeated': csv([HEADER, ROWS[0], HEADER, ...ROWS.slice(1)]),
    'the columns reversed': csv([HEADER, ...ROWS].map((row) => row.toReversed())),
    'separate accents and no-break spaces': csv().normalize('NFD').replace('Car ', 'Car\u00a0'),
    'a number guarded from Excel': csv().replace('00123456', '="00123456"'),
    'dates with dots': withDates('14.03.2031', '3.2.2027', '-'),
    'dates with the month first': withDates('3/14/2031', '2/3/2027', '0001-01-01'),
    'two-digit years': withDates('14/03/31', '03/02/27'),
    'month names': withDates('14 März 2031', 'Feb 3, 2027'),
    'serial numbers': withDates('47921', '46421.0'),
    'times of day': withDates('2031-03-14T23:30:00Z', '2027-02-03 00:00'),
  }),
)('a list with %s gives the same as a clean one', async (_, saved) => {
  expect(await readList(saved)).toEqual(await readList(csv()));
});

test.each([
  'Document,Type,Valid until (dd/mm/yyyy),Policy No.,Provider,Owner,Comments',
  'Documento,Categoría,Fecha de caducidad,Nº de póliza,Aseguradora,Titular,Observaciones',
  "Intitulé,Catégorie,Date d'expiration,N° de contrat,Assureur,Titulaire,Remarques",
  'Bezeichnung,Kategorie,Gültig bis,Vertragsnummer,Anbieter,Inhaber,Bemerkungen',
  'Titolo,Categoria,Data di scadenza,Numero polizza,Compagnia,Intestatario,Note',
  'Título,Categoria,Data de validade,Número,Seguradora,Titular,Observações',
  'Название,Категория,Срок действия,Номер,Кем выдан,Владелец,Примечание',
])('the columns are known in %s', async (header) => {
  const { documents } = await readList(
    `${header}\nPolicy,Versicherung,31.01.2028,007,Mutual,Car,Yearly`,
  );
  expect(documents).toMatchObject([
    {
      title: 'Policy',
      category: 'Insurance',
      expiryDate: '2028-01-31',
      number: '007',
      issuer: 'Mutual',
      belongsTo: 'Car',
      notes: 'Yearly',
    },
  ]);
});

test('columns that only sound like a field stay extra details', async () => {
  const { documents } =
    await readList(`No,Name,Document,Days until expiry,Expired,Phone number,Issue date,Exp.
1,Me,Passport,12000,no,555 0100,2021-03-14,2031-03-14
2,Car,Permit,3,yes,555 0101,2026-01-10,2027-01-10`);
  expect(documents[0]).toMatchObject({
    title: 'Passport',
    belongsTo: 'Me',
    number: undefined,
    startDate: '2021-03-14',
    expiryDate: '2031-03-14',
  });
  expect(documents[0].details.map(({ label }) => label)).toEqual([
    'No',
    'Days until expiry',
    'Expired',
    'Phone number',
  ]);
});

test('a list without a header loses no row', async () => {
  const { documents } = await readList('Insurance,2031-03-14\nContract,\nLease,2028-01-31');
  expect(documents.map(({ title }) => title)).toEqual(['Insurance', 'Contract', 'Lease']);
});

describe('day or month first', () => {
  const open = 'Title,Expires\nA,2028-01-02\nB,03/04/2028\nC,05/06/2029';

  test('is asked, with no documents, where no value settles it', async () => {
    expect(await readList(open)).toMatchObject({
      documents: [],
      question: { column: 'Expires', row: 3, value: '03/04/2028' },
    });
    expect(await expiries(open, 'day-first')).toEqual(['2028-01-02', '2028-04-03', '2029-06-05']);
    expect(await expiries(open, 'month-first')).toEqual(['2028-01-02', '2028-03-04', '2029-05-06']);
  });

  test('is settled by one value at the very end, whatever the answer', async () => {
    expect((await expiries(`${open}\nD,12/13/2030`, 'day-first'))[1]).toBe('2028-03-04');
  });

  test('is asked where the values contradict each other', async () => {
    expect((await readList(`${open}\nD,12/13/2030\nE,13/12/2030`)).question).toBeDefined();
  });
});

test('a start and a term give the expiry, and a month its last day', async () => {
  const list = `Item,Purchased,Warranty (months),Expires
A,2026-08-31,6,
B,2024-02-29,1 year,
C,2026-01-01,24,2029-05-05
D,,,02/2028
E,2026-01-01,lifetime,
F,2026-01-01,12,never`;
  expect(await expiries(list)).toEqual([
    '2027-02-28',
    '2025-02-28',
    '2029-05-05',
    '2028-02-29',
    undefined,
    undefined,
  ]);
});

test('each row that is not taken is listed with its place and reason', async () => {
  const { documents, skipped } = await readList(`Title,Expires,Price
Good,2028-01-31,1

Impossible,30 February 2028,1
,2028-01-31,1
Shifted, by a comma,2028-01-31,1
Vague,2028,1
Total,,5`);
  expect(documents.map(({ title }) => title)).toEqual(['Good']);
  expect(skipped).toEqual([
    '4 row-no-date',
    '5 row-no-title',
    '6 row-too-wide',
    '7 row-no-date',
    '8 row-total',
  ]);
  expect((await readList('Title,Expiry date\nA,soon')).skipped).toEqual(['2 row-no-date']);
});

test('a number that was saved as an amount gets its digits back, unless they are lost', async () => {
  const { documents, skipped } = await readList(
    'Title,Number\nA,4200.0\nB,4.2E+03\nC,12E45\nD,1.23457E+15',
  );
  expect(documents.map(({ number }) => number)).toEqual(['4200', '4200', '12E45']);
  expect(skipped).toEqual(['5 row-number-rounded']);
});

test('a title or notes past the limit lose no letter', async () => {
  const [title, notes] = ['t'.repeat(130), 'n'.repeat(4100)];
  const [document] = (await readList(`Title,Notes\n${title},${notes}`)).documents;
  expect(document.title).toHaveLength(120);
  const [whole, ...more] = document.details.map(({ value }) => value);
  expect([whole, document.notes + more.join('')]).toEqual([title, notes]);
});

test('a long list is read whole, quoted line breaks and all', async () => {
  const rows = Array.from({ length: 1500 }, (_, index) => [
    `Row ${index}`,
    `${index}\n${'x'.repeat(1500)}`,
  ]);
  const { documents } = await readList(csv([['Title', 'Notes'], ...rows], { newline: '\r\n' }));
  expect(documents.map(({ title, notes }) => [title, notes])).toEqual(rows);
});

test.each([
  ['file-empty', ''],
  ['list-empty', 'Title,Expires\n'],
  ['list-encoding', Buffer.from(csv(), 'latin1')],
  ['list-quotes', 'Title,Expires\n"Open,2028-01-31\nSwallowed,2029-01-31'],
  ['list-too-large', `Title\n${'a\n'.repeat(100_100)}`],
  ['list-too-large', `Title\n${'a,'.repeat(2_000_000)}`],
  ['list-too-large', `Title,Tax due,MOT due\n${'a,46421,46421\n'.repeat(50_100)}`],
  ['list-other-spreadsheet', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['list-is-backup', '{"format":"vault-backup","version":1}'],
  ['list-is-page', '%PDF-1.7'],
  ['list-unknown-json', '[{"title":"Passport"}]'],
])('a file is refused as %s', (code, content) =>
  expect(readList(content)).rejects.toMatchObject({ code }),
);
