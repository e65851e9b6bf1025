import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { commandLineIn } from '../support/commandLine';
import { makePdf, makePhoto } from '../support/files';
import { outsideBackup, PASSWORD, readFromOutside } from '../support/outsideBackup';
import { chooseNewPassword, openBackupScreen, pickBackup, restoreBackup } from './support/backup';
import { addDocument, button } from './support/editor';
import { passFirstLaunch } from './support/firstLaunch';
import { expect, test } from './support/fixtures';
import { enterPin, launchWithPin, leaveFor, unlockHeading } from './support/lock';

const DAMAGED = "Can't open backup: wrong password or damaged file";

const row = (page, title) => page.getByRole('link', { name: new RegExp(`^${title}`) }).first();

/** Otherwise the line about the browser's storage would stand on Home in place of ours. */
const keepStorage = (page) =>
  page.addInitScript(() => {
    navigator.storage.persist = navigator.storage.persisted = async () => true;
  });

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), chooseNewPassword(page)]);
  await file.saveAs(test.info().outputPath(name));
  return test.info().outputPath(name);
}

async function backUp(page, name) {
  await page.goto('/backup');
  await button(page, 'Create backup').click();
  return download(page, name);
}

test('check 9: Backup round trip', async ({ app }) => {
  const photo = async (name) => ({
    name: `${name}.jpg`,
    bytes: await makePhoto({ lines: [name] }),
  });
  const pdf = async (name) => ({ name: `${name}.pdf`, bytes: await makePdf({ lines: [name] }) });
  const documents = [
    { title: 'Passport', expiry: '2091-03-01', files: [await photo('front'), await photo('back')] },
    {
      title: 'Car insurance',
      category: 'Insurance',
      expiry: '2090-06-15',
      files: [await pdf('car')],
    },
    { title: 'Lease', files: [await pdf('lease')] },
    { title: 'Payslip', files: [await pdf('pay')] },
    { title: 'Diploma', files: [await pdf('diploma')] },
  ];
  for (const document of documents) {
    await addDocument(app, document);
    await button(app, 'Back').click();
  }
  const backup = await backUp(app, 'before');

  await app.goto('/settings');
  await button(app, 'Delete all data').click();
  await app.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(app, 'Delete all data').click();
  await button(app, 'Accept').waitFor();
  await passFirstLaunch(app);
  await restoreBackup(app, backup);

  for (const { title, expiry } of documents) {
    await row(app, title).click();
    await expect(app.getByRole('img', { name: 'Page 1' })).toBeVisible();
    const reminders = app.getByRole('list', { name: 'Reminders' }).getByRole('listitem');
    await expect(reminders).toHaveCount(expiry ? 3 : 0);
    await button(app, 'Back').click();
  }
  const { pagesOf } = readFromOutside(await backUp(app, 'after'));
  for (const { title, files } of documents) {
    expect(pagesOf(title)).toEqual(files.map(({ bytes }) => Buffer.from(bytes)));
  }
  // The file that was restored counts as the last backup.
  await expect(app.getByText('No document has changed since then')).toBeVisible();
});

test('check 10: Wrong backup password', async ({ app }) => {
  await restoreBackup(app, outsideBackup([{ title: 'Mine' }]));
  await openBackupScreen(app);

  await pickBackup(app, 'Import backup', outsideBackup([{ title: 'Theirs' }]), 'tulip-42y');

  await expect(app.getByText(DAMAGED)).toBeVisible();
  await app.goto('/');
  await expect(row(app, 'Mine')).toBeVisible();
  await expect(row(app, 'Theirs')).toBeHidden();
});

