import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { root } from './run.mjs';

const SCRIPTS = 'bundles/static/js/web';
const SCRIPT_TAG = /<script src="([^"]+)" defer><\/script>\s*/g;
const INSTALL_LINKS = `
  <link rel="manifest" href="manifest.json" />
  <link rel="apple-touch-icon" href="icons/apple-touch-icon.png" />
`;

function rewrite(file, change) {
  writeFileSync(file, change(readFileSync(file, 'utf8')));
}

// Expo writes addresses from the host's root, into folders that static hosts often leave out.
function makeAddressesRelative(folder) {
  renameSync(join(folder, '_expo'), join(folder, 'bundles'));
  renameSync(join(folder, 'assets', 'node_modules'), join(folder, 'assets', 'packages'));
  for (const name of readdirSync(join(folder, SCRIPTS))) {
    // A page resolves an address against its <base>, and a worker against its own script.
    const wayToRoot = name.startsWith('worker-') ? '../'.repeat(SCRIPTS.split('/').length) : './';
    rewrite(join(folder, SCRIPTS, name), (script) =>
      script
        // Expo's loader of chunks ignores <base>, so it is given whole addresses.
        .replaceAll(':"/_expo/', ':document.baseURI+"bundles/')
        .replaceAll('"/assets/node_modules/', '"/assets/packages/')
        .replaceAll('"/assets/', `"${wayToRoot}assets/`),
    );
  }
}

// A host may answer `document/ID` with this same page, so the base is put right before any load.
function loader(scripts) {
  const routes = join(root, 'src', 'app');
  const withId = readdirSync(routes).filter((name) => existsSync(join(routes, name, '[id].tsx')));
  return `
    {
      const base = document.querySelector('base');
      const guess = /\\/(${withId.join('|')})\\/[^/.]+$/.test(location.pathname) ? '..' : '.';
      base.href = new URL(base.getAttribute('href') ?? guess, location.href);
    }
    for (const src of ${JSON.stringify(scripts)}) {
      document.head.append(Object.assign(document.createElement('script'), { src, async: false }));
    }
  `;
}

// In the page and not in a header, so that it holds on any static host.
function securityPolicy(inlineScript) {
  const hash = createHash('sha256').update(inlineScript).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'self' 'wasm-unsafe-eval' 'sha256-${hash}'`,
    "worker-src 'self' blob:",
    "connect-src 'self' blob: data:",
    "img-src 'self' blob: data:",
    "font-src 'self'",
    // react-native-web and expo-font write their style sheets at run time.
    "style-src 'self' 'unsafe-inline'",
    "manifest-src 'self'",
    "base-uri 'self'",
    "form-action 'none'",
  ].join('; ');
}

/** Turns Expo's export into static files that work from any path, under a strict security policy. */
export function finishPage(folder) {
  makeAddressesRelative(folder);
  rewrite(join(folder, 'index.html'), (exported) => {
    const page = exported.replaceAll('"/_expo/', '"bundles/').replace('"/favicon', '"favicon');
    const script = loader([...page.matchAll(SCRIPT_TAG)].map(([, address]) => address));
    const policy = `<meta http-equiv="Content-Security-Policy" content="${securityPolicy(script)}" />`;
    return page
      .replace(SCRIPT_TAG, '')
      .replace('<base href="/" />', () => `${policy}\n    <base />`)
      .replace('</head>', `${INSTALL_LINKS}</head>`)
      .replace('</body>', () => `<script>${script}</script></body>`);
  });
}
