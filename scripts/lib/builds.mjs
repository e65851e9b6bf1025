import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import buildCli from '../build-cli.mjs';
import buildEngine from '../build-engine.mjs';
import { makeInstallable } from './installableApp.mjs';
import { root, runTool } from './run.mjs';
import { finishPage } from './webPage.mjs';
import { whenChanged } from './whenChanged.mjs';

const SOURCES = [
  ...['src', 'scripts', 'package.json', 'package-lock.json', 'tsconfig.json'],
  ...['assets', 'dev', 'plugins', 'public/index.html'],
  ...['app.config.ts', 'babel.config.js', 'metro.config.js'],
];
const HERMES_MAGIC = 0x1f1903c103bc1fc6n;

function buildWeb({ output = 'dist/web', ads = process.env.VAULT_ADS || 'none' } = {}) {
  return whenChanged({ output, sources: SOURCES, settings: { ads } }, async () => {
    console.error(`Building the browser app into ${output}…`);
    const folder = join(root, output);
    await runTool('expo', ['export', '--platform', 'web', '--output-dir', output], {
      env: { VAULT_ADS: ads, VAULT_BUILD: 'web', NODE_ENV: 'production' },
      quiet: true,
    });
    rmSync(join(folder, 'metadata.json'));
    finishPage(folder);
    await makeInstallable(folder);
  });
}

/** The browser tests of ads use this build. It stays out of `dist/`, so it is never packed. */
export function buildWebWithAdStandIn() {
  return buildWeb({ output: '.cache/web-ad-stand-in', ads: 'stand-in' });
}

/** What a release build embeds in the phone app, as Hermes bytecode. Comes after the engine. */
export function buildPhoneBundle(platform) {
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  if (!hasCompiler) console.error('Hermes has no compiler for this machine: no bytecode is made.');

  const output = `.cache/phone/${platform}`;
  const bundle = join(root, output, 'main.jsbundle');
  return whenChanged({ output, sources: SOURCES }, async () => {
    rmSync(join(root, output), { recursive: true, force: true });
    const args = [
      ...['--platform', platform, '--dev', 'false', '--bytecode', String(hasCompiler)],
      // React Native's build scripts also skip minification for Hermes.
      ...['--minify', 'false'],
      ...['--bundle-output', bundle, '--assets-dest', output],
    ];
    await runTool('expo', ['export:embed', ...args], { env: { VAULT_ADS: 'yandex' }, quiet: true });
    if (hasCompiler && readFileSync(bundle).readBigUInt64LE() !== HERMES_MAGIC) {
      throw new Error(`${bundle} is not Hermes bytecode.`);
    }
  });
}

export async function buildAll() {
  await buildEngine();
  await Promise.all([buildWeb(), buildCli()]);
}
