import { readdirSync } from 'node:fs';

import { makePdf } from '../support/files';
import { addDocument, button, field, fillForm, saveForm } from './support/editor';
import { expect, test } from './support/fixtures';
import {
  choosePin,
  enterPin,
  launchWithPin,
  leaveFor,
  PIN,
  setPinInSettings,
  unlockHeading,
} from './support/lock';

async function tapPin(page, pin) {
  for (const digit of pin) await button(page, digit).click();
  await button(page, 'Confirm PIN').click();
}

test('check 6: Lockout', async ({ page }) => {
  await page.clock.install();
  await launchWithPin(page);
  await button(page, 'Lock now').click();
  await page.clock.pauseAt(Date.now() + 3_600_000);

  for (let attempt = 1; attempt <= 5; attempt++) {
    await tapPin(page, '1111');
    await expect(page.getByRole('alert')).toHaveText(attempt < 5 ? /Wrong PIN/ : /Too many/);
  }
  await expect(page.getByRole('timer')).toHaveText('Try again in 0:30');
  await page.clock.fastForward(29_000);
  await expect(page.getByRole('timer')).toHaveText('Try again in 0:01');
  await expect(button(page, '4')).toBeDisabled();
  await page.keyboard.type(PIN);
  await expect(button(page, 'Confirm PIN')).toBeDisabled();

  await page.clock.fastForward(1000);
  await expect(button(page, '4')).toBeEnabled();
  await page.clock.resume();
  await tapPin(page, PIN);
  await expect(button(page, 'Add document')).toBeVisible();
});

test('check 7: Auto-lock, and Unlock returns to the draft', async ({ page }) => {
  await page.clock.install();
  await launchWithPin(page);
  await button(page, 'Add document').click();
  const files = [{ name: 'lease.pdf', bytes: await makePdf({ lines: ['Lease'] }) }];
  await fillForm(page, { files, category: 'Contracts' });
  await page.getByText('Page 1 of 1').waitFor();
  await leaveFor(page, 1);
  await field(page, 'Title').fill('Flat lease');

  await leaveFor(page, 90);
  await expect(unlockHeading(page)).toBeVisible();
  await expect(page.locator('input, img')).toHaveCount(0);

  await enterPin(page);
  await expect(field(page, 'Title')).toHaveValue('Flat lease');
  await saveForm(page);
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();

  await leaveFor(page, 90);
  await expect(unlockHeading(page)).toBeVisible();
  await page.goBack();
  await expect(unlockHeading(page)).toBeVisible();
  expect(await page.content()).not.toContain('Flat lease');
  await enterPin(page);
  await expect(page.getByRole('link', { name: 'Flat lease' })).toBeVisible();
});

test('every route, opened by its address while locked, shows Unlock alone', async ({ page }) => {
  const routes = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .map((file) => `/${file.replaceAll('\\', '/')}`)
    .filter((file) => file.endsWith('.tsx') && !/\/[_+]/.test(file))
    .map((file) => file.replace(/\/\(\w+\)|(index)?\.tsx/g, '').replace(/\[\w+]/, 'some-id'));
  expect(routes).toEqual(expect.arrayContaining(['/', '/settings', '/document/some-id']));

  await launchWithPin(page);
  await button(page, 'Lock now').click();
  await expect(unlockHeading(page)).toBeVisible();
  const unlockAlone = await page.locator('body').ariaSnapshot();
  expect(unlockAlone).not.toMatch(/tab|link|Document/);

  for (const route of [...routes, '/_sitemap', '/no/such/page']) {
    await page.goto(route);
    await expect(unlockHeading(page), route).toBeVisible();
    expect(await page.locator('body').ariaSnapshot(), route).toBe(unlockAlone);
  }
});

