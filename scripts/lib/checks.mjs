import { availableParallelism } from 'node:os';

import buildEngine from '../build-engine.mjs';
import { buildAll, buildPhoneBundle, buildWebWithAdStandIn } from './builds.mjs';
import { installChromiumIfMissing } from './installChromium.mjs';
import { runTool } from './run.mjs';

const workers = `--maxWorkers=${Math.min(availableParallelism(), 4)}`;

const tool = (name, args, from) => () => runTool(name, args, { from, quiet: true });

const types = tool('tsc', ['--noEmit'], 'typescript');
const lint = tool('eslint', ['.', '--max-warnings=0', '--cache', '--cache-location=.cache/eslint']);
const format = tool('prettier', ['--check', '--cache', '.']);

// The steps of a stage run side by side. A test runner fills the cores by itself.
export const QUICK_STAGES = [
  { types, lint, format },
  {
    'Node tests of what changed': tool('vitest', [
      'run',
      '--changed',
      '--passWithNoTests',
      workers,
    ]),
  },
];

export const ALL_STAGES = [
  { 'page engine': buildEngine, Chromium: installChromiumIfMissing },
  // Longest first, so that the short steps keep every core busy until the end.
  {
    'iOS bundle': () => buildPhoneBundle('ios'),
    'Android bundle': () => buildPhoneBundle('android'),
    builds: () => buildAll().then(buildWebWithAdStandIn),
    lint,
    types,
    format,
    'unused code': tool('knip', []),
  },
  { 'Node tests': tool('vitest', ['run', workers]) },
  { 'phone tests': tool('jest', [workers]) },
  { 'browser tests': tool('playwright', ['test'], '@playwright/test') },
];
