import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

export function readJson(...path) {
  return JSON.parse(readFileSync(join(root, ...path), 'utf8'));
}

/** With `quiet`, the output is returned, or is part of the error, in place of being shown. */
export async function run(command, args, { env, quiet, shell } = {}) {
  const child = spawn(command, args, {
    cwd: root,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    shell,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const [status] = await once(child, 'close');
  if (status !== 0) throw new Error(`${output}\nThis failed: ${[command, ...args].join(' ')}`);
  return output;
}

// Compilers allocate many short-lived objects, and spend less time collecting them in a larger heap.
const LARGER_YOUNG_HEAP = '--max-semi-space-size=64';

/** Runs a package's command through Node itself, which spares Windows a shell and its quoting. */
export function runTool(name, args, { from = name, ...options } = {}) {
  const { bin } = readJson('node_modules', from, 'package.json');
  const script = join(root, 'node_modules', from, typeof bin === 'string' ? bin : bin[name]);
  return run(process.execPath, [LARGER_YOUNG_HEAP, script, ...args], options);
}

/** Ends a script that fails with its message alone: the tool that failed has shown the cause. */
export function main(script) {
  script().catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
}
