import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileCheck from 'lucide-react-native/icons/file-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { t } from '@/language';
import { Card, Emblem, Icon, ListRow, Screen, SectionHeading, space, Text, type Glyph } from '@/ui';
import { useDevice } from '../shared/vaultContext';
import { AutomaticCard } from './AutomaticCard';
import { AutomaticFailure } from './AutomaticFailure';
import { CreateCard } from './CreateCard';
import { LastBackup } from './LastBackup';
import { useKept } from './useKept';
import { useStartImport } from './useStartImport';

export function BackupScreen(): ReactNode {
  const { folders } = useDevice();
  return (
    <Screen title={t('backup.title')} leave="back">
      <CreateCard />
      <SectionHeading title={t('backup.last.title')} />
      <LastBackup />
      <Card rows>
        <OpenRow purpose="import" icon={ArchiveRestore} />
        <OpenRow purpose="check" icon={FileCheck} />
      </Card>
      {folders && <AutomaticCard folders={folders} />}
      <AutomaticFailure />
      <View style={styles.note}>
        <Icon icon={KeyRound} size={16} color="muted" />
        <Text variant="label" color="muted" style={styles.fills}>
          {t('backup.keepPassword')}
        </Text>
      </View>
    </Screen>
  );
}

function OpenRow({ purpose, icon }: { purpose: 'import' | 'check'; icon: Glyph }): ReactNode {
  const start = useStartImport(purpose);
  const busy = useStore(useKept().job, (job) => job.making !== undefined);
  return (
    <ListRow
      leading={<Emblem icon={icon} tone="neutral" size={40} />}
      title={t(`backup.${purpose}`)}
      aria-label={t(`backup.${purpose}`)}
      subtitle={t(busy ? 'backup.unavailable' : `backup.${purpose}Hint`)}
      disabled={busy}
      onPress={start}
    />
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.m, paddingHorizontal: space.l, paddingTop: space.xs },
  fills: { flex: 1 },
});
