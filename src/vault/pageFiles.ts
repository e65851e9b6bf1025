import pLimit from 'p-limit';
import type { Bytes } from '@/model/bytes';
import { everyPage } from '@/model/document';
import { VaultError } from '@/model/errors';
import type { Page } from '@/model/page';
import type { PageSource } from '@/model/ports/engine';
import { keepDerivedOnlyOf } from './derived/rows';
import type { Snapshot } from './snapshot';
import type { OpenVault } from './types';

/** Seals the bytes into a new file and returns its `filePath`. */
export async function writePageFile(vault: OpenVault, plain: Bytes): Promise<string> {
  const filePath = vault.device.crypto.randomId();
  vault.freshFiles.add(filePath);
  try {
    const sealed = await vault.sealer.seal(filePath, plain);
    await vault.device.files.write(filePath, sealed);
  } catch (error) {
    await removePageFiles(vault, [filePath]);
    throw error;
  }
  return filePath;
}

export async function readPageFile(vault: OpenVault, { filePath }: Page): Promise<Bytes> {
  const sealed = await vault.device.files.read(filePath);
  const plain = sealed && (await vault.sealer.open(filePath, sealed));
  if (!plain) throw new VaultError('page-damaged');
  return plain;
}

export function pageSource(vault: OpenVault, page: Page): PageSource {
  const { filePath, mime, crop, rotation, password } = page;
  return { key: filePath, mime, crop, rotation, password, read: () => readPageFile(vault, page) };
}

/** For files that no row names. It never fails: what stays behind goes in the next sweep. */
export async function removePageFiles(vault: OpenVault, filePaths: string[]): Promise<void> {
  await pLimit(8).map(filePaths, (filePath) =>
    vault.device.files.remove(filePath).catch(() => undefined),
  );
}

export function draftPages(snapshot: Snapshot): Page[] {
  return Object.values(snapshot.drafts).flatMap((draft) => draft.pages);
}

/** Deletes the files and derived rows that a crash left, before or after its transaction. */
export async function sweepPageFiles(vault: OpenVault): Promise<void> {
  const files = await vault.device.files.list();
  const orphans = await vault.store.exclusive(async (database) => {
    const snapshot = vault.snapshot.getState();
    const drafts = await database.all("SELECT 1 FROM items WHERE kind = 'draft'");
    // A row that can't be read may name any of them.
    if (snapshot.damagedIds.length > 0 || drafts.length > Object.keys(snapshot.drafts).length) {
      return [];
    }
    const pages = [...[...snapshot.byId.values()].flatMap(everyPage), ...draftPages(snapshot)];
    const inUse = new Set([...pages.map((page) => page.filePath), ...vault.freshFiles]);
    await keepDerivedOnlyOf(database, [...inUse]);
    return files.filter((filePath) => !inUse.has(filePath));
  });
  await removePageFiles(vault, orphans);
}
