import { encoding } from '../../storage/encoding';
import { failedOutcome, PIECE_BYTES, type Job, type ReadPiece } from '../jobs';
import { createWorkers } from '../web/workers';
import { loadAssetAsScript } from './loadAssetAsScript';
import { splitOutcome, type AppCalls } from './messages';

/** The web view's side of the bridge: runs the app's jobs for as long as the page lives. */
export async function serveApp(app: AppCalls, assetFolder: string): Promise<never> {
  const workers = createWorkers(assetFolder, loadAssetAsScript);

  async function serve({ id, job }: { id: number; job: Job }): Promise<void> {
    const readPiece: ReadPiece = async (key, offset) => {
      const { base64, size } = await app.readPiece(id, key, offset);
      return { piece: encoding.fromBase64(base64), size };
    };
    const outcome = await workers.run(job, readPiece).catch(failedOutcome);
    const { json, bytes } = splitOutcome(outcome);
    for (let offset = 0; offset < bytes.length; offset += PIECE_BYTES) {
      const piece = encoding.toBase64(bytes.subarray(offset, offset + PIECE_BYTES));
      await app.writePiece(id, piece, offset, bytes.length);
    }
    await app.finish(id, json);
  }

  for (;;) void serve(await app.nextJob());
}
