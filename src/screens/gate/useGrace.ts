import type { Vault } from '@/vault/createVault';
import { useLockableVault } from '../shared/vaultContext';

/** Wraps a flow that leaves the app or holds a plain copy: see `withGrace`. */
export function useGrace(): Vault['withGrace'] {
  return useLockableVault().withGrace;
}
