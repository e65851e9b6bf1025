import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';

import { serveApp } from '../../../cli/serve';

const folder = mkdtempSync(join(tmpdir(), 'vault-serve-'));
writeFileSync(join(folder, 'index.html'), '<base />');
writeFileSync(join(folder, 'engine.wasm'), '');
const server = await serveApp(folder, 0);

afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test('any route gets the page, based at the root and closed to framing', async () => {
  const response = await fetch(`${server.url}/document/1?from=a.b`);
  expect(await response.text()).toBe('<base href="/" />');
  expect(response.headers.get('Content-Security-Policy')).toContain("frame-ancestors 'none'");
});

test('a file has its own type, and a missing one is not answered with the page', async () => {
  const wasm = await fetch(`${server.url}/engine.wasm`);
  expect(wasm.headers.get('Content-Type')).toBe('application/wasm');
  expect((await fetch(`${server.url}/missing.js`)).status).toBe(404);
});

test('a busy port is an error, since another address would be another vault', async () => {
  const port = Number(new URL(server.url).port);
  await expect(serveApp(folder, port)).rejects.toThrow(`Port ${port} is in use`);
});
