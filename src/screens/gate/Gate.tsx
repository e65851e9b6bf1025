import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { OverlayHost } from '@/ui';
import { Unlock } from '../lock/Unlock';
import { OpenVaultContext, useDevice, useLockableVault, useSettings } from '../shared/vaultContext';
import { AdWindow } from './AdWindow';
import { Cover } from './Cover';
import { FirstLaunch } from './FirstLaunch';
import { useLinksPassing } from './heldLinks';
import { OwnerPrompt } from './OwnerPrompt';
import { StartFailure } from './StartFailure';
import { useLockKind } from './useLockKind';
import { usePresence } from './usePresence';
import { useRoutesKept } from './useRoutesKept';

/** Stands above navigation, and mounts its children only while the vault is open. */
export function Gate({ children }: { children: ReactNode }): ReactNode {
  const vault = useLockableVault();
  const device = useDevice();
  const state = useStore(vault.state);
  const kind = useLockKind();
  const { adConsent, lockOffered } = useSettings();
  const { inFront, arrived } = usePresence();
  const admitted = state.status === 'open' && adConsent !== 'unset' && lockOffered;
  const restoreNext = useRef(false);
  useRoutesKept(admitted, state.status);
  useLinksPassing(admitted && inFront);

  useEffect(() => {
    // If the system refuses, our own cover is still drawn.
    device.hideFromSwitcher?.().catch(() => undefined);
    void vault.start();
  }, [device, vault]);

  useEffect(() => {
    if (!admitted || !restoreNext.current) return;
    restoreNext.current = false;
    router.push('/restore');
  }, [admitted]);

  return (
    <View style={styles.fills}>
      {admitted ? (
        <OpenVaultContext value={state.open}>
          <AdWindow>
            <OwnerPrompt>{children}</OwnerPrompt>
          </AdWindow>
        </OpenVaultContext>
      ) : (
        <OverlayHost>
          <View role="main" style={styles.fills}>
            {state.status === 'open' && <FirstLaunch />}
            {state.status === 'locked' && kind !== 'none' && (
              <Unlock kind={kind} arrived={arrived} />
            )}
            {state.status === 'failed' && (
              <StartFailure error={state.error} onRestore={() => (restoreNext.current = true)} />
            )}
          </View>
        </OverlayHost>
      )}
      {!inFront && admitted && <Cover />}
    </View>
  );
}

const styles = StyleSheet.create({ fills: { flex: 1 } });
