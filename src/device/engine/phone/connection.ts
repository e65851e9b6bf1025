import type { Bytes } from '@/model/bytes';
import type { Encoding } from '@/model/ports/storage';
import type { Job, JobRunner, Outcome, ReadPiece } from '../jobs';
import { joinOutcome, type AppCalls } from './messages';

interface OpenJob {
  readPiece: ReadPiece;
  resolve(outcome: Outcome): void;
  reject(error: Error): void;
  resultBytes?: Bytes;
}

export interface Connection extends JobRunner {
  calls: AppCalls;
}

/** The app's side of the bridge, for one life of the web view. */
export function createConnection(encoding: Encoding): Connection {
  const open = new Map<number, OpenJob>();
  const unsent: { id: number; job: Job }[] = [];
  let announceJob = (): void => {};
  let lastId = 0;

  const calls: AppCalls = {
    async nextJob() {
      while (unsent.length === 0) await new Promise<void>((resolve) => (announceJob = resolve));
      return unsent.shift()!;
    },

    async readPiece(id, key, offset) {
      const job = open.get(id);
      if (!job) throw new Error('The job was stopped');
      const { piece, size } = await job.readPiece(key, offset);
      return { base64: encoding.toBase64(piece), size };
    },

    async writePiece(id, base64, offset, size) {
      const job = open.get(id);
      if (job) (job.resultBytes ??= new Uint8Array(size)).set(encoding.fromBase64(base64), offset);
    },

    async finish(id, outcomeJson) {
      const job = open.get(id);
      open.delete(id);
      job?.resolve(joinOutcome(outcomeJson, job.resultBytes));
    },
  };

  return {
    calls,

    run: (job, readPiece) =>
      new Promise((resolve, reject) => {
        open.set(++lastId, { readPiece, resolve, reject });
        unsent.push({ id: lastId, job });
        announceJob();
      }),

    stop() {
      for (const job of open.values()) job.reject(new Error('The web view was stopped'));
      open.clear();
      unsent.length = 0;
    },
  };
}
