import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join, resolve } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { compileFunction } from 'node:vm';
import { createCanvas, loadImage, type Canvas as NodeCanvas } from '@napi-rs/canvas';
import type { Bytes } from '@/model/bytes';
import type { PageEngine } from '@/model/ports/engine';
import { unpackAssetScript } from './assets';
import { createEngine } from './core/engine';
import type { Bitmap } from './core/host';
import { failEngine } from './failure';
import './polyfills';
import type { Canvas } from './sheet';

/** `assetFolder` is what scripts/build-engine.mjs wrote, or its copy in the built browser app. */
export function nodeEngine(assetFolder = join('public', 'engine')): PageEngine {
  const folder = resolve(assetFolder);

  async function loadAsset(name: string): Promise<Bytes> {
    try {
      // A PDF names the character maps that it wants, so a name may not lead elsewhere.
      const script = await readFile(join(folder, `${basename(name)}.js`), 'latin1');
      return await unpackAssetScript(script);
    } catch (error) {
      return failEngine(error);
    }
  }

  return createEngine({
    loadAsset,
    // Node frees a canvas's pixels only in a turn of its event loop, which OCR alone never takes.
    afterJob: setImmediate,
    createCanvas: (width, height) => createCanvas(width, height) as unknown as Canvas,
    decodeImage: async (bytes) => (await loadImage(bytes)) as unknown as Bitmap,

    async encodeJpeg(canvas, quality) {
      const percent = Math.round(quality * 100);
      return new Uint8Array(await (canvas as unknown as NodeCanvas).encode('jpeg', percent));
    },

    async startLibheif(options) {
      const script = new TextDecoder().decode(await loadAsset('libheif.js'));
      const load = compileFunction(`${script};return libheif`, ['require', '__dirname', 'console']);
      // It logs a damaged file to standard output, which would spoil the command line's JSON.
      const silent = { log() {}, error() {} };
      return load(createRequire(folder), folder, silent)(options);
    },
  });
}
