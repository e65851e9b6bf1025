import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { createNodeFile } from '@/device/transfer/largeFiles.node';
import { openBackup } from '@/formats/backup/openBackup';
import { writeBackup } from '@/formats/backup/writeBackup';
import { collectionOf } from '@/vault/backup/createBackup';
import { importCollection } from '@/vault/import/importCollection';
import { readPageFile } from '@/vault/pageFiles';
import { PASSWORD } from './outsideBackup';

export function inMemory(bytes) {
  return {
    size: bytes.length,
    readAt: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

export function memorySink() {
  const pieces = [];
  return { write: async (bytes) => void pieces.push(bytes), bytes: () => Buffer.concat(pieces) };
}

/** The port for outgoing files, on real ones under `folder`. Each tells its `path`. */
export function nodeTransfer(folder) {
  return {
    async createLargeFile(name) {
      const path = join(mkdtempSync(join(folder, 'outgoing-')), name);
      return { ...(await createNodeFile(path)), offer: async () => {}, path };
    },
  };
}

export async function backupBytes(vault, ids = undefined) {
  const sink = memorySink();
  await writeBackup(vault.device, collectionOf(vault, ids), PASSWORD, sink);
  return sink.bytes();
}

export async function importBytes(vault, bytes, mode, password = PASSWORD) {
  return importCollection(vault, await openBackup(vault.device, inMemory(bytes), password), mode);
}

/** Every document with its category's name and its pages' bytes, free of this vault's own ids. */
export async function documentsIn(vault) {
  const { documents, categories } = vault.snapshot.getState();
  const withBytes = (pages) =>
    Promise.all(
      pages.map(async (page) => ({
        ...page,
        filePath: undefined,
        bytes: Buffer.from(await readPageFile(vault, page)).toString('latin1'),
      })),
    );
  const all = documents.map(async ({ categoryId, pages, versions, ...document }) => ({
    ...document,
    category: categories.find(({ id }) => id === categoryId).name,
    pages: await withBytes(pages),
    versions:
      versions &&
      (await Promise.all(
        versions.map(async (each) => ({ ...each, pages: await withBytes(each.pages) })),
      )),
  }));
  return (await Promise.all(all)).sort((one, other) => one.id.localeCompare(other.id));
}

/** Two vaults that merge at will would otherwise spend their time on PBKDF2. */
export function withQuickKeys(device) {
  const { crypto } = device;
  device.crypto = {
    ...crypto,
    deriveKey: (secret, salt, _iterations, length) => crypto.deriveKey(secret, salt, 1, length),
  };
  return device;
}
