import { useEffect, useState, type ReactNode } from 'react';
import { errorMessage, t } from '@/language';
import { Text } from '@/ui';
import type { LockKind } from '@/vault/lock/rules';
import { useLockableVault } from '../shared/vaultContext';
import { SecretEntry } from './SecretEntry';

const TICK_MILLISECONDS = 250;

interface SecretCheckProps {
  kind: LockKind;
  check(secret: string): Promise<void>;
  /** While a dialog stands over it. */
  paused?: boolean;
}

/** Takes attempts at the current PIN or passphrase, and counts a lockout down. */
export function SecretCheck({ kind, check, paused }: SecretCheckProps): ReactNode {
  const { lock } = useLockableVault();
  const [checking, setChecking] = useState(false);
  const [error, setError] = useState<string>();
  const [secondsLeft, setSecondsLeft] = useState(lock.secondsLeft);
  const lockedOut = secondsLeft > 0;

  useEffect(() => {
    if (!lockedOut) return undefined;
    const timer = setInterval(() => setSecondsLeft(lock.secondsLeft()), TICK_MILLISECONDS);
    return () => clearInterval(timer);
  }, [lock, lockedOut]);

  async function attempt(secret: string): Promise<void> {
    setError(undefined);
    setChecking(true);
    try {
      await check(secret);
    } catch (failure) {
      const wait = lock.secondsLeft();
      setSecondsLeft(wait);
      setError(wait > 0 ? undefined : errorMessage(failure));
    }
    setChecking(false);
  }

  return (
    <SecretEntry
      kind={kind}
      onSubmit={attempt}
      busy={checking}
      disabled={lockedOut || paused}
      error={lockedOut ? t('lock.lockedOut') : error}
      note={
        lockedOut && (
          <Text role="timer" color="muted" align="center">
            {t('lock.countdown', { time: minutesAndSeconds(secondsLeft) })}
          </Text>
        )
      }
    />
  );
}

function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
