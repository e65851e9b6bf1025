import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { readJson, root, run } from './run.mjs';

function isInstalled(name, lock) {
  return (
    existsSync(join(root, 'node_modules', name, 'package.json')) &&
    readJson('node_modules', name, 'package.json').version ===
      lock.packages[`node_modules/${name}`]?.version
  );
}

export async function installWhatIsMissing() {
  const { dependencies, devDependencies } = readJson('package.json');
  const lock = readJson('package-lock.json');
  const names = Object.keys({ ...dependencies, ...devDependencies });
  // npm writes this file last, so an install that was interrupted has none.
  const finishedBefore = existsSync(join(root, 'node_modules', '.package-lock.json'));
  if (finishedBefore && names.every((name) => isInstalled(name, lock))) return;

  console.error('Installing packages…');
  // No package needs its install script, and this project's own would start a build.
  const flags = '--include=dev --no-global --ignore-scripts --no-audit --no-fund';
  await run(`npm ${finishedBefore ? 'install' : 'ci'} ${flags}`, [], { shell: true });
}
