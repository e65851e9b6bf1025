import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { engineOver } from '@/device/engine/jobs';
import { createConnection } from '@/device/engine/phone/connection';
import type { AppCalls } from '@/device/engine/phone/messages';
import { nodeEncoding } from '@/device/storage/encoding.node';

/** The test stands where a phone's app does, and reaches the page through the same bridge. */
async function connectTo(page: Page) {
  const connection = createConnection(nodeEncoding);
  await page.exposeFunction('callApp', (name: keyof AppCalls, args: unknown[]) =>
    Reflect.apply(connection.calls[name], undefined, args),
  );
  return { engine: engineOver(connection), names: JSON.stringify(Object.keys(connection.calls)) };
}

/** Runs a module in the page, with the browser's versions of what it imports from the project. */
export async function runInPage(page: Page, contents: string) {
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: '.' },
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    bundle: true,
    write: false,
  });
  await page.evaluate(outputFiles[0]!.text);
}

/** The engine's workers in the browser app that `page` shows, under its security policy. */
export async function browserEngine(page: Page) {
  const { engine, names } = await connectTo(page);
  const contents = `
    import { serveApp } from './src/device/engine/phone/serveApp';
    const calls = ${names}.map((name) => [name, (...args) => callApp(name, args)]);
    serveApp(Object.fromEntries(calls), 'engine/');`;
  await runInPage(page, contents);
  return engine;
}

// Chromium lacks this limit of WebKit's under file://, so each worker's script is given it.
const WORKERS_READ_NO_BLOBS = `
  Blob = new Proxy(Blob, {
    construct(Original, [parts, options]) {
      const limit = 'createImageBitmap = Blob.prototype.arrayBuffer = Blob.prototype.stream = null;';
      return new Original(options?.type === 'text/javascript' ? [limit, ...parts] : parts, options);
    },
  });`;

/** The page that a phone build embeds, opened from the disk with Expo's bridge as its only help. */
export async function embeddedEngine(page: Page, folder: string) {
  const { engine, names } = await connectTo(page);
  await page.addInitScript(WORKERS_READ_NO_BLOBS);
  await page.addInitScript(`
    window.ReactNativeWebView = {
      injectedObjectJson: () =>
        JSON.stringify({ EXPO_DOM_HOST_OS: 'ios', initialProps: { names: ${names}, props: {} } }),
      async postMessage(message) {
        const { type, data } = JSON.parse(message);
        if (type !== '$$native_action') return;
        const result = await callApp(data.actionId, data.args);
        const reply = { type: '$$native_action_result', data: { ...data, result } };
        dispatchEvent(new CustomEvent('$$dom_event', { detail: JSON.parse(JSON.stringify(reply)) }));
      },
    };`);
  const [html] = readdirSync(folder).filter((name) => /^[0-9a-f]+\.html$/.test(name));
  await page.goto(pathToFileURL(join(folder, html!)).href);
  return engine;
}
