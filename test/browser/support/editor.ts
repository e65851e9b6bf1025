import type { FileChooser, Locator, Page } from '@playwright/test';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface FormEntries {
  title?: string;
  category?: string;
  /** As the owner would type it. */
  expiry?: string;
  /** Through the PDF button if the first name ends in `.pdf`, else through Photos. */
  files?: PickedFile[];
  /** Text fields under More details, by their names. */
  more?: Record<string, string>;
}

export const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

export async function openFileChooser(page: Page, buttonName: string): Promise<FileChooser> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).click(),
  ]);
  return chooser;
}

/** Answers the file chooser that a button opens. The type is never told, since content decides. */
export async function pickFiles(page: Page, buttonName: string, ...files: PickedFile[]) {
  const chooser = await openFileChooser(page, buttonName);
  await chooser.setFiles(files.map(asPayload));
}

export function asPayload({ name, bytes }: PickedFile) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

/** Fills the open Add, Edit or Renew form, and does not save. */
export async function fillForm(page: Page, { title, category, expiry, files, more }: FormEntries) {
  if (title !== undefined) await field(page, 'Title').fill(title);
  if (category) await page.getByRole('radio', { name: category, exact: true }).click();
  if (expiry !== undefined) await field(page, 'Expiry date').fill(expiry);
  if (more) await page.getByRole('button', { name: 'More details' }).click();
  for (const [name, text] of Object.entries(more ?? {})) await field(page, name).fill(text);
  // Last, because suggestions move the fields as they arrive.
  if (files?.[0])
    await pickFiles(page, files[0].name.endsWith('.pdf') ? 'PDF' : 'Photos', ...files);
}

/** Saves the open form, and gives the document's id once its Detail is open. */
export async function saveForm(page: Page): Promise<string> {
  await button(page, 'Save').click();
  await button(page, 'Edit').waitFor();
  await page.waitForURL(/\/document\//);
  return page.url().split('/').pop()!;
}

/** From Home to the new document's Detail. Without an `expiry` it has none, whatever its pages say. */
export async function addDocument(page: Page, entries: FormEntries & { title: string }) {
  await button(page, 'Add document').first().click();
  await fillForm(page, { category: 'Other', expiry: ' ', ...entries });
  return saveForm(page);
}
