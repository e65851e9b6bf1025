import type { OpenVault } from './types';

/** State that is made at first use and goes when the vault locks, with all that it decrypted. */
export function perVault<State>(make: (vault: OpenVault) => State): (vault: OpenVault) => State {
  const states = new WeakMap<OpenVault, State>();
  return (vault) => {
    const state = states.get(vault) ?? make(vault);
    states.set(vault, state);
    return state;
  };
}
