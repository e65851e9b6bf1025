import { createContext, useContext, type Context } from 'react';
import { useStore } from 'zustand';
import type { CalendarDate } from '@/model/calendar';
import type { Device } from '@/model/ports/device';
import type { Settings } from '@/model/settings';
import type { Vault } from '@/vault/createVault';
import type { Snapshot } from '@/vault/snapshot';
import type { OpenVault } from '@/vault/types';

/** The root layout provides this. */
export const AppContext = createContext<{ device: Device; vault: Vault } | undefined>(undefined);

/** The gate provides this while the vault is unlocked. */
export const OpenVaultContext = createContext<OpenVault | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (!value) throw new Error('This component stands outside its provider');
  return value;
}

export function useDevice(): Device {
  return useProvided(AppContext).device;
}

/** The vault in any state, for the gate and for the lock's settings. */
export function useLockableVault(): Vault {
  return useProvided(AppContext).vault;
}

export function useVault(): OpenVault {
  return useProvided(OpenVaultContext);
}

/** The selector must return a part of the snapshot or a primitive, never a new object. */
export function useSnapshot<Part>(select: (snapshot: Snapshot) => Part): Part {
  return useStore(useVault().snapshot, select);
}

export function useSettings(): Settings {
  return useStore(useLockableVault().settings);
}

/** Changes at midnight and on return to the app. */
export function useToday(): CalendarDate {
  return useStore(useLockableVault().today);
}
