import { createStore } from 'zustand/vanilla';

import type { Browser, BrowserOffers } from '@/model/ports/system';

const offers = createStore<BrowserOffers>(() => ({}));

function watchInstallPrompt(): void {
  addEventListener('beforeinstallprompt', (event) => {
    offers.setState({
      async install() {
        await (event as Event & { prompt(): Promise<unknown> }).prompt();
        offers.setState({ install: undefined });
      },
    });
  });
  addEventListener('appinstalled', () => offers.setState({ install: undefined }));
}

// A new version waits until the owner asks for it or closes the app, so it interrupts nothing.
async function registerServiceWorker(): Promise<void> {
  const workers = navigator.serviceWorker;
  const registration = await workers.register(new URL('service-worker.js', document.baseURI));

  function update(): void {
    if (!registration.waiting) return location.reload();
    workers.addEventListener('controllerchange', () => location.reload());
    registration.waiting.postMessage('take-over');
  }

  function offerUpdate(): void {
    if (registration.waiting && workers.controller) offers.setState({ update });
    registration.installing?.addEventListener('statechange', offerUpdate);
  }

  offerUpdate();
  registration.addEventListener('updatefound', offerUpdate);
}

export function startBrowser(): Browser {
  watchInstallPrompt();
  // Where the browser refuses a worker, the app still works for as long as its host answers.
  if (!__DEV__) registerServiceWorker().catch(() => undefined);

  return {
    keepStorage: () => navigator.storage.persist(),
    offers: offers.getState,
    onOffers: offers.subscribe,
  };
}
