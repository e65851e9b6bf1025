import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { root, run, runTool } from './run.mjs';
import { finishPage } from './webPage.mjs';
import { whenChanged } from './whenChanged.mjs';

const SHARED_SOURCES = ['src', 'scripts', 'package.json', 'package-lock.json', 'tsconfig.json'];
const WEB_SOURCES = [
  ...SHARED_SOURCES,
  ...['assets', 'dev', 'plugins', 'public/index.html'],
  ...['app.config.ts', 'babel.config.js', 'metro.config.js'],
];

export async function buildEngine() {
  await run(process.execPath, ['scripts/build-engine.mjs'], { quiet: true });
}

export function buildWeb({ output = 'dist/web', ads = process.env.VAULT_ADS || 'none' } = {}) {
  return whenChanged({ output, sources: WEB_SOURCES, settings: { ads } }, async () => {
    console.log(`Building the browser app into ${output}…`);
    const folder = join(root, output);
    await runTool('expo', ['export', '--platform', 'web', '--output-dir', output], {
      env: { VAULT_ADS: ads, VAULT_BUILD: 'web', NODE_ENV: 'production' },
      quiet: true,
    });
    rmSync(join(folder, 'metadata.json'));
    finishPage(folder);
  });
}

/** The browser tests of ads use this build. It stays out of `dist/`, so it is never packed. */
export function buildWebWithAdStandIn() {
  return buildWeb({ output: '.cache/web-ad-stand-in', ads: 'stand-in' });
}

export async function buildAll() {
  await buildEngine();
  await buildWeb();
}
