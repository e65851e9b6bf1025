// Writes public/engine/: the page engine's worker and everything that it loads.
// An iOS web view loads nothing from a file but classic scripts, so each asset becomes one.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';

const script = fileURLToPath(import.meta.url);
const root = resolve(dirname(script), '..');
const output = join(root, 'public', 'engine');
const cache = join(root, '.cache', 'engine');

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
  // Moved into place, since tests may be reading the engine while a build writes it.
  const draft = join(cache, `${process.pid}.draft`);
  await writeFile(draft, `document.currentScript.asset="${packed.toString('base64')}";\n`);
  await rename(draft, join(output, `${basename(name, '.gz')}.js`));
}

async function copyLibraries() {
  const files = libraryFiles();
  for (const file of files) await writeAsset(basename(file), await readFile(file));
  return files;
}

async function bundleWorker() {
  const { outputFiles, metafile } = await build({
    absWorkingDir: root,
    entryPoints: ['src/device/engine/web/worker.ts'],
    bundle: true,
    minify: true,
    write: false,
    metafile: true,
    target: ['chrome110', 'safari16.4'],
    // Tesseract's loader names it for Node alone.
    external: ['fs'],
    logLevel: 'error',
  });
  await writeAsset('worker.js', outputFiles[0].contents);
  return Object.keys(metafile.inputs).map((path) => resolve(root, path));
}

function fingerprint(files) {
  const stamps = [script, ...files].map((file) => {
    const stats = statSync(file, { throwIfNoEntry: false });
    return [stats?.size, stats?.mtimeMs];
  });
  return createHash('sha256').update(JSON.stringify(stamps)).digest('hex');
}

/** Runs a step unless the files that it read last time are as they were. */
async function runIfChanged(step) {
  const record = join(cache, `${step.name}.json`);
  const last = existsSync(record) && JSON.parse(await readFile(record, 'utf8'));
  if (last && last.fingerprint === fingerprint(last.inputs)) return;
  const inputs = await step();
  await writeFile(record, JSON.stringify({ inputs, fingerprint: fingerprint(inputs) }));
}

export default async function buildEngine() {
  if (!existsSync(output)) await rm(cache, { recursive: true, force: true });
  await mkdir(output, { recursive: true });
  await mkdir(cache, { recursive: true });
  await runIfChanged(copyLibraries);
  await runIfChanged(bundleWorker);
}

if (process.argv[1] === script) await buildEngine();
