export type LockKind = 'pin' | 'passphrase';

export const PIN_DIGITS = { min: 4, max: 8 };
const MIN_PASSPHRASE_LENGTH = 10;
export const AUTO_LOCK_CHOICES = [0, 30, 60, 300, 900];

const ATTEMPTS_IN_A_ROUND = 5;
const FIRST_LOCKOUT_SECONDS = 30;
const LONGEST_LOCKOUT_SECONDS = 3600;

export function isValidSecret(kind: LockKind, secret: string): boolean {
  if (kind === 'passphrase') return [...secret.normalize('NFC')].length >= MIN_PASSPHRASE_LENGTH;
  return /^\d*$/.test(secret) && secret.length >= PIN_DIGITS.min && secret.length <= PIN_DIGITS.max;
}

/** The wait that follows this many wrong attempts in a row. Within a round there is none. */
export function lockoutSeconds(failedAttempts: number): number {
  const rounds = failedAttempts / ATTEMPTS_IN_A_ROUND;
  if (rounds < 1 || !Number.isInteger(rounds)) return 0;
  return Math.min(FIRST_LOCKOUT_SECONDS * 2 ** (rounds - 1), LONGEST_LOCKOUT_SECONDS);
}
