import { expect, test } from 'vitest';
import { readList } from '../../support/lists';
import { workbookOf } from '../../support/workbook';

const HEADER = ['Title', 'Expiry date', 'Number'];
const CLEAN = 'Title,Expiry date,Number\nR&D pass,2031-03-14,00042';
const inline = (xml) => ({ type: 'inlineStr', xml: `<is>${xml}</is>` });

test.each(
  Object.entries({
    'a built-in date format': [['R&D pass', { value: 47921, format: 14 }, '00042']],
    'formats of its own': [
      [
        'R&D pass',
        { value: 47921.75, format: '[$-409]m/d/yy\\ h:mm;@' },
        { value: 42, format: '00000' },
      ],
    ],
    'a date without a format': [['R&D pass', 47921, '00042']],
    'a date as text': [['R&D pass', '14.3.2031', '00042']],
    'the dates of an old Mac': [
      ['R&D pass', { value: 46459, format: 14 }, '00042'],
      { date1904: true },
    ],
    formulas: [
      [
        { type: 'str', xml: '<f>X1</f><v>R&amp;D pass</v>' },
        { xml: '<f>X2+1</f><v>47921</v></c><c r="Z2">' },
        '00042',
      ],
    ],
    'text in runs': [
      [
        inline('<r><t>R&amp;D</t></r><r><t> </t></r><r><t>pass_x000D_</t></r><rPh><t>x</t></rPh>'),
        { type: 'd', xml: '<v>2031-03-14T00:00:00</v>' },
        inline('<t>00042</t>'),
      ],
    ],
  }),
)('a workbook with %s gives the same as a clean list', async (_, [row, options]) => {
  expect(await readList(workbookOf([{ rows: [['Papers'], [], HEADER, row] }], options))).toEqual(
    await readList(CLEAN),
  );
});

test('a long number keeps its digits, and a month means its last day', async () => {
  const rows = [HEADER, ['Card', { value: 46784, format: 17 }, 123456789012345]];
  expect((await readList(workbookOf([{ rows }]))).documents).toMatchObject([
    { expiryDate: '2028-02-29', number: '123456789012345' },
  ]);
});

test('every sheet with a list is taken, and the others are named', async () => {
  const { documents, skipped } = await readList(
    workbookOf([
      { name: 'Read me', rows: [['How to use this'], ['Fill in a row for each paper']] },
      { name: 'Home', rows: [HEADER, ['Lease', 47921]] },
      {
        name: 'Car',
        merged: 'A2:A3',
        rows: [
          ['Owner', ...HEADER],
          ['Van', 'Policy', 47921],
          [undefined, 'Permit', 47921],
        ],
      },
      { name: 'Old', state: 'hidden', rows: [HEADER, ['Gone', 40000]] },
      { name: 'Empty', rows: [] },
    ]),
  );
  expect(documents.map(({ title, belongsTo }) => [title, belongsTo])).toEqual([
    ['Lease', undefined],
    ['Policy', 'Van'],
    ['Permit', 'Van'],
  ]);
  expect(skipped).toEqual(['list, Old list-sheet-hidden', 'list, Read me list-no-titles']);
});

test('an error or a formula without a result is no empty date', async () => {
  const rows = [
    HEADER,
    ['A', 47921],
    ['B', { type: 'e', xml: '<v>#REF!</v>' }],
    ['C', { xml: '<f>B2+365</f><v/>' }],
  ];
  expect((await readList(workbookOf([{ rows }]))).skipped).toEqual([
    '3 row-no-date',
    '4 row-no-date',
  ]);
});
