import { makePdf, makePhoto } from '../support/files';
import { addDocument, button, field, fillForm, pickFiles, saveForm } from './support/editor';
import { passFirstLaunch } from './support/firstLaunch';
import { expect, test } from './support/fixtures';
import { BACKUP_PASSWORD, createBackupBytes } from './support/stock';

test('everything is still there after the browser restarts', async ({ profile }) => {
  const before = await profile.launch();
  await passFirstLaunch(before);
  await addDocument(before, {
    title: 'Passport',
    category: 'Identity',
    expiry: '2071-03-14',
    files: [{ name: 'passport.jpg', bytes: await makePhoto() }],
  });

  const page = await profile.launch();
  await page.goto('/');
  await page.getByRole('link', { name: /^Passport.*Identity/ }).click();
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  await expect(page.getByRole('list', { name: 'Reminders' }).getByRole('listitem')).toHaveCount(3);
});

test('a second tab offers to take over, and only one ever has the vault', async ({
  app,
  context,
}) => {
  await addDocument(app, { title: 'Lease' });
  const second = await context.newPage();
  await second.goto('/');
  await expect(button(second, 'Use it here')).toBeVisible();
  await expect(button(second, 'Add document')).toBeHidden();

  await button(second, 'Use it here').click();
  await addDocument(second, { title: 'Warranty' });
  await expect(button(app, 'Use it here')).toBeVisible();
  await expect(app.getByText('Lease')).toBeHidden();

  await second.close();
  await button(app, 'Use it here').click();
  await button(app, 'Edit').waitFor();
  await app.goto('/');
  await expect(app.getByRole('link', { name: /^(Lease|Warranty)/ })).toHaveCount(2);
});

test('a full disk gets a clear message, and the draft stays', async ({ profile, baseURL }) => {
  const page = await profile.launch();
  await passFirstLaunch(page);
  await button(page, 'Add document').click();
  await fillForm(page, { title: 'Policy', category: 'Insurance', expiry: '2071-03-14' });
  const policy = { name: 'policy.pdf', bytes: await makePdf({ sizeBytes: 12_000_000 }) };
  const browser = await page.context().newCDPSession(page);

  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 10_000_000 });
  await pickFiles(page, 'PDF', policy);
  await expect(page.getByText('This device is out of space')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Policy');

  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL! });
  await pickFiles(page, 'PDF', policy);
  await saveForm(page);
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
});

for (const workerName of ['files', 'crypto']) {
  test(`a file is refused while the ${workerName} worker fails to load, and accepted afterwards`, async ({
    page,
  }) => {
    const policy = { name: 'policy.pdf', bytes: await makePdf({ sizeBytes: 1_000_000 }) };
    await page.route(`**/${workerName}-*.js`, (route) => route.abort());
    await passFirstLaunch(page);
    await button(page, 'Add document').click();

    await pickFiles(page, 'PDF', policy);
    await expect(page.getByText('Part of the app did not load')).toBeVisible();

    await page.unrouteAll();
    await pickFiles(page, 'PDF', policy);
    await expect(page.getByText('Page 1 of 1')).toBeVisible();
  });
}

test('a valid backup is not called damaged when the crypto worker fails to load', async ({
  app,
}) => {
  const pdf = await makePdf({ sizeBytes: 1_000_000 });
  const bytes = await createBackupBytes([{ title: 'Policy', pages: [pdf] }]);
  await app.route('**/crypto-*.js', (route) => route.abort());

  await pickFiles(app, 'Restore a backup', { name: 'policy.vaultbackup', bytes });
  await field(app, 'Password').fill(BACKUP_PASSWORD);
  await button(app, 'Continue').click();

  await expect(app.getByText('Part of the app did not load')).toBeVisible();
});

test('where the browser may clear the vault, Home leads to a backup', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => false));
  await passFirstLaunch(page);
  await addDocument(page, { title: 'Lease' });
  await page.goto('/');
  await button(page, 'Protect it').click();
  await expect(page.getByText('To install the app')).toBeVisible();
  await button(page, 'Make a backup').click();
  await expect(button(page, 'Create backup')).toBeVisible();
});

test("the self-check passes on the browser's adapters, and tells nothing of the vault", async ({
  app,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await addDocument(app, { title: 'Lease' });
  await app.goto('/settings');
  await app.getByRole('button', { name: 'Self-check' }).click();
  await button(app, 'Run the check').click();
  await button(app, 'Copy the report').click();
  await app.getByText('Report copied').waitFor();

  const report = await app.evaluate(() => navigator.clipboard.readText());
  expect(report.match(/: passed/g), report).toHaveLength(6);
  expect(report).not.toContain('Lease');
  await expect(app.getByText('Every part works on this device.')).toBeVisible();
  await app.goto('/');
  await expect(app.getByRole('link', { name: 'Lease' })).toBeVisible();
});
