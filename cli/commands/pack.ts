import { existsSync, rmSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Command } from 'commander';
import { createNodeFile } from '@/device/transfer/largeFiles.node';
import { makeBackupFile } from '@/formats/backup/makeBackupFile';
import { estimateBackupBytes } from '@/formats/backup/writeBackup';
import { describeContents } from '@/language/contents';
import type { Collection } from '@/model/collection';
import { checkRoomIn, tools } from '../backupFile';
import { printDocuments } from '../documents';
import { askNewPassword } from '../password';
import { withProgress } from '../progress';
import { gather, type GatherOptions } from '../sources/gather';
import { print, warn } from '../terminal';

interface PackOptions extends GatherOptions {
  out?: string;
  dryRun?: boolean;
  json?: boolean;
}

export async function run(paths: string[], options: PackOptions, command: Command): Promise<void> {
  const { out, dryRun, json } = options;
  if (dryRun) return printDocuments(await gather(paths, options), json);
  if (!out) return command.error("error: give '--out <backup>' or '--dry-run'");

  refuseTaken(out);
  await checkRoomIn(dirname(out), 0);
  const password = await askNewPassword();
  const collection = await gather(paths, options);
  await checkRoomIn(dirname(out), estimateBackupBytes(collection.documents));
  await write(collection, password, out);

  if (json) printDocuments(collection, json);
  (json ? warn : print)(`Wrote and checked ${out}: ${describeContents(collection)}`);
}

function refuseTaken(out: string): void {
  if (existsSync(out)) throw new Error(`${out} already exists. Choose another name.`);
}

/** The file gets its name only once it is checked, so a stop leaves nothing that looks whole. */
async function write(collection: Collection, password: string, out: string): Promise<void> {
  const unfinished = `${out}.${process.pid}.unfinished`;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      rmSync(unfinished, { force: true });
      process.kill(process.pid, signal);
    });
  }
  const file = await createNodeFile(unfinished);
  await withProgress('Packing', (bar) =>
    makeBackupFile(tools, collection, password, file, {
      onProgress: (done, total, step) =>
        bar.onProgress?.(step === 'checking' ? total + done : done, 2 * total),
    }),
  );
  refuseTaken(out);
  await rename(unfinished, out);
}
