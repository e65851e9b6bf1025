import { useStore } from 'zustand';
import type { LockKind } from '@/vault/lock/rules';
import { useLockableVault } from '../shared/vaultContext';

export function useLockKind(): LockKind | 'none' {
  return useStore(useLockableVault().lock.kind);
}
