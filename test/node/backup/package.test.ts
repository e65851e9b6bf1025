import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { name, version } from '../../../package.json';
import { makePdf } from '../../support/files';

test(
  'the package installs outside the checkout, serves the whole app and reads a page',
  { timeout: 600_000 },
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'vault-package-'));
    onTestFinished(() => rmSync(folder, { recursive: true, maxRetries: 5 }));
    const run = (command, cwd = folder) =>
      execSync(command, { cwd, encoding: 'utf8', stdio: 'pipe' });
    const installed = join(folder, 'node_modules', name);
    writeFileSync(join(folder, 'package.json'), '{}');
    writeFileSync(
      join(folder, 'a.pdf'),
      await makePdf({ lines: ['Expiry date: 27 January 2034'] }),
    );

    run(`npm pack --pack-destination "${folder}"`, '.');
    run(`npm install --prefer-offline --no-audit --no-fund ./${name}-${version}.tgz`);

    expect(
      readdirSync(join(folder, 'node_modules')).filter((entry) => !entry.startsWith('.')),
    ).toEqual(['@napi-rs', name]);
    const builtApp = (root) => readdirSync(join(root, 'dist', 'web'), { recursive: true }).sort();
    expect(builtApp(installed)).toEqual(builtApp('.'));
    const command = join('node_modules', '.bin', 'expiry-vault');
    expect(run(`${command} --version`).trim()).toBe(version);
    expect(run(`${command} read a.pdf`)).toContain('2034-01-27');

    const server = spawn(process.execPath, [join(installed, 'dist/cli/main.mjs'), '--port', '0'], {
      cwd: tmpdir(),
    });
    onTestFinished(() => void server.kill());
    const [address] = /http\S+/.exec(String(await once(server.stdout, 'data')));
    expect(await (await fetch(`${address}/backup`)).text()).toContain('<div id="root">');
  },
);
