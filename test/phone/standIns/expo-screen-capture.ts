import { Platform } from 'react-native';

export const switcher = { blanked: false };

export async function preventScreenCaptureAsync() {
  if (Platform.OS === 'android') switcher.blanked = true;
}

export async function enableAppSwitcherProtectionAsync() {
  if (Platform.OS !== 'ios') throw new Error('enableAppSwitcherProtectionAsync is not available');
  switcher.blanked = true;
}
