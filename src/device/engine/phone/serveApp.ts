import type { Bytes } from '@/model/bytes';
import { encoding } from '../../storage/encoding';
import { failedOutcome, type Job } from '../jobs';
import { createWorkers } from '../web/workers';
import { PIECE_BYTES, splitOutcome, type AppCalls } from './messages';

/** The web view's side of the bridge: runs the app's jobs for as long as the page lives. */
export async function serveApp(app: AppCalls, assetFolder: string): Promise<never> {
  const workers = createWorkers(assetFolder);

  async function readFile(id: number, key: string): Promise<Bytes> {
    const first = await app.readPiece(id, key, 0);
    const bytes = new Uint8Array(first.size);
    bytes.set(encoding.fromBase64(first.base64));
    for (let offset = PIECE_BYTES; offset < bytes.length; offset += PIECE_BYTES) {
      bytes.set(encoding.fromBase64((await app.readPiece(id, key, offset)).base64), offset);
    }
    return bytes;
  }

  async function serve({ id, job }: { id: number; job: Job }): Promise<void> {
    const outcome = await workers.run(job, (key) => readFile(id, key)).catch(failedOutcome);
    const { json, bytes } = splitOutcome(outcome);
    for (let offset = 0; offset < bytes.length; offset += PIECE_BYTES) {
      const piece = encoding.toBase64(bytes.subarray(offset, offset + PIECE_BYTES));
      await app.writePiece(id, piece, offset, bytes.length);
    }
    await app.finish(id, json);
  }

  for (;;) void serve(await app.nextJob());
}
