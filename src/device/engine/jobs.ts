import { MEGABYTE, type Bytes } from '@/model/bytes';
import { VaultError, type ErrorCode } from '@/model/errors';
import type { PageEngine, PageSource, RenderOptions, SafeCopyOptions } from '@/model/ports/engine';

type NamedSource = Omit<PageSource, 'read'>;
type NamedSheet = Omit<SafeCopyOptions['sheets'][number], 'source'> & { source: NamedSource };

/** A call to the engine as plain data. Its files stay behind, and are asked for by key. */
export type Job =
  | { name: 'sheetSizes' | 'thumbnail' | 'findCorners'; source: NamedSource }
  | { name: 'render'; source: NamedSource; options: RenderOptions }
  | { name: 'readText'; source: NamedSource; sheet: number; pass: number }
  | { name: 'safeCopy'; sheets: NamedSheet[]; options: Omit<SafeCopyOptions, 'sheets'> };

/** An error would lose its class and code on the way between threads. */
export type Outcome = { value?: unknown; failure?: { code: ErrorCode; reason: string } };

/** Handing over a whole file at once would hold up the screen. */
export const PIECE_BYTES = MEGABYTE;

/** Gives a copy of one piece of a file, and the size of the whole. */
export type ReadPiece = (key: string, offset: number) => Promise<{ piece: Bytes; size: number }>;

/** An engine in another thread or process. */
export interface JobRunner {
  /** Rejects when the engine dies, hangs or is stopped. */
  run(job: Job, readPiece: ReadPiece): Promise<Outcome>;
  stop(): void;
}

/** The near side: turns calls into jobs. */
export function engineOver(runner: JobRunner): PageEngine {
  async function run<Result>(
    describe: (named: (source: PageSource) => NamedSource) => Job,
  ): Promise<Result> {
    const sources = new Map<string, PageSource>();
    const job = describe((source) => {
      const { key, mime, crop, rotation, password } = source;
      sources.set(key, source);
      return { key, mime, crop, rotation, password };
    });

    let file: Bytes;
    let readError: unknown;
    const readPiece: ReadPiece = async (key, offset) => {
      try {
        if (offset === 0) file = await sources.get(key)!.read();
      } catch (error) {
        throw (readError = error);
      }
      return { piece: file.slice(offset, offset + PIECE_BYTES), size: file.length };
    };

    const { value, failure } = await runner.run(job, readPiece).catch(failedOutcome);
    // A file that could not be read is no fault of the engine, and keeps its own error.
    if (failure) throw readError ?? new VaultError(failure.code, {}, failure.reason);
    return value as Result;
  }

  return {
    sheetSizes: (source) => run((named) => ({ name: 'sheetSizes', source: named(source) })),
    thumbnail: (source) => run((named) => ({ name: 'thumbnail', source: named(source) })),
    findCorners: (source) => run((named) => ({ name: 'findCorners', source: named(source) })),
    render: (source, options) =>
      run((named) => ({ name: 'render', source: named(source), options })),
    readText: (source, sheet, pass) =>
      run((named) => ({ name: 'readText', source: named(source), sheet, pass })),
    safeCopy: ({ sheets, ...options }) =>
      run((named) => ({
        name: 'safeCopy',
        sheets: sheets.map((sheet) => ({ ...sheet, source: named(sheet.source) })),
        options,
      })),
    forget: async () => runner.stop(),
  };
}

export function failedOutcome(error: unknown): Outcome {
  return error instanceof VaultError
    ? { failure: { code: error.code, reason: String(error.cause) } }
    : { failure: { code: 'engine-failed', reason: String(error) } };
}

async function readWhole(key: string, readPiece: ReadPiece): Promise<Bytes> {
  const { piece, size } = await readPiece(key, 0);
  const file = new Uint8Array(size);
  file.set(piece);
  for (let offset = PIECE_BYTES; offset < size; offset += PIECE_BYTES) {
    file.set((await readPiece(key, offset)).piece, offset);
  }
  return file;
}

/** The far side: turns a job back into a call. */
export function perform(engine: PageEngine, job: Job, readPiece: ReadPiece): Promise<Outcome> {
  const readable = (source: NamedSource): PageSource => ({
    ...source,
    read: () => readWhole(source.key, readPiece),
  });

  function call(): Promise<unknown> {
    switch (job.name) {
      case 'render':
        return engine.render(readable(job.source), job.options);
      case 'readText':
        return engine.readText(readable(job.source), job.sheet, job.pass);
      case 'safeCopy': {
        const sheets = job.sheets.map((sheet) => ({ ...sheet, source: readable(sheet.source) }));
        return engine.safeCopy({ ...job.options, sheets });
      }
      default:
        return engine[job.name](readable(job.source));
    }
  }

  return call().then((value) => ({ value }), failedOutcome);
}
