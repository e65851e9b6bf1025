import { lstatSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { writeAtOnce } from '@/device/transfer/largeFiles.node';
import { INDEX_NAME, planExport } from '@/formats/clearExport/planExport';
import { describeContents } from '@/language/contents';
import type { Bytes } from '@/model/bytes';
import { forEachPage, totalBytes } from '@/model/collection';
import { checkRoomIn, withBackup } from '../backupFile';
import { withProgress } from '../progress';
import { print } from '../terminal';

export function run(path: string, folder: string): Promise<void> {
  return withBackup(path, async (backup) => {
    const plan = await planExport(backup.documents, backup.categories);
    const files = plan.files.map((file) => ({ ...file.page, target: join(folder, file.path) }));
    const index = join(folder, INDEX_NAME);
    const subfolders = [...new Set(files.map(({ target }) => dirname(target)))];

    refuseTaken([index, ...files.map(({ target }) => target)], subfolders);
    await makeFolder(folder);
    await checkRoomIn(folder, totalBytes(files) + Buffer.byteLength(plan.index));
    for (const subfolder of subfolders) await makeFolder(subfolder);
    await withProgress('Extracting', (watch) =>
      forEachPage(files, watch, async (file) => writeNew(file.target, await backup.readPage(file))),
    );
    // Last, so that a folder with an index is complete.
    await writeNew(index, plan.index);
    print(`Extracted to ${folder}: ${describeContents(backup)}`);
  });
}

function refuseTaken(files: string[], subfolders: string[]): void {
  const statsOf = (path: string): ReturnType<typeof lstatSync> =>
    lstatSync(path, { throwIfNoEntry: false });
  // A link in a category's place could lead out of the folder.
  const taken =
    subfolders.find((path) => statsOf(path)?.isDirectory() === false) ?? files.find(statsOf);
  if (taken)
    throw new Error(`${taken} already exists, so nothing was written. Choose a new folder.`);
}

async function makeFolder(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o700 });
}

function writeNew(path: string, contents: Bytes | string): Promise<void> {
  return writeAtOnce(path, contents, { flag: 'wx', mode: 0o600 });
}
