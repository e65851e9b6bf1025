import { availableParallelism } from 'node:os';
import { parseArgs, stripVTControlCharacters } from 'node:util';

import { installWhatIsMissing } from './lib/install.mjs';
import { main } from './lib/run.mjs';

async function passes([name, step]) {
  const start = performance.now();
  const seconds = () => `${Math.round((performance.now() - start) / 1000)} s`;
  try {
    const output = stripVTControlCharacters((await step()) ?? '');
    // A test that passed only on retry may reveal an intermittent bug, so its failure is printed.
    if (/^\s*\d+ flaky$/m.test(output)) console.log(output);
    const count = output.match(/\d+ passed/g)?.slice(-1) ?? [];
    console.log(`ok      ${name} (${[...count, seconds()].join(', ')})`);
    return true;
  } catch (error) {
    console.log(`${error.message}\nFAILED  ${name} (${seconds()})`);
    return false;
  }
}

main(async () => {
  const { values } = parseArgs({ options: { quick: { type: 'boolean' } } });
  await installWhatIsMissing();
  const { ALL_STAGES, QUICK_STAGES } = await import('./lib/checks.mjs');
  const { default: pLimit } = await import('p-limit');
  // Each step can take a gigabyte of memory.
  const limit = pLimit(availableParallelism() + 1);

  const failed = [];
  for (const stage of values.quick ? QUICK_STAGES : ALL_STAGES) {
    const names = Object.keys(stage);
    console.log(`running ${names.join(', ')}`);
    const results = await limit.map(Object.entries(stage), passes);
    failed.push(...names.filter((_, index) => !results[index]));
  }
  if (failed.length > 0) throw new Error(`\nFailed: ${failed.join(', ')}.`);
  console.log(`\nEvery check passed, in ${Math.round(process.uptime())} s.`);
});
