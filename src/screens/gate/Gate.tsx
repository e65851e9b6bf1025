import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { OpenVaultContext, useLockableVault } from '../shared/vaultContext';

/** Stands above navigation, and mounts its children only while the vault is open. */
export function Gate({ children }: { children: ReactNode }): ReactNode {
  const vault = useLockableVault();
  const state = useStore(vault.state);
  useEffect(() => void vault.start(), [vault]);

  if (state.status === 'failed') throw state.error;
  if (state.status !== 'open') return null;
  return <OpenVaultContext value={state.open}>{children}</OpenVaultContext>;
}
