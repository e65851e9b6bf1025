import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import { Button, Icon, space, Text } from '@/ui';
import { useDevice, useVault } from '../shared/vaultContext';

export function RemindersOff({ canAsk }: { canAsk: boolean }): ReactNode {
  const vault = useVault();
  const { openSystemSettings } = useDevice();
  return (
    <View style={styles.line}>
      <View style={styles.warning}>
        <Icon icon={BellOff} color="soon" />
        <Text color="soon" weight="semibold" style={styles.shrinks}>
          {t('reminders.health.denied.title')}
        </Text>
      </View>
      {canAsk ? (
        <Button
          kind="text"
          label={t('reminders.allow')}
          onPress={() => vault.reminders.askPermission()}
        />
      ) : (
        <Button
          kind="text"
          role="link"
          label={t('reminders.openSettings')}
          // No page can open a browser's settings, so it leads to where they are explained.
          onPress={openSystemSettings ?? (() => router.navigate('/reminders'))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -space.m,
    marginBottom: -space.xs,
  },
  warning: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  shrinks: { flexShrink: 1 },
});
