// npm runs this for `npm pack` and for an install from git, which both need the built app, and
// also after an install in the checkout, which does not.
import { resolve } from 'node:path';

import { root } from './lib/run.mjs';

const packing = ['pack', 'publish'].includes(process.env.npm_command);
const startedInCheckout = resolve(process.env.INIT_CWD ?? root) === resolve(root);
if (packing || !startedInCheckout) await import('./build.mjs');
