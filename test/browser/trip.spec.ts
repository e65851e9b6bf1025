import { button, field, fillForm, saveForm } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectListed, row } from './support/home';
import { stockVault } from './support/stock';

test("a family's passports are put in order before a trip", async ({ app }) => {
  await app.clock.setSystemTime('2027-01-07T10:24Z');
  await stockVault(
    app,
    { title: 'My passport', category: 'Identity', expiryDate: '2031-05-14' },
    { title: "Child's passport", category: 'Identity', expiryDate: '2028-01-24' },
    { title: "Partner's passport", category: 'Identity', expiryDate: '2027-10-18' },
    { title: 'Travel insurance', category: 'Insurance', expiryDate: '2027-07-15' },
  );
  await button(app, 'Year ahead').click();
  await expectListed(app, 'July', 'Travel insurance', 'October', "Partner's passport");

  await app.getByRole('button', { name: 'Trip check' }).click();
  await field(app, 'Leaving on').fill('10 July 2027');
  await field(app, 'Returning on').fill('2027-07-24');
  const verdict = app.getByRole('status');
  await expect(verdict).toContainText(
    "Renew 1 document firstPartner's passport expires on 18 Oct 2027.",
  );
  await expect(verdict).toContainText('2 documents are still valid on 24 Jan 2028');
  await expect(verdict).toContainText('Travel insurance expires on 15 Jul 2027.');
  await field(app, 'Months of validity needed').fill('7');
  await expect(verdict).toContainText('Renew 2 documents first');
  await field(app, 'Months of validity needed').fill('6');
  await expect(verdict).toContainText('Renew 1 document first');
  await button(app, 'Remind me on 10 Apr').click();
  await expect(verdict).toContainText('Reminder added for 10 Apr');
  await button(app, 'Back').click();
  await expect(app.getByRole('heading', { level: 2 })).toHaveText(['All documents']);

  await app.clock.setSystemTime('2027-04-10T09:00+01:00');
  await expect(app.getByRole('heading', { name: 'Expiring soon' })).toBeVisible();
  await expect(row(app, 'Partner')).toContainText('Time to renew: expires 18 Oct');
  await row(app, 'Partner').click();
  await button(app, 'Renew').click();
  await fillForm(app, { expiry: '2037-04-10' });
  await saveForm(app);

  await app.goto('/year');
  await expect(verdict).toContainText('3 documents are still valid on 24 Jan 2028');
  await expect(verdict).not.toContainText('Renew');
});
