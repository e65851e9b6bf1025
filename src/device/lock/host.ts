import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { LockHostPorts } from '@/model/ports/lock';

import { deviceCrypto } from '../storage/crypto';
import { removePlainCopies } from './plainCopies';

export const host: LockHostPorts = {
  removePlainCopies,
  // Android has one flag for the switcher and for screenshots. Each new activity needs it again,
  // and the library ignores a key that it has seen.
  hideFromSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(1)
      : preventScreenCaptureAsync(deviceCrypto.randomId()),
};
