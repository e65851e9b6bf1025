import { sensor } from '../support/sensor';

export const AuthenticationType = { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 };

export const isEnrolledAsync = async () => sensor.enrolment > 0;
export const supportedAuthenticationTypesAsync = async () => [AuthenticationType.FINGERPRINT];

export async function authenticateAsync({ promptMessage, disableDeviceFallback }) {
  // By default, anyone who knows the phone's passcode gets through.
  if (sensor.prompt(promptMessage) || !disableDeviceFallback) return { success: true };
  return { success: false, error: 'user_cancel' };
}
