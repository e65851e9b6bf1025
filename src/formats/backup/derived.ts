import Joi from 'joi';
import type { Collection, DerivedFromPage } from '@/model/collection';
import { computeCrc32 } from '@/model/pageFacts';
import { forEachInSlices } from '@/model/slices';
import type { ZipEntry } from '../zip/readZip';
import type { ZipWriter } from '../zip/writeZip';
import type { BackupTools } from './header';
import { BACKUP_LIMITS } from './limits';
import type { FileRecord } from './records';

const pathBeside = (filePath: string): string => `derived/${filePath}.json`;

const derivedSchema = Joi.object<DerivedFromPage>({
  thumbnail: Joi.string().pattern(/^[A-Za-z\d+/]+=*$/, 'base64'),
  text: Joi.array().items(Joi.string().allow('')),
});

export async function addDerived(
  { encoding }: BackupTools,
  zip: ZipWriter,
  filePath: string,
  derived: DerivedFromPage,
): Promise<void> {
  const bytes = encoding.encodeUtf8(JSON.stringify(derived));
  await zip.add(pathBeside(filePath), bytes, await computeCrc32(bytes));
}

/** An entry that is too large or malformed counts as absent, since a vault can make it again. */
export async function createDerivedReader(
  { encoding }: BackupTools,
  entries: ReadonlyMap<string, ZipEntry>,
  files: readonly FileRecord[],
): Promise<Pick<Collection, 'derivedBytes' | 'readDerived'>> {
  function entryOf({ filePath }: FileRecord): ZipEntry | undefined {
    const entry = entries.get(pathBeside(filePath));
    return entry && entry.size <= BACKUP_LIMITS.derivedBytes ? entry : undefined;
  }

  let derivedBytes = 0;
  await forEachInSlices(files, (file) => (derivedBytes += entryOf(file)?.size ?? 0));

  return {
    derivedBytes,
    readDerived: async (page) =>
      entryOf(page)
        ?.read()
        .then((bytes) => JSON.parse(encoding.decodeUtf8(bytes)))
        .then((parsed) => Joi.attempt(parsed, derivedSchema, { stripUnknown: true }))
        .catch(() => undefined),
  };
}
