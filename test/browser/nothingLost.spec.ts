import { makePdf } from '../support/files';
import { outsideBackup, PASSWORD } from '../support/outsideBackup';
import { addDocument, button, field, fillForm, pickFiles } from './support/editor';
import { passFirstLaunch } from './support/firstLaunch';
import { expect, test } from './support/fixtures';

async function openBackup(page, buttonName, bytes) {
  await pickFiles(page, buttonName, { name: 'copy.vaultbackup', bytes });
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Continue').click();
}

async function checkVault(page) {
  await page.goto('/check-vault');
  await button(page, 'Start the check').click();
}

/** Resolves once documents are written, with their COMMIT held back, or sent and not answered. */
function atCommit(page, send) {
  return page.evaluate((send) => {
    const { postMessage } = Worker.prototype;
    let writing = false;
    globalThis.reachedCommit = new Promise((resolve) => {
      Worker.prototype.postMessage = function (message, ...rest) {
        const sql = message?.data?.source ?? '';
        writing ||= sql.startsWith('INSERT INTO documents');
        const committing = writing && sql === 'COMMIT';
        if (committing) this.onmessage = resolve(undefined);
        if (!committing || send) postMessage.call(this, message, ...rest);
      };
    });
  }, send);
}

for (const send of [false, true]) {
  const when = send ? 'as it commits' : 'before it commits';

  test(`a browser killed during a save, ${when}, loses nothing`, async ({ profile }) => {
    let page = await profile.launch();
    await passFirstLaunch(page);
    const pdf = async (line) => ({ name: 'page.pdf', bytes: await makePdf({ lines: [line] }) });
    await addDocument(page, { title: 'Before', files: [await pdf('First')] });
    await button(page, 'Edit').click();
    await fillForm(page, { title: 'After', files: [await pdf('Second')] });
    await atCommit(page, send);
    await button(page, 'Save').click();
    await page.evaluate('reachedCommit');
    await profile.kill();

    page = await profile.launch();
    await page.goto('/');
    const row = await page.getByRole('link').innerText();
    expect(row).toMatch(send ? /^(Before|After)/ : /^Before/);
    await checkVault(page);
    await expect(page.getByText('Nothing is damaged')).toBeVisible();
    await expect(
      page.getByText(row.startsWith('After') ? '2 pages were read' : '1 page was read'),
    ).toBeVisible();
  });

  test(`a browser killed during a restore, ${when}, is wholly old or wholly new`, async ({
    profile,
  }) => {
    let page = await profile.launch();
    await passFirstLaunch(page);
    const bytes = await makePdf({ lines: ['Policy'] });
    await addDocument(page, { title: 'Old', files: [{ name: 'old.pdf', bytes }] });
    // More than SQLite's cache holds, so that the transaction spills into the database's file.
    const documents = Array.from({ length: 400 }, (_, index) => ({
      title: `New ${index}`,
      notes: '語'.repeat(2000),
      details: [{ label: 'More', value: '語'.repeat(2000) }],
      pages: index < 5 ? [bytes] : [],
    }));
    await page.goto('/backup');
    await openBackup(page, 'Import backup', outsideBackup(documents, { chunkSize: 2 ** 20 }));
    await atCommit(page, send);
    await button(page, 'Replace all').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Replace' }).click();
    await page.evaluate('reachedCommit');
    await profile.kill();

    page = await profile.launch();
    await page.goto('/');
    await page.getByRole('link').first().waitFor();
    const sides = new Set(
      (await page.getByRole('link').allInnerTexts()).map((row) => row.slice(0, 3)),
    );
    expect([...sides].join()).toMatch(send ? /^(Old|New)$/ : /^Old$/);
    await checkVault(page);
    await expect(page.getByText('Nothing is damaged')).toBeVisible();
    await expect(
      page.getByText(sides.has('New') ? '5 pages were read' : '1 page was read'),
    ).toBeVisible();
  });
}

test('Check vault names a damaged page and mends it from a backup', async ({ app }) => {
  const backup = outsideBackup([
    { title: 'Policy', pages: [await makePdf({ lines: ['Policy'] })] },
  ]);
  await openBackup(app, 'Restore a backup', backup);
  await button(app, 'Merge').click();
  await button(app, 'Done').click();
  await app.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('vault');
    for await (const file of folder.values()) {
      const writer = await file.createWritable({ keepExistingData: true });
      await writer.write({ type: 'write', position: 100, data: 'damage' });
      await writer.close();
    }
  });

  await checkVault(app);
  await expect(app.getByRole('heading', { name: '1 document is damaged' })).toBeVisible();
  await expect(app.getByRole('link', { name: 'Policy' })).toContainText('Page 1');
  await openBackup(app, 'Mend from a backup', backup);
  await expect(app.getByText('Nothing is damaged')).toBeVisible();
});
