import { useEffect, useState } from 'react';
import { useDevice, useLockableVault } from '../shared/vaultContext';

interface OwnersPresence {
  inFront: boolean;
  /** False after Lock now until the owner next comes back, or a glance would unlock again at once. */
  arrived: boolean;
}

/** Follows the app in and out of sight, and tells auto-lock. */
export function usePresence(): OwnersPresence {
  const vault = useLockableVault();
  const { onPresence } = useDevice();
  const [presence, setPresence] = useState<OwnersPresence>({ inFront: true, arrived: true });

  useEffect(
    () =>
      onPresence((now) => {
        vault.noticePresence(now);
        if (now === 'background') vault.openAd.forgo();
        const inFront = now === 'active';
        setPresence({ inFront, arrived: inFront && vault.state.getState().status !== 'open' });
      }),
    [onPresence, vault],
  );
  useEffect(
    () =>
      vault.state.subscribe(({ status }) => {
        if (status === 'open') setPresence(({ inFront }) => ({ inFront, arrived: false }));
      }),
    [vault],
  );
  return presence;
}
