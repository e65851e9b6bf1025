import { getLocales } from 'expo-localization';
import { AppOpenAdLoader, MobileAds, type AppOpenAd } from 'yandex-mobile-ads';

import type { AdProvider } from '@/model/ports/ads';

/** The EEA and Switzerland: only there does Yandex promise to heed a refusal. */
const REFUSAL_HEEDED_IN = new Set(
  'AT BE BG CH CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(
    ' ',
  ),
);

// The library can stay silent: about an ad that it has lost, or one whose activity was killed.
const APPEARS_WITHIN_MILLISECONDS = 5000;
const ENDS_WITHIN_MILLISECONDS = 120_000;

export function yandexAds(adUnitId: string): AdProvider {
  let loaded: AppOpenAd | undefined;
  return {
    async load(consent) {
      if (consent === 'denied' && !REFUSAL_HEEDED_IN.has(getLocales()[0].regionCode ?? '')) {
        return { ok: false, code: 'declined' };
      }
      try {
        MobileAds.setUserConsent(consent === 'granted');
        MobileAds.setLocationConsent(false);
        await MobileAds.initialize();
        loaded = await (await AppOpenAdLoader.create()).loadAd({ adUnitId });
        return { ok: true };
      } catch (error) {
        return { ok: false, code: (error as { code?: string }).code ?? 'failed' };
      }
    },
    show: async () => loaded && untilClosed(loaded),
  };
}

function untilClosed(ad: AppOpenAd): Promise<void> {
  return new Promise((resolve) => {
    let watchdog = setTimeout(resolve, APPEARS_WITHIN_MILLISECONDS);
    function finish(): void {
      clearTimeout(watchdog);
      resolve();
    }
    ad.onAdShown = () => {
      clearTimeout(watchdog);
      watchdog = setTimeout(resolve, ENDS_WITHIN_MILLISECONDS);
    };
    ad.onAdDismissed = finish;
    ad.onAdFailedToShow = finish;
    // Its promise can reject, but it never resolves.
    ad.show().catch(finish);
  });
}
