import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';

import { nodeCrypto } from '../../../src/device/storage/crypto.node';
import { nodeEncoding } from '../../../src/device/storage/encoding.node';
import { writeBackup } from '../../../src/formats/backup/writeBackup';
import { DEFAULT_CATEGORIES } from '../../../src/model/category';
import { pageFacts } from '../../../src/model/pageFacts';
import { openFileChooser } from './editor';

export const BACKUP_PASSWORD = 'tulip-42x';
const MADE = '2020-01-01T00:00:00.000Z';
const tools = { crypto: nodeCrypto, encoding: nodeEncoding, clock: { now: () => new Date() } };

export async function createBackupBytes(entries) {
  const files = new Map();
  const pagesOf = (pages = []) =>
    Promise.all(
      pages.map(async (page) => {
        const { bytes, derived, ...more } = page instanceof Uint8Array ? { bytes: page } : page;
        const id = randomUUID();
        files.set(id, { bytes, derived });
        return { id, filePath: id, ...(await pageFacts(tools, id, bytes)), ...more };
      }),
    );
  const documents = await Promise.all(
    entries.map(async ({ pages, versions = [], category = 'Other', ...fields }) => ({
      id: randomUUID(),
      categoryId: category,
      reminderOffsets: [30, 7, 1],
      createdAt: MADE,
      updatedAt: MADE,
      pages: await pagesOf(pages),
      versions: await Promise.all(
        versions.map(async (version) => ({
          id: randomUUID(),
          replacedAt: MADE,
          ...version,
          pages: await pagesOf(version.pages),
        })),
      ),
      ...fields,
    })),
  );
  const categories = DEFAULT_CATEGORIES.map((name) => ({
    id: name,
    name,
    isSystem: name === 'Other',
  }));
  const chunks = [];
  await writeBackup(
    tools,
    {
      documents,
      categories,
      readPage: async ({ id }) => files.get(id).bytes,
      readDerived: async ({ id }) => files.get(id).derived,
    },
    BACKUP_PASSWORD,
    { write: async (bytes) => void chunks.push(Buffer.from(bytes)) },
  );
  return Buffer.concat(chunks);
}

/**
 * Fills an empty vault through a backup, which is quicker than the form and reaches every state.
 * An entry has a document's fields, a `category` name, and `pages` as bytes or `{ bytes, crop }`.
 */
export async function stockVault(page: Page, ...entries) {
  const path = join(tmpdir(), `${randomUUID()}.vaultbackup`);
  await writeFile(path, await createBackupBytes(entries));
  const chooser = await openFileChooser(page, 'Restore a backup');
  await chooser.setFiles(path);
  await page.getByRole('textbox', { name: 'Password' }).fill(BACKUP_PASSWORD);
  for (const name of ['Continue', 'Merge', 'Done']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await rm(path);
}

export async function openRow(page: Page, title: string) {
  await page.getByRole('link', { name: title }).first().click();
  await page.getByRole('heading', { name: title, level: 1 }).waitFor();
}
