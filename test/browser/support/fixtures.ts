import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test as base, type BrowserContext, type Page } from '@playwright/test';

import { serveApp } from '../../../cli/serve';
import { passFirstLaunch } from './firstLaunch';
import { profileIn, type Profile } from './profile';

interface Fixtures {
  /** The folder that is served. */
  build: 'dist/web' | '.cache/web-ad-stand-in';
  /** Uncaught errors, breaches of the security policy, and requests that leave the origin. */
  problems: string[];
  /** The page on an empty Home, with no lock. */
  app: Page;
  profile: Profile;
}

function watch(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (event) => problems.push(event.error().stack || String(event.error())));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) problems.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== 'localhost') problems.push(request.url());
  });
}

export const test = base.extend<Fixtures>({
  build: ['dist/web', { option: true }],
  async baseURL({ build }, provide) {
    const server = await serveApp(build, 0);
    await provide(server.url);
    await server.close();
  },
  async problems({}, provide) {
    const problems: string[] = [];
    await provide(problems);
    expect(problems).toEqual([]);
  },
  async context({ context, problems }, provide) {
    watch(context, problems);
    await provide(context);
  },
  async app({ page }, provide) {
    await passFirstLaunch(page);
    await provide(page);
  },
  async profile({ problems }, provide) {
    const folder = await mkdtemp(join(tmpdir(), 'vault-profile-'));
    const profile = profileIn(folder, (context) => watch(context, problems));
    await provide(profile);
    await profile.close();
    await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  },
});

export { expect };
