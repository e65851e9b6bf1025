import { chromium, type BrowserContext, type Page } from '@playwright/test';

import { launchOptions } from '../../support/chromium';

type ContextOptions = Parameters<typeof chromium.launchPersistentContext>[1];

/** A browser profile on disk, which outlives the browser. */
export interface Profile {
  folder: string;
  /** Closes the browser if it runs, then starts it on this profile, with a blank page. */
  launch(options?: ContextOptions): Promise<Page>;
  close(): Promise<void>;
  /** Ends every process of the browser at once, with no chance to finish a write. */
  kill(): Promise<void>;
}

async function processIds(context: BrowserContext): Promise<number[]> {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  return processInfo.map(({ id }) => id);
}

export function profileIn(folder: string, onLaunch?: (context: BrowserContext) => void): Profile {
  let running: BrowserContext | undefined;

  async function close(): Promise<void> {
    await running?.close();
    running = undefined;
  }

  return {
    folder,
    close,
    async launch(options) {
      await close();
      running = await chromium.launchPersistentContext(folder, { ...launchOptions, ...options });
      onLaunch?.(running);
      return running.pages()[0] ?? running.newPage();
    },
    async kill() {
      if (!running) return;
      const closed = running.waitForEvent('close');
      for (const id of await processIds(running)) {
        try {
          process.kill(id, 'SIGKILL');
        } catch {
          // It has already ended with its parent.
        }
      }
      await closed;
      running = undefined;
    },
  };
}
