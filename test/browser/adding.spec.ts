import { makePdf, makePhoto } from '../support/files';
import { addDocument, button, field, fillForm, pickFiles, saveForm } from './support/editor';
import { expect, test } from './support/fixtures';

const MEGABYTE = 1024 * 1024;
const reminders = (page) => page.getByRole('list', { name: 'Reminders' }).getByRole('listitem');
const photo = async (name, width = 90, height = 60) => ({
  name,
  bytes: await makePhoto({ lines: [], width, height }),
});

async function addCarInsurance(page) {
  const files = [{ name: 'policy.pdf', bytes: await makePdf({ sizeBytes: 2 * MEGABYTE }) }];
  await addDocument(page, {
    files,
    title: 'Car insurance',
    category: 'Insurance',
    expiry: '2027-01-27',
  });
}

const pixelsOf = (image) => image.last().evaluate((img) => [img.naturalWidth, img.naturalHeight]);

async function expectThumbnailSize(page, buttonName, expectedSize) {
  await expect.poll(() => pixelsOf(button(page, buttonName).locator('img'))).toEqual(expectedSize);
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-07T10:24:00Z'));

test('check 2: PDF document', async ({ app }) => {
  await addCarInsurance(app);
  await expect
    .poll(async () => (await pixelsOf(app.getByRole('img', { name: 'Page 1' })))[1])
    .toBeGreaterThan(800);
  await button(app, 'Back').click();
  await expect(app.getByRole('main')).toContainText(
    /Expiring soon.*Car insurance.*Soon · 20 days.*All documents/,
  );
});

test('check 3: Reminder scheduling', async ({ app }) => {
  await addCarInsurance(app);
  await expect(reminders(app)).toHaveText([/20 Jan.*7 days/, /26 Jan.*1 day/]);
  await expect(app.getByText(/Next on 20 Jan at 0?9:00/)).toBeVisible();
});

test('check 4: Changing expiry', async ({ app }) => {
  await addCarInsurance(app);
  await button(app, 'Edit').click();
  await fillForm(app, { expiry: '2027-03-08' });
  await saveForm(app);
  await expect(reminders(app)).toHaveText([/6 Feb.*30 days/, /1 Mar.*7 days/, /7 Mar.*1 day/]);
});

test.describe('with permissions refused', () => {
  test.use({ permissions: [] });

  test('check 5: Notifications denied', async ({ app }) => {
    await addDocument(app, { title: 'Parking permit', expiry: '2027-06-01' });
    await expect(app.getByRole('heading', { name: 'Parking permit' })).toBeVisible();
    await expect(app.getByText('Reminders off — enable notifications')).toBeVisible();
  });

  test('the camera is disabled with its reason, and a PDF still comes in', async ({ app }) => {
    await button(app, 'Add document').click();
    await button(app, 'Camera').click();
    await expect(app.getByRole('alert')).toContainText('Camera access is turned off');
    await expect(button(app, 'Camera')).toBeDisabled();
    await pickFiles(app, 'PDF', { name: 'policy.pdf', bytes: await makePdf() });
    await expect(app.getByText('Page 1 of 1')).toBeVisible();
  });
});

test('check 12: Oversized file', async ({ app }) => {
  await button(app, 'Add document').click();
  await pickFiles(app, 'PDF', {
    name: 'big.pdf',
    bytes: await makePdf({ sizeBytes: 30 * MEGABYTE }),
  });
  await expect(app.getByText('File larger than 25 MB', { exact: true })).toBeVisible();
  await expect(button(app, 'Remove page')).toBeHidden();
});

test('bad input is refused with its reason, and the rest of the draft stays', async ({ app }) => {
  const good = await photo('good.jpg');
  await button(app, 'Add document').click();
  await button(app, 'Save').click();
  await expect(app.getByRole('alert')).toHaveText(['Enter a title.', 'Choose a category.']);
  await expect(field(app, 'Title')).toBeFocused();

  await fillForm(app, { title: 'Lease', category: 'Contracts', expiry: '2031-02-30' });
  await button(app, 'Save').click();
  await expect(field(app, 'Expiry date')).toHaveAccessibleDescription(/not a valid date/);
  await fillForm(app, { expiry: '03/04/2031' });
  await expect(field(app, 'Expiry date')).toHaveAccessibleDescription(/either way round/);
  await button(app, '3 April 2031').click();

  await pickFiles(
    app,
    'Photos',
    { ...good, name: 'a photo all the same.pdf' },
    { name: 'empty.jpg', bytes: new Uint8Array() },
    { name: 'cut.jpg', bytes: good.bytes.slice(0, -40) },
    { name: 'page.jpg', bytes: Buffer.from('<html>Sign in</html>') },
    { name: 'policy.jpg', bytes: await makePdf() },
    ...Array.from({ length: 20 }, (_, index) => ({ ...good, name: `${index + 2}.jpg` })),
  );
  await expect(app.getByRole('alert')).toHaveText(
    /^empty.jpg.*is empty.*cut.jpg.*cut off.*page.jpg.*not a PDF.*policy.jpg.*mixed.*21.jpg.*20 pages/,
  );
  await saveForm(app);
  await expect(app.getByRole('main')).toContainText(/1 of 20.*Lease.*3 Apr 2031/);
});

test('a full disk refuses the file, and the same draft saves once there is room', async ({
  app,
  baseURL,
}) => {
  const devTools = await app.context().newCDPSession(app);
  const origin = new URL(baseURL!).origin;
  const files = [{ name: 'policy.pdf', bytes: await makePdf({ sizeBytes: 4 * MEGABYTE }) }];
  await button(app, 'Add document').click();
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await fillForm(app, { files, title: 'Home policy', category: 'Insurance' });
  await expect(app.getByRole('alert').first()).toHaveText(/policy.pdf.*out of space/);

  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await fillForm(app, { files });
  await saveForm(app);
  await expect(app.getByRole('heading', { name: 'Home policy' })).toBeVisible();
  await expect(app.getByRole('img', { name: 'Page 1' })).toBeVisible();
});

test('tapping Save again and again makes one document', async ({ app }) => {
  await button(app, 'Add document').click();
  await fillForm(app, { title: 'Diploma', category: 'Work' });
  await button(app, 'Save').evaluate(async (save: HTMLElement) => {
    for (save.click(); save.isConnected; save.click()) await new Promise(requestAnimationFrame);
  });
  await button(app, 'Back').click();
  await expect(app.getByRole('link', { name: 'Diploma' })).toHaveCount(1);
});

test('the camera takes several pages in a row, at its full size, and is then let go', async ({
  app,
}) => {
  await button(app, 'Add document').click();
  await button(app, 'Camera').click();
  await app.getByRole('radio', { name: 'Several pages' }).click();
  for (const taken of ['1 page taken', '2 pages taken']) {
    await button(app, 'Take photo').click();
    await app.getByText(taken).waitFor();
  }
  const stream = await app.locator('video').evaluateHandle((video) => video.srcObject);
  await button(app, 'Done').click();
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);

  await fillForm(app, { title: 'Identity card', category: 'Identity' });
  await saveForm(app);
  await expect(app.getByText('1 of 2', { exact: true })).toBeVisible();
  await expect
    .poll(async () => (await pixelsOf(app.getByRole('img', { name: 'Page 1' })))[0])
    .toBeGreaterThanOrEqual(1920);
});

