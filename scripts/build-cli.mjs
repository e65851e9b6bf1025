// Writes dist/cli/: the command line with its libraries, so that the package installs almost none.
import { chmod, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

import { root } from './lib/run.mjs';
import { whenChanged } from './lib/whenChanged.mjs';

const OUTPUT_DIRECTORY = 'dist/cli';
const SOURCES = ['cli', 'src', 'scripts', 'package.json', 'package-lock.json', 'tsconfig.json'];

// Bundled CommonJS libraries expect these two.
const banner = [
  "import { createRequire as bannerRequire } from 'node:module';",
  'const require = bannerRequire(import.meta.url);',
  'const __dirname = import.meta.dirname;',
].join('\n');

async function bundleCli() {
  const outdir = join(root, OUTPUT_DIRECTORY);
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: ['cli/main.ts'],
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: ['@napi-rs/canvas'],
    banner: { js: banner },
    logLevel: 'error',
  });
  await chmod(join(outdir, 'main.mjs'), 0o755);
}

// An up-to-date bundle is not rebuilt: one test runs `npm pack` while others execute the bundle.
export default function buildCli() {
  return whenChanged({ output: OUTPUT_DIRECTORY, sources: SOURCES }, bundleCli);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildCli();
