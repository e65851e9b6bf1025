import type { Page } from '@playwright/test';

import { PASSWORD } from '../../support/outsideBackup';
import { button, openFileChooser } from './editor';

export async function openBackupScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Backup & restore').click();
}

export async function chooseNewPassword(page: Page): Promise<void> {
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Repeat password').fill(PASSWORD);
  await button(page, 'Continue').click();
}

/** Presses the button, picks the file (a path, or its bytes) and enters the password. */
export async function pickBackup(
  page: Page,
  name: string,
  file: string | Buffer,
  password = PASSWORD,
): Promise<void> {
  const chooser = await openFileChooser(page, name);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: 'old.vaultbackup', mimeType: 'application/octet-stream', buffer: file },
  );
  await page.getByLabel('Password').fill(password);
  await button(page, 'Continue').click();
}

/** From an empty Home to a Home that holds the backup's documents. */
export async function restoreBackup(page: Page, file: string | Buffer): Promise<void> {
  await pickBackup(page, 'Restore a backup', file);
  await button(page, 'Replace all').click();
  await button(page, 'Done').click();
  await page.getByRole('heading', { name: 'All documents' }).waitFor();
}
