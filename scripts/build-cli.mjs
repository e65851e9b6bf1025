// Writes dist/cli/: the command line with its libraries, so that the package installs almost none.
import { chmod, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));

// Bundled CommonJS libraries expect these two.
const banner = [
  "import { createRequire as bannerRequire } from 'node:module';",
  'const require = bannerRequire(import.meta.url);',
  'const __dirname = import.meta.dirname;',
].join('\n');

export default async function buildCli(outdir = join(root, 'dist', 'cli')) {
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

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildCli();
