// The engine's thread in a browser and in the phone's web view. scripts/build-engine.mjs bundles it.
import '../polyfills';
import { expose } from 'comlink';
import type { Bytes } from '@/model/bytes';
import { createEngine } from '../core/engine';
import type { StartLibheif } from '../core/heic';
import { failEngine } from '../failure';
import { perform, type Job, type Outcome, type ReadPiece } from '../jobs';
import { BitmapDecoder } from './bitmapDecoder';
import { readBlobsThrough, type pageBlobReading } from './blobReading';

/** What a worker asks of the page that started it. */
export type PageServices = typeof pageBlobReading & {
  readPiece: ReadPiece;
  loadAsset(name: string): Promise<Bytes>;
};

export interface EngineWorker {
  connect(services: PageServices, isFromFile: boolean): void;
  run(job: Job): Promise<Outcome>;
}

/** The page puts libheif's loader in front of this script. */
declare const libheif: StartLibheif;

Object.assign(globalThis, { ImageDecoder: BitmapDecoder });

let page: PageServices;

const engine = createEngine({
  startLibheif: libheif,
  decodeImage: (bytes) => createImageBitmap(new Blob([bytes])),
  loadAsset: (name) => page.loadAsset(name).catch(failEngine),

  createCanvas(width, height) {
    const canvas = new OffscreenCanvas(width, height);
    // Every canvas here is read back, so it is kept off the GPU. The first call decides that.
    canvas.getContext('2d', { willReadFrequently: true });
    return canvas;
  },

  async encodeJpeg(canvas, quality) {
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await blob.arrayBuffer());
  },
});

expose({
  connect(services, isFromFile) {
    page = services;
    if (isFromFile) readBlobsThrough(page);
  },
  run: (job) => perform(engine, job, (key, offset) => page.readPiece(key, offset)),
} satisfies EngineWorker);
