// Runs an Expo command once everything that its bundle needs is in place.
import { installWhatIsMissing } from './lib/install.mjs';
import { main, runTool } from './lib/run.mjs';

main(async () => {
  await installWhatIsMissing();
  const { default: buildEngine } = await import('./build-engine.mjs');
  await buildEngine();
  await runTool('expo', process.argv.slice(2));
});
