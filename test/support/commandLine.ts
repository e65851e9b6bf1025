import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { PASSWORD } from './outsideBackup';

/** Runs the built `expiry-vault` in a folder. */
export function commandLineIn(cwd, env = {}) {
  return (...args) =>
    spawnSync(process.execPath, [resolve('dist/cli/main.mjs'), ...args], {
      cwd,
      env: { ...process.env, VAULT_PASSWORD: PASSWORD, ...env },
      encoding: 'utf8',
    });
}
