import startCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import { failEngine } from '../failure';
import type { OcrTools } from '../sheet';
import type { EngineHost } from './host';

const LSTM_ONLY = 1;
const UPRIGHT = 1;

/**
 * Runs tesseract.js's core in this thread. Its usual wrapper starts a worker that fetches its
 * own files, which an iOS web view cannot do.
 */
async function startTesseract(host: EngineHost): Promise<OcrTools['recognize']> {
  const [wasm, language] = await Promise.all([
    host.loadAsset('tesseract-core-simd-lstm.wasm').then((bytes) => WebAssembly.compile(bytes)),
    host.loadAsset('eng.traineddata'),
  ]);
  const core = await startCore({
    instantiateWasm: (imports, receive) => receive(new WebAssembly.Instance(wasm, imports)),
    // Tesseract remarks on every page's resolution and specks.
    printErr: () => {},
  });
  core.FS.writeFile('eng.traineddata', language);
  const api = new core.TessBaseAPI();
  if (api.Init(null, 'eng', LSTM_ONLY) !== 0) throw new Error('Tesseract did not start');

  return async (image, parameters) => {
    api.SaveParameters();
    try {
      for (const [name, value] of Object.entries(parameters)) api.SetVariable(name, value);
      core.FS.writeFile('/input', image);
      if (api.SetImageFile(UPRIGHT, 0) !== 0) throw new Error('Tesseract refused the picture');
      api.Recognize(null);
      return JSON.parse(api.GetJSONText());
    } finally {
      api.RestoreParameters();
      api.Clear();
    }
  };
}

/** Tesseract starts when it is first needed, and again after a crash. */
export function createOcrTools(host: EngineHost): OcrTools {
  let running: OcrTools['recognize'] | undefined;
  return {
    createCanvas: host.createCanvas,

    async recognize(image, parameters) {
      try {
        running ??= await startTesseract(host);
        return await running(image, parameters);
      } catch (error) {
        running = undefined;
        return failEngine(error);
      }
    },
  };
}
