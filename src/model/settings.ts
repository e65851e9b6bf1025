import type { Instant } from './calendar';

/** What the app needs before Unlock. It is stored in the clear and stays out of backups. */
export interface Settings {
  /** Whether first launch got past Lock setup, with a lock or without. */
  lockOffered: boolean;
  biometricsEnabled: boolean;
  autoLockSeconds: number;
  adConsent: 'granted' | 'denied' | 'unset';
  lastAdAt?: Instant;
  failedAttempts: number;
  lockedUntil?: Instant;
  /** Whether notifications name documents even though a lock is set. */
  titlesInNotifications: boolean;
  reminderHour: number;
}

export const DEFAULT_SETTINGS: Settings = {
  lockOffered: false,
  biometricsEnabled: false,
  autoLockSeconds: 60,
  adConsent: 'unset',
  failedAttempts: 0,
  titlesInNotifications: false,
  reminderHour: 9,
};
