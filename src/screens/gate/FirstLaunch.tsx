import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { updateSettings } from '@/vault/settings';
import { LockSetup } from '../lock/LockSetup';
import { useLockableVault, useSettings } from '../shared/vaultContext';
import { Consent } from './Consent';

export function FirstLaunch(): ReactNode {
  const vault = useLockableVault();
  const { adConsent } = useSettings();
  // The app may have stopped, or locked, between setting the lock and noting that it was offered.
  const [alreadyLocked] = useState(() => vault.lock.kind.getState() !== 'none');

  const finish = useCallback(
    () =>
      // With a full disk the owner still gets in, and is asked again at the next start.
      updateSettings(vault, { lockOffered: true }).catch(() =>
        vault.settings.setState({ lockOffered: true }),
      ),
    [vault],
  );
  useEffect(() => {
    if (alreadyLocked) void finish();
  }, [alreadyLocked, finish]);

  if (adConsent === 'unset') return <Consent />;
  return alreadyLocked ? null : <LockSetup onDone={finish} onSkip={finish} />;
}
