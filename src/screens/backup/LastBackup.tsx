import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatFileSize, formatRelative, joinFacts, t } from '@/language';
import { localDate } from '@/model/calendar';
import { Card, Emblem, ListRow, space, Text } from '@/ui';
import { lastBackup, type Changes } from '@/vault/backup/lastBackup';
import { useSnapshot, useToday } from '../shared/vaultContext';
import { useChanges } from './useChanges';

export function LastBackup(): ReactNode {
  const last = useSnapshot(lastBackup.read);
  const changes = useChanges();
  const today = useToday();

  if (!last) {
    return (
      <Card rows>
        <ListRow
          leading={<Emblem icon={ShieldAlert} tone="soon" size={40} />}
          title={t('backup.last.none')}
          subtitle={t('backup.last.noneHint')}
        />
      </Card>
    );
  }
  const day = localDate(new Date(last.madeAt));
  return (
    <Card rows>
      <ListRow
        leading={<Emblem icon={ShieldCheck} tone="valid" size={40} />}
        title={formatDate(day)}
        subtitle={joinFacts(
          formatRelative(day, today),
          t('common.documents', { count: last.documents }),
          formatFileSize(last.sizeBytes),
        )}
      />
      <View style={styles.since}>
        {changes && <Text color="muted">{describeChanges(changes)}</Text>}
        {last.damaged > 0 && (
          <Text color="soon">{t('backup.damaged', { count: last.damaged })}</Text>
        )}
      </View>
    </Card>
  );
}

function describeChanges(changes: Changes): string {
  const lines = (['added', 'changed', 'removed'] as const)
    .filter((kind) => changes[kind] > 0)
    .map((kind) => t(`backup.last.${kind}`, { count: changes[kind] }));
  return lines.join('\n') || t('backup.last.unchanged');
}

const styles = StyleSheet.create({
  since: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
});
