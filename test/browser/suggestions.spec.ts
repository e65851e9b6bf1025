import { writeFile } from 'node:fs/promises';
import { launchOptions } from '../support/chromium';
import { makePdf } from '../support/files';
import { makePassportPhoto } from '../support/passport';
import { addDocument, button, field, fillForm, pickFiles, saveForm } from './support/editor';
import { passFirstLaunch } from './support/firstLaunch';
import { expect, test } from './support/fixtures';

const pdf = async (name, options = {}) => ({ name, bytes: await makePdf(options) });
const expiry = (page) => field(page, 'Expiry date');
const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('offline, a passport photo is saved with its date in five taps and no typing', async ({
  profile,
  baseURL,
}) => {
  // A film of one frame, for Chromium's fake camera.
  const film = test.info().outputPath('passport.mjpeg');
  await writeFile(film, await makePassportPhoto());
  const args = [...launchOptions.args, `--use-file-for-fake-video-capture=${film}`];
  const page = await profile.launch({ baseURL, args, serviceWorkers: 'allow' });
  await passFirstLaunch(page);
  await installed(page);
  await page.context().setOffline(true);

  await button(page, 'Add document').click();
  await button(page, 'Camera').click();
  await button(page, 'Take photo').click();
  await expect(expiry(page)).toHaveValue('15 Apr 2035', { timeout: 120_000 });
  await expect(page.getByRole('img', { name: '15 April 2035' })).toBeVisible();
  await page.getByRole('radio', { name: 'Identity' }).click();
  await expect(page.getByRole('checkbox', { name: '6 months' })).not.toBeChecked();
  await saveForm(page);
  await expect(page.getByText('15 Apr 2035')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Passport' })).toBeVisible();
});

test('reading never replaces an entry, and offers a choice where it is unsure', async ({ app }) => {
  await button(app, 'Add document').click();
  await fillForm(app, { title: 'Mine', expiry: '2030-01-01' });
  await fillForm(app, { files: [await pdf('policy.pdf')] });
  await button(app, 'Use 14 Mar 2031').waitFor();
  await expect(field(app, 'Title')).toHaveValue('Mine');
  await expect(expiry(app)).toHaveValue('2030-01-01');
  await expect(app.getByRole('radio', { name: 'Insurance' })).toBeChecked();

  await app.reload();
  await button(app, 'Start over').click();
  await button(app, 'Discard').click();
  await expect(field(app, 'Title')).toBeEmpty();
  await fillForm(app, {
    files: [await pdf('card.pdf', { lines: ['Membership card', 'Expiry date: 03/04/2031'] })],
  });
  await button(app, 'Use 4 Mar 2031').waitFor();
  await expect(expiry(app)).toBeEmpty();
  await button(app, 'Use 3 Apr 2031').click();
  await expect(expiry(app)).toHaveValue('3 Apr 2031');
});

test('typing replaces a suggested title, also when timers run late', async ({ app }) => {
  await button(app, 'Add document').click();
  await fillForm(app, { files: [await pdf('policy.pdf')] });
  await expect(expiry(app)).toHaveValue('14 Mar 2031');
  await app.clock.pauseAt(Date.now() + 60_000);

  await field(app, 'Title').focus();
  await app.keyboard.type('M');
  await app.clock.runFor(1);
  await app.keyboard.type('ine');

  await expect(field(app, 'Title')).toHaveValue('Mine');
});

test('a date that arrives out of sight is shown beside Save', async ({ app }) => {
  await button(app, 'Add document').click();
  await app.setViewportSize({ width: 390, height: 400 });
  await fillForm(app, { files: [await pdf('policy.pdf')] });
  await expect(app.getByText('Suggested expiry: 14 March 2031')).toBeInViewport();
});

test('Save does not wait for reading, and then stores no date', async ({ app }) => {
  const held = [];
  await app.context().route('**/engine/**', (route) => void held.push(route));
  await button(app, 'Add document').click();
  await fillForm(app, { files: [await pdf('home_policy.pdf')], category: 'Insurance' });
  await app.getByRole('progressbar', { name: 'Reading the page' }).waitFor();
  await saveForm(app);
  await app.context().route('**/engine/**', (route) => route.continue());
  await Promise.all(held.map((route) => route.continue()));
  await expect(app.getByRole('img', { name: 'Page 1' })).toBeVisible();

  await button(app, 'Edit').click();
  await expect(field(app, 'Title')).toHaveValue('Home policy');
  await expect(expiry(app)).toBeEmpty();
});

test('a blank, blurred, locked or damaged page leaves a form to fill by hand', async ({ app }) => {
  const hopeless = [
    [await pdf('blank.pdf', { lines: [] }), /No expiry was found/],
    [await pdf('locked.pdf', { password: 'secret' }), /has a password/],
    [{ name: 'blurred.jpg', bytes: await makePassportPhoto({ blur: 14 }) }, /No expiry was found/],
    [{ name: 'damaged.pdf', bytes: Buffer.from('%PDF-1.7\nnonsense\n%%EOF') }, /Can't read/],
  ];
  await button(app, 'Add document').click();
  for (const [index, [file, note]] of hopeless.entries()) {
    if (index > 0) await button(app, 'Remove page').click();
    await fillForm(app, { files: [file] });
    await expect(expiry(app)).toHaveAccessibleDescription(note, { timeout: 120_000 });
  }
  await fillForm(app, { title: 'By hand', category: 'Other', expiry: '2031-05-14' });
  await saveForm(app);
  await expect(app.getByText('14 May 2031')).toBeVisible();
});

test('an engine that dies leaves a form to fill by hand', async ({ app }) => {
  await app.context().route('**/engine/**', (route) => route.abort());
  await button(app, 'Add document').click();
  await fillForm(app, { files: [await pdf('policy.pdf')] });
  await expect(expiry(app)).toHaveAccessibleDescription(/Can't read/);
  await fillForm(app, { category: 'Other', expiry: '2031-05-14' });
  await saveForm(app);
  await expect(app.getByText('14 May 2031')).toBeVisible();
});

test("a photo's corners are found, and can be moved by key and by drag", async ({ app }) => {
  await button(app, 'Add document').click();
  await fillForm(app, { files: [{ name: 'photo.jpg', bytes: await makePassportPhoto() }] });
  await button(app, 'Crop').click();
  const corner = (name) => app.getByRole('slider', { name });
  await expect(corner('Top left')).toHaveAttribute('aria-valuetext', /^1\d% across, 1\d% down/);
  for (const name of ['Top left', 'Bottom left']) {
    for (let step = 0; step < 8; step += 1) await corner(name).press('Shift+ArrowRight');
  }
  await corner('Top right').hover();
  await app.mouse.down();
  await app.mouse.move(389, 0, { steps: 3 });
  await app.mouse.up();
  await expect(corner('Top right')).toHaveAttribute('aria-valuetext', '100% across, 0% down');

  await button(app, 'Done').click();
  const thumbnail = button(app, 'Enlarge page 1').locator('img').last();
  await expect
    .poll(() => thumbnail.evaluate((img) => img.naturalWidth / img.naturalHeight))
    .toBeLessThan(1);
});

test('many files are read and reviewed in one list, and twins are left out', async ({ app }) => {
  const held = await pdf('held.pdf', { lines: ['Held already'] });
  await addDocument(app, { title: 'Old lease', files: [held] });
  await app.goto('/add');
  await fillForm(app, { files: [held] });
  await expect(app.getByText('already in the vault, in Old lease')).toBeVisible();
  await button(app, 'Remove page').click();

  await button(app, 'Add many files at once').click();
  const warranty = await pdf('boiler.pdf', {
    lines: ['Warranty certificate', 'Valid until 2 June 2033'],
  });
  await pickFiles(
    app,
    'Choose files',
    await pdf('policy.pdf'),
    warranty,
    held,
    warranty,
    await pdf('third.pdf', { lines: ['Some words that say nothing much at all'] }),
  );
  await expect(app.getByRole('listitem')).toHaveText([
    /Insurance · Expires 14 Mar 2031/,
    /Warranty · Expires 2 Jun 2033/,
    /Already in the vault, in Old lease/,
    /Already in this list/,
    /Third.*Other/,
  ]);
  await app.getByRole('checkbox', { name: 'Date is right' }).first().click();
  await app.getByRole('button', { name: /^Third/ }).click();
  await fillForm(app, { title: 'Renamed' });
  await button(app, 'Save').click();
  await button(app, 'Save 2 documents').click();

  await expect(app.getByRole('link', { name: /^Renamed/ })).toBeVisible();
  await expect(app.getByRole('link', { name: /Warranty.*Check this date/ })).toHaveCount(1);
  await expect(app.getByRole('link', { name: /Insurance/ })).not.toContainText('Check this date');
  await expect(button(app, 'Finish')).toBeHidden();
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a file that is shared to the app opens in Add', async ({ app }) => {
    await installed(app);
    await app.evaluate(
      async (bytes) => {
        const { params, ...target } = (await (await fetch('manifest.json')).json()).share_target;
        const body = new FormData();
        body.append(params.files[0].name, new File([new Uint8Array(bytes)], 'policy.pdf'));
        location.href = (await fetch(target.action, { method: target.method, body })).url;
      },
      [...(await makePdf())],
    );
    await expect(expiry(app)).toHaveValue('14 Mar 2031');
  });
});