test('a backup from pack merges in the browser, and one from the browser opens with extract', async ({
  app,
}, { outputDir }) => {
  const run = commandLineIn(outputDir);
  const policy = await makePdf({
    lines: ['Certificate of motor insurance', 'Expiry date: 27 January 2034'],
  });
  mkdirSync(outputDir, { recursive: true });
  writeFileSync(`${outputDir}/Car.pdf`, policy);
  expect(run('pack', 'Car.pdf', '--out', 'packed')).toMatchObject({ status: 0, stderr: '' });

  await pickBackup(app, 'Restore a backup', `${outputDir}/packed`);
  await button(app, 'Merge').click();
  await button(app, 'Done').click();
  const backup = await backUp(app, 'saved');

  expect(JSON.parse(run('list', backup, '--json').stdout)).toMatchObject([
    { expiryDate: '2034-01-27', dateUnchecked: true },
  ]);
  expect(run('extract', backup, 'out').status).toBe(0);
  expect(readFileSync(`${outputDir}/out/Insurance/Car.pdf`)).toEqual(Buffer.from(policy));
});

test('Replace all says what it will remove, and checking a backup imports nothing', async ({
  app,
}) => {
  const other = outsideBackup([{ title: 'Theirs', pages: ['page'] }], { deflate: true });
  await restoreBackup(app, outsideBackup([{ title: 'Mine' }, { title: 'Mine too' }]));
  await openBackupScreen(app);

  await pickBackup(app, 'Check a backup', other);
  await expect(app.getByRole('heading', { name: 'This backup opens' })).toBeFocused();
  await button(app, 'Done').click();

  await pickBackup(app, 'Import backup', other);
  await button(app, 'Replace all').click();
  await expect(app.getByRole('dialog')).toContainText('It removes 2 documents');
  await button(app, 'Replace all').click();
  await expect(app.getByText('Added1Updated0Unchanged0Removed2')).toBeVisible();
  await button(app, 'Done').click();
  await expect(row(app, 'Theirs')).toBeVisible();
  await expect(row(app, 'Mine')).toBeHidden();
});

test('a backup needs the PIN, counts only once confirmed, and its password is asked about later', async ({
  page,
}) => {
  await page.clock.install();
  await keepStorage(page);
  await launchWithPin(page);
  await openBackupScreen(page);
  await button(page, 'Create backup').click();
  await enterPin(page);
  await page.getByLabel('Password', { exact: true }).fill('tulip-4');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Use at least 8 characters',
    "The passwords don't match",
  ]);
  await download(page, 'saved');

  await leaveFor(page, 600);
  await unlockHeading(page).waitFor();
  await enterPin(page);
  await expect(page.getByText('None yet')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText(/^today · 0 documents/)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 92 * 86_400_000);
  await page.goto('/');
  await enterPin(page);
  await restoreBackup(page, outsideBackup([{}]));
  await button(page, 'Try it').click();
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Continue').click();
  await expect(page.getByText('Do you still know your backup password?')).toBeHidden();
});

test('automatic backups go to the chosen folder, and a failure shows on Home', async ({
  profile,
  baseURL,
}) => {
  const page = await profile.launch({ baseURL });
  await page.clock.install();
  await keepStorage(page);
  // No test can answer the system's folder dialog, so it is handed a folder of the origin's own.
  await page.addInitScript(() => {
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle('Backups', { create: true });
  });
  const copies = () =>
    page.evaluate(async () => Array.fromAsync((await showDirectoryPicker()).keys()));
  await passFirstLaunch(page);
  await restoreBackup(page, outsideBackup(Array(5).fill({})));

  await expect(page.getByText("5 documents aren't backed up")).toBeVisible();
  await button(page, 'Back up').click();
  await page.getByRole('switch', { name: 'Automatic backups' }).click();
  await chooseNewPassword(page);
  await expect(page.getByText(/^today · 5 documents/)).toBeVisible();
  expect(await copies()).toEqual([expect.stringMatching(/\.vaultbackup$/)]);

  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('Backups', { recursive: true }),
  );
  await page.clock.setSystemTime(Date.now() + 2 * 86_400_000);
  await page.goto('/');
  const failure = page.getByText("The automatic backup failed. Can't reach the backup folder.");
  await expect(failure).toBeVisible();

  expect(await copies()).toEqual([]);
  await button(page, 'Try again').click();
  await expect(failure).toBeHidden();
  expect(await copies()).toHaveLength(1);
});
