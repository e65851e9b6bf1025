import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatRelative, t } from '@/language';
import type { Reminder } from '@/model/reminders';
import { Card, ListRow, Text } from '@/ui';
import { openDocument } from '../shared/openDocument';
import { useSnapshot, useToday } from '../shared/vaultContext';

export function ReminderList({
  label,
  reminders,
}: {
  label: string;
  reminders: Reminder[];
}): ReactNode {
  return (
    <Card rows role="group" aria-label={label}>
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
    </Card>
  );
}

function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { documentId, day } = reminder;
  const title = useSnapshot(({ byId }) => byId.get(documentId)?.title);
  const today = useToday();
  return (
    <ListRow
      role="link"
      title={title ?? t('reminders.notice.unnamed')}
      subtitle={purposeOf(reminder)}
      onPress={() => openDocument(documentId)}
      leading={
        <View style={styles.date}>
          <Text variant="label" color="muted">
            {formatDate(day, 'shortMonth')}
          </Text>
          <Text variant="heading">{formatDate(day, 'day')}</Text>
        </View>
      }
      trailing={
        <Text variant="label" color="muted" align="right" style={styles.when}>
          {formatRelative(day, today)}
        </Text>
      }
    />
  );
}

function purposeOf({ about, offsetDays: count }: Reminder): string {
  if (about === 'snooze') return t('reminders.about.snooze');
  return count === 0
    ? t(`reminders.about.${about}Today`)
    : t(`reminders.about.${about}`, { count });
}

const styles = StyleSheet.create({
  date: { minWidth: 36, alignItems: 'center' },
  when: { maxWidth: '30%' },
});
