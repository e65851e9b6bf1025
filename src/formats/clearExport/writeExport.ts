import { forEachPage, type Collection, type Watch } from '@/model/collection';
import { hasCode } from '@/model/errors';
import { computeCrc32 } from '@/model/pageFacts';
import type { ByteSink } from '@/model/ports/transfer';
import type { BackupTools } from '../backup/header';
import { createZipWriter } from '../zip/writeZip';
import { INDEX_NAME, planExport } from './planExport';

/** Streams a zip of what `extract` writes. Gives the paths of pages too damaged to go in. */
export async function writeExport(
  { encoding, clock }: BackupTools,
  collection: Collection,
  sink: ByteSink,
  watch: Watch,
): Promise<string[]> {
  const { files, index } = await planExport(collection.documents, collection.categories);
  const zip = createZipWriter(encoding, sink, clock.now());
  const damaged: string[] = [];
  await forEachPage(
    files.map(({ path, page }) => ({ ...page, path })),
    watch,
    (page) =>
      collection.readPage(page).catch((error: unknown) => {
        if (!hasCode(error, 'page-damaged')) throw error;
      }),
    async (bytes, { path, crc32 }) =>
      bytes ? zip.add(path, bytes, crc32) : void damaged.push(path),
  );
  const indexBytes = encoding.encodeUtf8(index);
  await zip.add(INDEX_NAME, indexBytes, await computeCrc32(indexBytes));
  await zip.finish();
  return damaged;
}
