import { AppState, Linking, Platform } from 'react-native';

import type { HostPorts } from '@/model/ports/system';

export const host: HostPorts = {
  onPresence(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
  describeHost: () => `${Platform.OS} ${Platform.Version}`,
};
