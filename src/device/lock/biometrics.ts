import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { Biometrics } from '@/model/ports/lock';

import { encoding } from '../storage/encoding';
import { THIS_DEVICE_ONLY } from './secrets';

const NAME = 'biometric-key';
// A service of its own: when enrolment changes, Android discards the key of the whole service.
const GUARDED = { ...THIS_DEVICE_ONLY, keychainService: NAME, requireAuthentication: true };

const forget = (): Promise<void> => SecureStore.deleteItemAsync(NAME, GUARDED);

export const biometrics: Biometrics = {
  async enrolled() {
    // Android counts a weak face unlock as enrolled, though it can't guard a key.
    if (!(await isEnrolledAsync()) || !SecureStore.canUseBiometricAuthentication())
      return undefined;
    const [sensor, ...others] = await supportedAuthenticationTypesAsync();
    if (others.length > 0) return 'other';
    if (sensor === AuthenticationType.FINGERPRINT) return 'fingerprint';
    return sensor === AuthenticationType.FACIAL_RECOGNITION ? 'face' : 'other';
  },
  async keep(key, { title, cancel }) {
    // Android prompts for the write itself. iOS would store the key without asking who is there.
    if (Platform.OS === 'ios') {
      const result = await authenticateAsync({
        promptMessage: title,
        cancelLabel: cancel,
        disableDeviceFallback: true,
        fallbackLabel: '',
      });
      if (!result.success) throw new Error(result.error);
    }
    await forget();
    const options = { ...GUARDED, authenticationPrompt: title };
    await SecureStore.setItemAsync(NAME, encoding.toBase64(key), options);
  },
  async release(title) {
    const key = await SecureStore.getItemAsync(NAME, { ...GUARDED, authenticationPrompt: title });
    return key === null ? undefined : encoding.fromBase64(key);
  },
  forget,
};
