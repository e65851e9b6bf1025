import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['test/node/**/*.test.ts'],
    globalSetup: ['scripts/build-engine.mjs', 'scripts/build-cli.mjs'],
    isolate: false,
    setupFiles: ['test/support/resetBetweenFiles.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
