import { makePdf } from '../support/files';
import {
  addDocument,
  asPayload,
  button,
  field,
  fillForm,
  openFileChooser,
  saveForm,
} from './support/editor';
import { passFirstLaunch } from './support/firstLaunch';
import { expect, test } from './support/fixtures';
import { enterPin, launchWithPin, leaveFor, unlockHeading } from './support/lock';

const lease = async () => ({ name: 'lease.pdf', bytes: await makePdf({ lines: ['A lease'] }) });

async function expectDraft(page) {
  await expect(field(page, 'Title')).toHaveValue('Half typed');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
}

test('a draft survives Back, a reload and the browser being killed', async ({
  profile,
  baseURL,
}) => {
  let page = await profile.launch({ baseURL });
  await passFirstLaunch(page);
  await button(page, 'Add document').click();
  await fillForm(page, { title: 'Half typed', category: 'Work' });
  await fillForm(page, { files: [await lease()] });
  await expectDraft(page);

  await page.goBack();
  await button(page, 'Add document').click();
  await expectDraft(page);
  await page.reload();
  await expectDraft(page);

  await profile.kill();
  page = await profile.launch({ baseURL });
  await page.goto('/add');
  await expectDraft(page);
  await saveForm(page);
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
});

test('a draft, and the file being picked, survive auto-lock', async ({ page }) => {
  await page.clock.install();
  await launchWithPin(page);
  await button(page, 'Add document').click();
  await fillForm(page, { title: 'Half typed' });
  const chooser = await openFileChooser(page, 'PDF');
  await leaveFor(page, 600);
  await unlockHeading(page).waitFor();
  await chooser.setFiles(
    [await lease(), { name: 'empty.pdf', bytes: new Uint8Array() }].map(asPayload),
  );

  await enterPin(page);
  await expectDraft(page);
  await expect(page.getByRole('alert')).toContainText('empty.pdf');
});

test('leaving asks only where something changed, and Discard leaves the document whole', async ({
  app,
}) => {
  await addDocument(app, { title: 'Lease', files: [await lease()] });
  await button(app, 'Edit').click();
  await button(app, 'Close').click();

  await button(app, 'Edit').click();
  await button(app, 'Remove page').click();
  await fillForm(app, { title: 'Half typed' });
  await button(app, 'Close').click();
  await button(app, 'Keep editing').click();
  await app.goBack();
  await button(app, 'Back').click();
  await button(app, 'Finish').click();
  await expect(field(app, 'Title')).toHaveValue('Half typed');

  await button(app, 'Close').click();
  await button(app, 'Discard').click();
  await app.getByRole('link', { name: 'Lease' }).waitFor();
  await expect(button(app, 'Finish')).toBeHidden();
  await app.reload();
  await app.getByRole('link', { name: 'Lease' }).click();
  await expect(app.getByRole('img', { name: 'Page 1' })).toBeVisible();
});
