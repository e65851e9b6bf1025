import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { onTestFinished } from 'vitest';
import { startLanguage } from '@/language';
import { vaultWords } from '@/language/vaultWords';
import { categoryNamed } from '@/model/category';
import { documentFieldsSchema } from '@/model/schemas';
import { createVault } from '@/vault/createVault';
import { writePageFile } from '@/vault/pageFiles';
import { saveDocument } from '@/vault/saveDocument';
import { nodeDevice } from './nodeDevice';

await startLanguage(['en-GB']);

const running = new WeakMap();

/** A device in a folder of its own, which goes when the test ends. */
export function testDevice(options) {
  const device = nodeDevice(mkdtempSync(join(tmpdir(), 'vault-test-')), options);
  const { openDatabase } = device;
  device.openDatabase = async () => {
    const database = await openDatabase();
    // No test cuts the power, and waiting for the disk would take most of their time.
    await database.exec('PRAGMA synchronous = OFF');
    return database;
  };
  onTestFinished(async () => {
    await stopApp(device);
    rmSync(device.folder, { recursive: true, force: true });
  });
  return device;
}

export async function stopApp(device) {
  await running.get(device)?.stop();
  running.delete(device);
}

/** Starts the app on a device, or restarts it. Gives the vault in whatever state it reached. */
export async function startApp(device) {
  await stopApp(device);
  const vault = createVault(device, vaultWords);
  running.set(device, vault);
  await vault.start();
  await vault.reminders.settled();
  return vault;
}

/** The unlocked vault after a start or a restart. */
export async function openTestVault(device = testDevice()) {
  const state = (await startApp(device)).state.getState();
  if (state.status !== 'open') throw state.error ?? new Error(`The vault is ${state.status}`);
  return state.open;
}

/** Seals any bytes or text as a page, without asking whether they are a real file. */
export async function storeBytes(vault, content, mime = 'application/pdf') {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    id: vault.device.crypto.randomId(),
    kind: mime === 'application/pdf' ? 'pdf' : 'image',
    mime,
    sizeBytes: bytes.length,
    crc32: crc32(bytes),
    sha256: await vault.device.crypto.sha256(bytes),
    filePath: await writePageFile(vault, bytes),
  };
}

export async function addDocument(vault, { category = 'Other', pages = [], ...fields } = {}) {
  const id = vault.device.crypto.randomId();
  const categoryId = categoryNamed(vault.snapshot.getState().categories, category).id;
  await saveDocument(vault, {
    id,
    pages,
    fields: { title: 'Passport', categoryId, reminderOffsets: [30, 7, 1], ...fields },
  });
  return documentIn(vault, id);
}

/** Saves the form of a document with some fields changed. A `versionId` makes it a renewal. */
export async function editDocument(vault, id, { pages, versionId, ...changes }) {
  const document = documentIn(vault, id);
  const { value: fields } = documentFieldsSchema.validate(document, { stripUnknown: true });
  await saveDocument(vault, {
    id,
    versionId,
    pages: pages ?? document.pages,
    fields: { ...fields, ...changes },
  });
  return documentIn(vault, id);
}

export function documentIn(vault, id) {
  return vault.snapshot.getState().byId.get(id);
}
