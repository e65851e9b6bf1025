import { router } from 'expo-router';
import { useEffect } from 'react';
import { useGrace } from '../gate/useGrace';
import { useDevice, useVault } from '../shared/vaultContext';
import { dropPicked, useKept, type Picked } from './useKept';

const screenFor = (purpose: Picked['purpose']): string =>
  purpose === 'list' ? '/import-export' : '/restore';

/** Opens the picker and keeps the file for its screen. Says whether one was picked. */
export function usePickFile(): (purpose: Picked['purpose']) => Promise<boolean> {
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

/** The picker, then the screen that takes the file. */
export function useStartImport(purpose: Picked['purpose'] = 'import'): () => Promise<void> {
  const pick = usePickFile();
  const { closed } = useVault();
  return async () => {
    if ((await pick(purpose)) && !closed.aborted) router.push(screenFor(purpose));
  };
}

/** Goes on with a file that was picked while the vault locked. */
export function useResumeImport(): void {
  const { picked } = useKept();
  useEffect(() => {
    const { file, purpose } = picked.getState();
    if (file) router.navigate(screenFor(purpose));
  }, [picked]);
}
