import { expect, test } from 'vitest';
import { withRole } from '@/formats/lists';
import { readList } from '../../support/lists';

/** Each document as "title expiry", then each skipped row. */
async function outline(...lines) {
  const { documents, skipped } = await readList(lines.join('\n'));
  return [...documents.map(({ title, expiryDate = '-' }) => `${title} ${expiryDate}`), ...skipped];
}

test('a row gives a document for each thing that expires', async () => {
  expect(
    await outline(
      'Reg,MOT due,Tax due date,Insurance expiry',
      'Van,14/03/2027,01/04/2027,30/06/2027',
      'Car,,soon,20/05/2027',
      'Trailer,n/a,,',
    ),
  ).toEqual([
    'Van – MOT 2027-03-14',
    'Van – Tax 2027-04-01',
    'Van – Insurance 2027-06-30',
    'Car – Insurance 2027-05-20',
    'Trailer -',
    '3 row-no-date',
  ]);
});

test.each([
  'Name,Passport no.,Passport expiry,Visa no.,Visa expiry',
  'Name,Passport no.,Expiry (Passport),Visa no.,Expiry (Visa)',
  ',Passport,,Visa,\nName,Number,Expiry,Number,Expiry',
  'Name,Passport,,Visa,\n,Number,Expiry,Number,Expiry',
])("the passport's number is not the visa's under %j", async (header) => {
  expect((await readList(`${header}\nMe,P1,2031-03-14,V1,2027-05-01`)).documents).toMatchObject([
    { title: 'Me – Passport', expiryDate: '2031-03-14', number: 'P1', details: undefined },
    { title: 'Me – Visa', expiryDate: '2027-05-01', number: undefined, details: [{ value: 'V1' }] },
  ]);
});

test.each([
  'Name,Last renewal date,Next renewal date\nLease,2026-02-14,2027-02-14',
  'Name,Previous expiry,Renewal reminder,New expiry\nLease,2026-02-14,2027-01-14,2027-02-14',
  'Name,Validity (from),Validity (to)\nLease,2026-02-14,2027-02-14',
  'Name,Expiry (old),Expiry (new)\nLease,2026-02-14,2027-02-14',
  'Name,Contract end,Renewal date\nLease,2027-02-14,2027-02-15',
  'Nome,Validade do alvará\nLease,14/02/2027',
  'productname,expirationdate\nLease,2027-02-14',
  'Name,Amount due,Payment due\nLease,45000,2027-02-14',
  'Name,Renewal date,Expiry date,Next payment\nLease,2027-01-01,2027-02-14,2027-01-20',
  'Name,Start,Term (months),Next service\nLease,2026-02-14,12,2026-08-01',
  'Name,Number,Validity,\n,,From,To\nLease,L1,2026-02-14,2027-02-14',
  'Документ,Номер,Срок действия,\nДокумент,Номер,с,по\nLease,L1,2026-02-14,2027-02-14',
  'Name,Period of cover\nLease,15/02/2026 - 14/02/2027',
  'Name,Expiry\nLease,"February 15, 2026 → February 14, 2027"',
  'Название,Срок\nLease,до 14.02.2027',
  'Title,Surname,Document,Runs out\nMr,Me,Lease,2027-02-14',
  'Holder,Type,Expires\nMe,Lease,2027-02-14',
  'Thing,Insurance,Expires\nLease,2026-06-30,2027-02-14',
  'Timestamp,Email,Which is it?,Expires\n2026-01-03 14:05,me@example.com,Lease,2027-02-14',
  'HB.purchase_date,HB.warranty_expires,HB.sold_date,HB.url,HB.name\n2026-02-14,2027-02-14,,/item/1,Lease',
])('the title and the expiry are found in %j', async (list) => {
  expect(await outline(list)).toEqual(['Lease 2027-02-14']);
});

test('each of two columns "Expiry" goes with the one before it', async () => {
  expect(
    await outline('Name,Passport,Expiry,Visa,Expiry', 'Me,P1,2031-03-14,V1,2027-05-01'),
  ).toEqual(['Me – Passport 2031-03-14', 'Me – Visa 2027-05-01']);
});

test('a first row of known words is not taken into the header', async () => {
  expect(await outline('Document,,Expires', 'Insurance,Policy,never')).toEqual(['Insurance -']);
});

test('a status does not stand in for missing titles', async () => {
  expect(await outline('Expires,Status', '2027-02-14,active', '2028-02-14,active')).toEqual([
    'list list-no-titles',
  ]);
});

test('a second table below the first is read by its own header', async () => {
  expect(
    await outline(
      'Document,Issued,Expires',
      'Passport,2021-03-14,2031-03-14',
      '',
      'Policy,Expires,Start date',
      'Home,2027-01-31,2026-02-01',
    ),
  ).toEqual(['Passport 2031-03-14', 'Home 2027-01-31']);
});

test('headings and footnotes are listed, and a title alone is a document', async () => {
  expect(
    await outline('Document,Number,Expires', 'IDENTITY', 'Diploma', 'Updated: May', '* ask first'),
  ).toEqual(['Diploma -', '2 row-remark', '4 row-remark', '5 row-remark']);
});

test('1.03.27 without its dots is no serial date in 1928', async () => {
  expect(await outline('Name,Expires', 'Lease,10327')).toEqual(['2 row-no-date']);
});

test('a date beside "lifetime" stays as a detail', async () => {
  const { documents } = await readList('Item,Lifetime,Expires\nPan,yes,2028-01-01');
  expect(documents).toMatchObject([
    { expiryDate: undefined, details: [{ value: 'yes' }, { value: '2028-01-01' }] },
  ]);
});

test("the owner's first expiry column replaces the guess, and the next is added", () => {
  const columns = ['expiryDate', 'detail', 'detail'].map((role) => ({ name: '', role }));
  const chosen = withRole(withRole({ columns }, 1, 'expiryDate'), 2, 'expiryDate');
  expect(chosen.columns.map(({ role }) => role)).toEqual(['detail', 'expiryDate', 'expiryDate']);
});
