import type { Instant } from './calendar';

/** What the app needs before Unlock. It is stored in the clear and stays out of backups. */
export interface Settings {
  biometricsEnabled: boolean;
  autoLockSeconds: number;
  adConsent: 'granted' | 'denied' | 'unset';
  failedAttempts: number;
  lockedUntil?: Instant;
  /** Whether notifications name documents even though a lock is set. */
  titlesInNotifications: boolean;
  reminderHour: number;
}

export const DEFAULT_SETTINGS: Settings = {
  biometricsEnabled: false,
  autoLockSeconds: 60,
  adConsent: 'unset',
  failedAttempts: 0,
  titlesInNotifications: false,
  reminderHour: 9,
};
