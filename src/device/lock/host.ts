import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { LockHostPorts } from '@/model/ports/lock';

import { removePlainCopies } from './plainCopies';

export const host: LockHostPorts = {
  removePlainCopies,
  // Android has one flag for the switcher and for screenshots.
  hideFromSwitcher: () =>
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync(),
};