test('a PIN is set, changed to a passphrase and removed in Settings', async ({ app }) => {
  const passphrase = field(app, 'Passphrase');
  async function enterPassphrase(text = 'plum ferry lantern moss') {
    await passphrase.fill(text);
    await passphrase.press('Enter');
  }
  await setPinInSettings(app);

  await button(app, 'Change PIN').click();
  await enterPin(app, '0000');
  await expect(app.getByRole('alert')).toHaveText(/Wrong PIN/);
  await enterPin(app);
  await app.getByRole('heading', { name: 'Choose a PIN' }).waitFor();
  await enterPin(app, '7350');
  await enterPin(app, '7351');
  await expect(app.getByRole('alert')).toHaveText(/didn't match/);
  await button(app, 'Use a passphrase instead').click();
  await enterPassphrase('short');
  await expect(app.getByRole('alert')).toHaveText('Use 10 characters or more.');
  await enterPassphrase();
  await enterPassphrase();
  await button(app, 'Change passphrase').waitFor();

  await app.reload();
  await enterPassphrase();
  await button(app, 'Remove passphrase').click();
  await enterPassphrase();
  await app.getByRole('button', { name: 'Set a PIN' }).waitFor();
  await app.reload();
  await expect(app.getByRole('button', { name: 'Set a PIN' })).toBeVisible();
});

test('a forgotten PIN leads to first launch, behind a typed confirmation', async ({ page }) => {
  await launchWithPin(page);
  await addDocument(page, { title: 'Passport' });
  await page.reload();

  await button(page, 'Forgot PIN?').click();
  await expect(button(page, 'Delete all data')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('delete');
  await button(page, 'Delete all data').click();

  await expect(page.getByText('This version shows no ads')).toBeVisible();
  await button(page, 'Decline').click();
  await expect(page.getByText('A forgotten PIN cannot be recovered')).toBeVisible();
  await button(page, 'Skip').click();
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('biometrics unlock, and the PIN takes over when they fail or change', async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  const { authenticatorId } = await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      ctap2Version: 'ctap2_1',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      hasPrf: true,
    },
  });
  const biometrics = button(page, 'Use biometrics');
  async function expectRefusal() {
    await biometrics.click();
    await expect(biometrics).toHaveAttribute('aria-busy', 'false');
    await expect(unlockHeading(page)).toBeVisible();
  }

  await page.goto('/');
  await button(page, 'Accept').click();
  await choosePin(page);
  await biometrics.click();
  await button(page, 'Lock now').waitFor();
  await page.reload();
  await button(page, 'Lock now').click();

  const { credentials } = await devTools.send('WebAuthn.getCredentials', { authenticatorId });
  await devTools.send('WebAuthn.clearCredentials', { authenticatorId });
  await expectRefusal();

  // The same id and signing key, without the secret that sealed the vault key.
  const credential = { ...credentials[0], rpId: 'localhost' };
  await devTools.send('WebAuthn.addCredential', { authenticatorId, credential });
  await biometrics.click();
  await expect(page.getByRole('alert')).toHaveText(/biometrics on this device have changed/);
  await expect(biometrics).toBeHidden();
  await enterPin(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Use biometrics', checked: false }).click();
  await enterPin(page);
  await page.getByRole('switch', { name: 'Use biometrics', checked: true }).waitFor();
  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Lock now').click();
  await devTools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: false });
  await expectRefusal();
  await enterPin(page);
  await expect(button(page, 'Add document')).toBeVisible();
});

test('when the key is gone, the owner is told and led to a restore', async ({ app }) => {
  await app.evaluate(async () => {
    await (await navigator.storage.getDirectory()).removeEntry('secrets', { recursive: true });
  });
  await app.reload();
  await expect(app.getByText("The key to this vault can't be found")).toBeVisible();

  await button(app, 'Restore a backup').click();
  await field(app, 'Type DELETE to confirm').fill('DELETE');
  await button(app, 'Delete all data').click();
  await button(app, 'Accept').click();
  await button(app, 'Skip').click();
  await expect(app).toHaveURL(/\/restore$/);
});
