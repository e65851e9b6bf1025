import { Alert, Platform } from 'react-native';

import type { AdLoad, AdPorts } from '@/model/ports/ads';

/** A test sets `globalThis.adStandIn` before the app starts, to steer the load and to read the log. */
interface Script {
  loadMilliseconds?: number;
  result?: AdLoad;
  log?: string[];
}

const script = (): Script => (globalThis as { adStandIn?: Script }).adStandIn ?? {};

function showInBrowser(dismissed: () => void): void {
  const ad = document.createElement('dialog');
  ad.ariaLabel = 'Stand-in ad';
  Object.assign(ad.style, { width: '100vw', height: '100vh', background: 'gold' });
  const close = ad.appendChild(document.createElement('button'));
  close.textContent = 'Close ad';
  close.onclick = () => ad.close();
  ad.onclose = () => {
    ad.remove();
    dismissed();
  };
  document.body.appendChild(ad).showModal();
}

export const adPorts: AdPorts = {
  ads: {
    async load(consent) {
      const { loadMilliseconds = 0, result = { ok: true }, log } = script();
      log?.push(`load ${consent}`);
      if (loadMilliseconds > 0) await new Promise((done) => setTimeout(done, loadMilliseconds));
      return result;
    },
    show: () =>
      new Promise((dismissed) => {
        script().log?.push('show');
        if (Platform.OS === 'web') showInBrowser(dismissed);
        else Alert.alert('Stand-in ad', '', [{ text: 'Close ad', onPress: () => dismissed() }]);
      }),
  },
};
