import { expect, test } from 'vitest';
import { readList } from '../../support/lists';

const WARRACKER_HEADER =
  'ProductName,PurchaseDate,IsLifetime,WarrantyDurationYears,WarrantyDurationMonths,ExpirationDate';

test.each([WARRACKER_HEADER.toUpperCase(), WARRACKER_HEADER.toLowerCase()])(
  'computes the expiry from the term columns of %s',
  async (header) => {
    const { documents } = await readList(`${header}\nDrill,2025-08-31,FALSE,1,6,`);
    expect(documents).toMatchObject([
      { title: 'Drill', category: 'Warranty', expiryDate: '2027-02-28' },
    ]);
  },
);

test.each(['VALIDUNTIL', 'warrantyexpires', 'Dateofexpiry', 'RENEWALDATE'])(
  'matches %s as the expiry column',
  async (columnName) => {
    const { documents } = await readList(
      `Title,Inspected,${columnName}\nBoiler,2026-01-15,2030-05-14`,
    );
    expect(documents).toMatchObject([{ expiryDate: '2030-05-14' }]);
  },
);

test.each(['Invalid', 'Determination'])('does not split the single word %s', async (columnName) => {
  const { documents } = await readList(`Title,${columnName},Expiry\nVisa,2026-01-15,2030-05-14`);
  expect(documents).toMatchObject([{ expiryDate: '2030-05-14', details: [{ label: columnName }] }]);
});
