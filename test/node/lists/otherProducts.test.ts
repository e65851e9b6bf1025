import { describe, expect, test } from 'vitest';
import { readList } from '../../support/lists';
import { zipOf } from '../../support/outsideBackup';
import { paperlessExport, paperlessFiles } from '../../support/paperless';

test("Warracker's CSV gives warranties, with the expiry counted where it is missing", async () => {
  const { documents, skipped } = await readList(
    `ProductName,PurchaseDate,IsLifetime,WarrantyDurationYears,WarrantyDurationMonths,WarrantyDurationDays,ExpirationDate,Status,PurchasePrice,SerialNumber,ProductURL,Tags,Vendor
"Kettle","2026-03-03","FALSE","2","0","0","2028-03-03","active","39.90","0071, 0072","","kitchen","Example Store"
"Drill","2025-08-31","FALSE","1","6","0","","","","","","",""
"Lamp","2026-01-01","FALSE","0","1","10","","","","","","",""
"\t=Pan","2020-05-05","TRUE","0","0","0","1970-01-01","active","","","","",""`,
  );
  expect(skipped).toEqual([]);
  expect(documents).toMatchObject([
    {
      title: 'Kettle',
      category: 'Warranty',
      startDate: '2026-03-03',
      term: { count: 2, unit: 'year' },
      expiryDate: '2028-03-03',
      number: '0071, 0072',
      issuer: 'Example Store',
      details: [
        { label: 'Status' },
        { label: 'Purchase Price', value: '39.90' },
        { label: 'Tags' },
      ],
    },
    { title: 'Drill', term: { count: 18, unit: 'month' }, expiryDate: '2027-02-28' },
    { title: 'Lamp', expiryDate: '2026-02-11' },
    { title: '=Pan', expiryDate: undefined },
  ]);
});

test("Homebox's old CSV takes its day order from the purchase dates", async () => {
  const { documents } = await readList(
    `Import Ref,Location,Labels,Quantity,Name,Description,Insured,Serial Number,Model Number,Manufacturer,Notes,Purchase From,Purchased Price,Purchased Time,Lifetime Warranty,Warranty Expires,Warranty Details,Sold To,Sold Price,Sold Time,Sold Notes
,Shed,Tools,1,Mower,Cordless,,0099,M-1,Example Works,Oil yearly,Example Store,12500,10/13/2026,,10/11/2028,,,,,`,
  );
  expect(documents).toMatchObject([
    {
      title: 'Mower',
      category: 'Warranty',
      startDate: '2026-10-13',
      expiryDate: '2028-10-11',
      number: '0099',
      issuer: 'Example Works',
      notes: 'Oil yearly',
    },
  ]);
});

test.each([',', '\t'])("Homebox's current export is read with %j", async (separator) => {
  const list = `HB.import_ref,HB.location,HB.asset_id,HB.archived,HB.name,HB.purchase_time,HB.model_number,HB.serial_number,HB.lifetime_warranty,HB.warranty_expires,HB.field.Colour
,Shed,000-001,false,Mower,2026-10-13,M-1,0099,false,2028-10-11,Green
,,,true,Axe,,,,true,0001-01-01,`;
  expect((await readList(list.replaceAll(',', separator))).documents).toMatchObject([
    {
      title: 'Mower',
      category: 'Warranty',
      expiryDate: '2028-10-11',
      number: '0099',
      archivedAt: undefined,
      details: [
        { label: 'Location', value: 'Shed' },
        { label: 'Asset id' },
        { label: 'Model number' },
        { label: 'Colour', value: 'Green' },
      ],
    },
    {
      title: 'Axe',
      expiryDate: undefined,
      archivedAt: expect.any(String),
      details: [{ label: 'Lifetime warranty' }],
    },
  ]);
});

describe("Paperless-ngx's export", () => {
  test('gives each document with its file, and a date field as the expiry', async () => {
    const { documents, skipped } = await readList(zipOf(paperlessFiles(), { deflate: true }));
    expect(documents).toMatchObject([
      {
        title: 'Car policy',
        category: 'Insurance',
        issuer: 'Example Mutual',
        number: '0042',
        startDate: '2026-01-28',
        expiryDate: '2027-01-27',
        notes: 'Get quotes first',
        details: [
          { label: 'Created', value: '2026-01-28' },
          { label: 'Tags', value: 'car, yearly' },
          { label: 'Cover', value: 'Full' },
        ],
        pages: [{ filePath: 'Police é.pdf' }],
      },
      {
        title: 'Fax',
        category: 'Other',
        expiryDate: undefined,
        pages: [{ filePath: 'Fax-archive.pdf' }],
      },
      { title: 'Outside', pages: [] },
    ]);
    expect(skipped).toEqual(['Binned row-in-trash', '../outside.pdf list-file-missing']);
  });

  test('gives the same with a split manifest, zipped on a Mac with its folder', async () => {
    const { shared, byDocument, files } = paperlessExport();
    const split = [
      ...files,
      ['manifest.json', JSON.stringify(shared)],
      ...byDocument.map((rows, index) => [`json/${index}-manifest.json`, JSON.stringify(rows)]),
      ['json/._0-manifest.json', '\0'],
    ].map(([path, content]) => [`export/${path}`.normalize('NFD'), content]);
    expect(await readList(zipOf(split))).toEqual(await readList(zipOf(paperlessFiles())));
  });

  test('takes no date of payment for the expiry', async () => {
    const made = paperlessExport();
    const isUnknownDate = ({ fields }) =>
      fields.data_type === 'date' && fields.name !== 'Purchase date';
    made.shared.find(isUnknownDate).fields.name = 'Paid on';
    expect((await readList(zipOf(paperlessFiles(made)))).documents[0].expiryDate).toBeUndefined();
  });

  test('guesses no expiry between two date fields with unknown names', async () => {
    const made = paperlessExport();
    made.shared.find(({ fields }) => fields.name === 'Purchase date').fields.name = 'Filed';
    expect((await readList(zipOf(paperlessFiles(made)))).documents[0].expiryDate).toBeUndefined();
  });
});
