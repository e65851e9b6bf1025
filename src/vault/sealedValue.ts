import type { Snapshot } from './snapshot';
import type { OpenVault } from './types';

/** One small JSON value that is kept sealed in the vault. */
export interface SealedValue<Value> {
  read: (snapshot: Snapshot) => Value;
  /** For the `values` of a larger change. */
  entry(value: Value): Record<string, unknown>;
  write(vault: OpenVault, value: Value): Promise<void>;
}

export function sealedValue<Value>(name: string, unset: Value): SealedValue<Value> {
  const entry = (value: Value): Record<string, unknown> => ({ [name]: value ?? null });
  return {
    read: (snapshot) => (snapshot.values[name] as Value | undefined) ?? unset,
    entry,
    write: (vault, value) => vault.commit(() => ({ values: entry(value) })),
  };
}