test('pages are dropped, pasted, moved, turned and removed', async ({ app }) => {
  const send = (type, { name, bytes }) =>
    app.evaluate(
      ([type, name, bytes]) => {
        const files = new DataTransfer();
        files.items.add(new File([new Uint8Array(bytes)], name));
        const Kind = type === 'drop' ? DragEvent : ClipboardEvent;
        document.body.dispatchEvent(new Kind(type, { dataTransfer: files, clipboardData: files }));
      },
      [type, name, [...bytes]],
    );
  await button(app, 'Add document').click();
  await pickFiles(app, 'Photos', await photo('1.jpg', 100));
  await app.getByText('Page 1 of 1').waitFor();
  await send('drop', await photo('2.jpg', 200));
  await send('paste', await photo('3.jpg', 300));

  // A tile changes its width when its thumbnail loads, which moves the controls after it.
  await expectThumbnailSize(app, 'Select page 3', [300, 60]);
  await button(app, 'Select page 3').click();
  await button(app, 'Rotate').click();
  await expectThumbnailSize(app, 'Enlarge page 3', [60, 300]);
  await button(app, 'Move earlier').click();
  await button(app, 'Select page 1').click();
  await button(app, 'Remove page').click();
  await expectThumbnailSize(app, 'Enlarge page 1', [60, 300]);
  await expectThumbnailSize(app, 'Select page 2', [200, 60]);
});

test('a term, a notice period, any lead time and extra details are saved, and renewed', async ({
  app,
}) => {
  await button(app, 'Add document').click();
  await fillForm(app, { title: 'Lease', category: 'Contracts' });
  await button(app, 'Use a start date and a term').click();
  await field(app, 'Term').fill('24');
  await field(app, 'Start date').fill('31 August 2025');
  await expect(field(app, 'Expiry date')).toHaveValue('31 Aug 2027');

  for (const name of ['30 days', '7 days', '1 day'])
    await app.getByRole('checkbox', { name }).click();
  await button(app, 'Add a reminder').click();
  await field(app, 'How long before').fill('3');
  await app.getByRole('radio', { name: 'Weeks' }).click();
  await button(app, 'Add').click();
  await fillForm(app, { more: { 'Belongs to': 'The flat', 'Notice period': '6' } });
  await expect(field(app, 'Notice period')).toHaveAccessibleDescription('Act by 28 Feb 2027');
  await button(app, 'Add a detail').click();
  await field(app, 'Name of detail 1').fill('Deposit');
  await field(app, 'Value of detail 1').fill('1,800');
  await saveForm(app);
  await expect(reminders(app)).toHaveText([/7 Feb.*3 weeks/, /28 Feb.*Act by/, /10 Aug.*3 weeks/]);

  await button(app, 'Renew').click();
  await expect(field(app, 'Expiry date')).toHaveValue('31 Aug 2029');
  await fillForm(app, { more: { 'Belongs to': 'fl' } });
  await button(app, 'The flat').click();
  await saveForm(app);
  for (const text of ['31 Aug 2029', 'The flat', '1,800', 'Earlier versions']) {
    await expect(app.getByText(text).filter({ visible: true })).toBeVisible();
  }
});
