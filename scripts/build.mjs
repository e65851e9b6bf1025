import { parseArgs } from 'node:util';

import { installWhatIsMissing } from './lib/install.mjs';
import { main } from './lib/run.mjs';

main(async () => {
  const { values } = parseArgs({
    options: { 'ad-stand-in': { type: 'boolean' }, phone: { type: 'boolean' } },
  });
  await installWhatIsMissing();
  const { buildAll, buildPhoneBundle, buildWebWithAdStandIn } = await import('./lib/builds.mjs');
  await buildAll();
  if (values['ad-stand-in']) await buildWebWithAdStandIn();
  if (values.phone) await Promise.all(['ios', 'android'].map(buildPhoneBundle));
});
