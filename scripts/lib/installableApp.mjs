import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import expoConfig from 'expo/config/index.js';
import { getManifest } from 'workbox-build';

import { root } from './run.mjs';

function writeManifest(folder) {
  const { name, description, backgroundColor } = expoConfig.getConfig(root).exp;
  const icon = (file, size, purpose) => ({
    src: `icons/${file}-${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose,
  });
  const manifest = {
    name,
    description,
    start_url: './',
    display: 'standalone',
    background_color: backgroundColor,
    theme_color: backgroundColor,
    icons: [icon('icon', 192), icon('icon', 512), icon('icon-maskable', 512, 'maskable')],
    share_target: {
      action: 'shared-in',
      method: 'POST',
      enctype: 'multipart/form-data',
      params: { files: [{ name: 'files', accept: ['application/pdf', 'image/*'] }] },
    },
  };

  cpSync(join(root, 'assets', 'web'), join(folder, 'icons'), { recursive: true });
  writeFileSync(join(folder, 'manifest.json'), JSON.stringify(manifest));
}

async function writeServiceWorker(folder) {
  const { manifestEntries } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  await build({
    absWorkingDir: root,
    entryPoints: ['src/device/system/serviceWorker.ts'],
    outfile: join(folder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(manifestEntries) },
  });
}

/** Lets a browser install the app in `folder`, and start it offline. Comes after every other change. */
export async function makeInstallable(folder) {
  writeManifest(folder);
  await writeServiceWorker(folder);
}
