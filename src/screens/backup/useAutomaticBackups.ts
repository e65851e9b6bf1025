import { useCallback, useEffect } from 'react';
import { errorMessage } from '@/language';
import { automaticBackups, backUpIfDue } from '@/vault/backup/automatic';
import { useGrace } from '../gate/useGrace';
import { useDevice, useSnapshot, useToday, useVault } from '../shared/vaultContext';
import { useKept } from './useKept';

/** Start-up and a run of edits come first. */
const MILLISECONDS_OF_QUIET = 5000;

export function useBackUpIfDue(): () => Promise<void> {
  const vault = useVault();
  const { folders } = useDevice();
  const { automatic } = useKept();
  const withGrace = useGrace();
  return useCallback(async () => {
    if (!folders || automatic.getState().running) return;
    automatic.setState({ running: true });
    const failure = await withGrace(() => backUpIfDue(vault, folders)).then(
      () => undefined,
      errorMessage,
    );
    automatic.setState({ failure }, true);
  }, [automatic, folders, vault, withGrace]);
}

/** Looks whether a copy is due after Unlock, after each change, and on each new day. */
export function useAutomaticBackups(): void {
  const backUp = useBackUpIfDue();
  const documents = useSnapshot(
    (snapshot) => automaticBackups.read(snapshot) && snapshot.documents,
  );
  const today = useToday();
  useEffect(() => {
    if (!documents) return undefined;
    const timer = setTimeout(backUp, MILLISECONDS_OF_QUIET);
    return () => clearTimeout(timer);
  }, [backUp, documents, today]);
}
