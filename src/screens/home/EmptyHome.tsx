import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import { Button, EmptyState, Icon, Screen, space, Text, useLayout } from '@/ui';
import { addSamples } from '@/vault/samples/samples';
import { useStartImport } from '../backup/useStartImport';
import { LockNowButton } from '../gate/LockNowButton';
import { useVault } from '../shared/vaultContext';
import { DocumentsPicture } from './DocumentsPicture';
import { HomeNotices } from './HomeNotices';
import { Shelves } from './Shelves';

export function EmptyHome(): ReactNode {
  const vault = useVault();
  const startImport = useStartImport();
  const importList = useStartImport('list');
  const layout = useLayout();
  return (
    <Screen large title={t('home.title')} actions={layout !== 'panes' && <LockNowButton />}>
      <HomeNotices />
      <EmptyState
        picture={<DocumentsPicture />}
        title={t('home.empty.title')}
        message={t('home.empty.message')}
      >
        <Button
          kind="accent"
          icon={Plus}
          label={t('home.add')}
          onPress={() => router.navigate('/add')}
        />
        <View>
          <Button kind="text" label={t('home.empty.restore')} onPress={startImport} />
          <Button kind="text" label={t('lists.choose')} onPress={importList} />
          <Button
            kind="text"
            label={t('home.samples.add')}
            onPress={() => addSamples(vault, t('home.samples', { returnObjects: true }))}
          />
        </View>
      </EmptyState>
      <Shelves />
      <View style={styles.promise}>
        <Icon icon={Lock} size={14} color="muted" />
        <Text variant="label" color="muted" style={styles.words}>
          {t('home.empty.private')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: space.s,
  },
  words: { flexShrink: 1 },
});
