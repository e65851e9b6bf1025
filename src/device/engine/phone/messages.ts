import type { Bytes } from '@/model/bytes';
import type { Job, Outcome } from '../jobs';

/**
 * What the web view calls in the app, with text alone. It asks for its work, because whatever is
 * sent to a web view that is still loading is lost.
 */
export interface AppCalls {
  /** Answers as soon as there is a job. */
  nextJob(): Promise<{ id: number; job: Job }>;
  /** One piece of a file, from `offset`, and the size of the whole. */
  readPiece(id: number, key: string, offset: number): Promise<{ base64: string; size: number }>;
  /** One piece of the bytes in a job's result. */
  writePiece(id: number, base64: string, offset: number, size: number): Promise<void>;
  finish(id: number, outcomeJson: string): Promise<void>;
}

/** A result holds at most one run of bytes: a picture's or a PDF's. */
export function splitOutcome(outcome: Outcome): { json: string; bytes: Bytes } {
  let bytes = new Uint8Array();
  const json = JSON.stringify(outcome, (_, value: unknown) => {
    if (!(value instanceof Uint8Array)) return value;
    bytes = value as Bytes;
    return { sentApart: true };
  });
  return { json, bytes };
}

export function joinOutcome(json: string, bytes: Bytes | undefined): Outcome {
  return JSON.parse(json, (_, value) => (value?.sentApart ? bytes : value));
}
