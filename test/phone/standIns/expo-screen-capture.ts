import { Platform } from 'react-native';

export const switcher = { blanked: false };

const usedKeys = new Set<string>();

/** The library passes on only the first call with each key. */
export async function preventScreenCaptureAsync(key = 'default') {
  if (Platform.OS === 'android' && !usedKeys.has(key)) switcher.blanked = true;
  usedKeys.add(key);
}

export async function enableAppSwitcherProtectionAsync() {
  if (Platform.OS !== 'ios') throw new Error('enableAppSwitcherProtectionAsync is not available');
  switcher.blanked = true;
}
