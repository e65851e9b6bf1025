// Writes public/engine/: the page engine's worker and everything that it loads.
// An iOS web view loads nothing from a file but classic scripts, so each asset becomes one.
import { readdirSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';

import { root } from './lib/run.mjs';
import { whenChanged } from './lib/whenChanged.mjs';

const OUTPUT = 'public/engine';
const RECIPE = ['scripts/build-engine.mjs', 'package-lock.json'];

const installed = (path) => join(root, 'node_modules', path);
const installedIn = (folder, pattern) =>
  readdirSync(installed(folder))
    .filter((name) => pattern.test(name))
    .map((name) => installed(join(folder, name)));

const libraryFiles = () => [
  ...installedIn('pdfjs-dist/cmaps', /\.bcmap$/),
  ...installedIn('pdfjs-dist/standard_fonts', /\.(pfb|ttf)$/),
  ...installedIn('pdfjs-dist/wasm', /^(jbig2|openjpeg)\.wasm$/),
  ...installedIn('libheif-js/libheif-wasm', /^libheif\.(js|wasm)$/),
  installed('tesseract.js-core/tesseract-core-simd-lstm.wasm'),
  installed('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
];

async function writeAsset(name, bytes) {
  const packed = name.endsWith('.gz') ? bytes : gzipSync(bytes);
  const script = `document.currentScript.asset="${packed.toString('base64')}";\n`;
  await writeFile(join(root, OUTPUT, `${basename(name, '.gz')}.js`), script);
}

async function writeLicences() {
  const folders = [
    ...['pdfjs-dist', 'pdfjs-dist/cmaps', 'pdfjs-dist/standard_fonts', 'pdfjs-dist/wasm'],
    ...['tesseract.js-core', 'libheif-js/libheif-wasm'],
    ...['@cantoo/pdf-lib', 'comlink', 'image-dimensions'],
  ];
  const texts = folders
    .flatMap((folder) => installedIn(folder, /^licen[cs]e/i))
    .map(async (file) => `# ${relative(installed('.'), file)}\n\n${await readFile(file, 'utf8')}`);
  await writeFile(join(root, OUTPUT, 'LICENSES.txt'), (await Promise.all(texts)).join('\n\n'));
}

async function copyLibraries() {
  for (const file of libraryFiles()) await writeAsset(basename(file), await readFile(file));
  await writeLicences();
}

async function bundleWorker() {
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: ['src/device/engine/web/worker.ts'],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome110', 'safari16.4'],
    // Tesseract's loader names these for Node alone.
    external: ['fs', 'crypto'],
    logLevel: 'error',
  });
  await writeAsset('worker.js', outputFiles[0].contents);
}

export default async function buildEngine() {
  await mkdir(join(root, OUTPUT), { recursive: true });
  await whenChanged({ output: `${OUTPUT}/LICENSES.txt`, sources: RECIPE }, copyLibraries);
  const sources = [...RECIPE, 'src/device/engine', 'src/model'];
  await whenChanged({ output: `${OUTPUT}/worker.js.js`, sources }, bundleWorker);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildEngine();
