import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { currentLanguage, startLanguage } from '@/language';
import type { Device } from '@/model/ports/device';
import { declareLanguage, loadTypeface, makeStyles } from '@/ui';
import type { Vault } from '@/vault/createVault';
import { followClock } from '@/vault/followClock';
import { Gate } from '../gate/Gate';
import { VaultDuties } from '../reminders/VaultDuties';
import { AppContext } from '../shared/vaultContext';
import { ViewsContext, type Views } from '../shared/viewsContext';
import { Frame } from './Frame';

interface AppProps {
  app: { device: Device; vault: Vault };
  views: Views;
}

export function App({ app, views }: AppProps): ReactNode {
  const styles = useStyles();
  const { device, vault } = app;
  const [ready, setReady] = useState(false);

  // Android can drop the screens and keep the process, so that none hears of the owner's return.
  useEffect(() => vault.noticePresence('active'), [vault]);
  useEffect(() => {
    // Settled either way: the system's typeface is better than a vault that stays shut.
    void Promise.allSettled([startLanguage(device.locales()), loadTypeface()]).then(() => {
      declareLanguage(currentLanguage());
      setReady(true);
    });
  }, [device]);
  useEffect(
    () => (ready ? followClock(vault, device.onPresence) : undefined),
    [ready, vault, device],
  );

  return (
    <AppContext value={app}>
      <ViewsContext value={views}>
        <View style={styles.window}>
          <StatusBar />
          <views.HiddenEngine />
          {ready && (
            <Gate>
              <Frame />
              <VaultDuties />
            </Gate>
          )}
        </View>
      </ViewsContext>
    </AppContext>
  );
}

const useStyles = makeStyles((colors) => ({ window: { flex: 1, backgroundColor: colors.canvas } }));
