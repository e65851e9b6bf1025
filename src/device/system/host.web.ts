import type { HostPorts } from '@/model/ports/system';

import { startBrowser } from './browser';

export const host: HostPorts = {
  onPresence(listener) {
    const report = (): void =>
      listener(document.visibilityState === 'hidden' ? 'background' : 'active');
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },
  browser: startBrowser(),
  describeHost: () => navigator.userAgent,
};
