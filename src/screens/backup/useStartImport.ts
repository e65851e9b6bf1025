import { router } from 'expo-router';
import { useEffect } from 'react';
import { useGrace } from '../gate/useGrace';
import { useDevice, useVault } from '../shared/vaultContext';
import { dropPicked, useKept, type Picked } from './useKept';

/** Opens the picker and keeps the file for the Restore screen. Says whether one was picked. */
export function usePickBackup(): (purpose: Picked['purpose']) => Promise<boolean> {
  const device = useDevice();
  const withGrace = useGrace();
  const { picked } = useKept();
  return async (purpose) => {
    const file = await withGrace(device.pickLargeFile);
    if (!file) return false;
    dropPicked(picked);
    picked.setState({ file, purpose });
    return true;
  };
}

/** The picker, then the Restore screen. */
export function useStartImport(purpose: Picked['purpose'] = 'import'): () => Promise<void> {
  const pick = usePickBackup();
  const { closed } = useVault();
  return async () => {
    if ((await pick(purpose)) && !closed.aborted) router.push('/restore');
  };
}

/** Goes on with a file that was picked while the vault locked. */
export function useResumeImport(): void {
  const { picked } = useKept();
  useEffect(() => {
    if (picked.getState().file) router.navigate('/restore');
  }, [picked]);
}
