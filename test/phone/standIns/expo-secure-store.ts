import { Platform } from 'react-native';

import { sensor } from '../support/sensor';

const WHEN_UNLOCKED = 5;
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

/** It outlives `jest.resetModules()` and `disk.wipe()`, as iOS's keychain outlives an uninstall. */
export const keychain: Map<string, { value: string; accessible: number; enrolment?: number }> =
  (globalThis.phoneKeychain ??= new Map());

function placeOf(key, { keychainService = 'app' }) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return `${keychainService}/${key}`;
}

function authenticate({ authenticationPrompt }) {
  if (!sensor.enrolment || !sensor.prompt(authenticationPrompt)) throw new Error('User canceled');
}

export const canUseBiometricAuthentication = () => sensor.enrolment > 0;

export async function getItemAsync(key, options = {}) {
  const item = keychain.get(placeOf(key, options));
  if (item?.enrolment === undefined) return item?.value ?? null;
  if (item.enrolment !== sensor.enrolment) return null;
  authenticate(options);
  return item.value;
}

export async function setItemAsync(key, value, options = {}) {
  const { requireAuthentication, keychainAccessible = WHEN_UNLOCKED } = options;
  const earlier = keychain.get(placeOf(key, options));
  if (requireAuthentication && (Platform.OS === 'android' || earlier)) authenticate(options);
  keychain.set(placeOf(key, options), {
    value,
    accessible: earlier?.accessible ?? keychainAccessible,
    enrolment: requireAuthentication ? sensor.enrolment : undefined,
  });
}

export async function deleteItemAsync(key, options = {}) {
  keychain.delete(placeOf(key, options));
}
