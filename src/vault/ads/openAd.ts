import type { AdProvider } from '@/model/ports/ads';
import type { AutoLock } from '../lock/autoLock';
import { updateSettings } from '../settings';
import type { VaultBase } from '../types';
import { nextAdStep, type Launch } from './policy';

/** The one ad of a cold start. Nothing here is awaited, so no ad can hold up the vault. */
export interface OpenAd {
  /** Whether this build has a provider at all. */
  possible: boolean;
  /** For when the settings have been read. */
  load(): void;
  reachHome(): void;
  /** No ad for the rest of this launch. */
  forgo(): void;
}

export function createOpenAd(
  base: VaultBase,
  provider: AdProvider | undefined,
  withGrace: AutoLock['withGrace'],
): OpenAd {
  const { device } = base;
  const launch: Launch = {
    settings: base.settings.getState(),
    load: 'not-begun',
    atHome: false,
    spent: false,
  };
  const step = (): ReturnType<typeof nextAdStep> => nextAdStep(launch, device.clock.now());
  let latest = Promise.resolve();

  async function advance(ads: AdProvider): Promise<void> {
    if (step() === 'load') {
      launch.load = 'running';
      const began = device.uptime();
      const { ok } = await ads.load(launch.settings.adConsent === 'granted' ? 'granted' : 'denied');
      launch.load = ok ? { tookMilliseconds: device.uptime() - began } : 'failed';
    }
    if (step() !== 'show') return;
    // Stored first, so that an app stopped under its ad does not show another at once.
    await updateSettings(base, { lastAdAt: device.clock.now().toISOString() });
    if (step() !== 'show') return;
    launch.spent = true;
    await withGrace(() => ads.show());
  }

  function note(news: Partial<Launch>): void {
    Object.assign(launch, news);
    if (!provider) return;
    latest = latest.then(() => advance(provider)).catch(() => void (launch.load = 'failed'));
  }

  return {
    possible: provider !== undefined,
    load: () => note({ settings: base.settings.getState() }),
    reachHome: () => note({ atHome: true }),
    forgo: () => void (launch.spent = true),
  };
}
