import { InteractionManager } from 'react-native';

import type { HostPorts } from '@/model/ports/system';

import { startBrowser } from './browser';

const LIST_UPDATE_DEADLINE_MS = 8;

// Without a deadline, react-native-web schedules list updates with requestIdleCallback. Chromium
// can leave that callback pending after a scroll, and the list then renders no further rows.
InteractionManager.setDeadline(LIST_UPDATE_DEADLINE_MS);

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
