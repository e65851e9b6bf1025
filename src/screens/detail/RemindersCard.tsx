import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNearDate, formatTime, t } from '@/language';
import { isInUse, type Document } from '@/model/document';
import { leadPeriods } from '@/model/leadTimes';
import type { Reminder } from '@/model/reminders';
import { Button, Card, Notice, space, Text } from '@/ui';
import { markSeen } from '@/vault/reminders/queries';
import { useRemindersOf, useReminderStatus } from '../shared/useReminders';
import { useDevice, useToday, useVault } from '../shared/vaultContext';
import { ReminderLine } from './ReminderLine';
import { RemindersOff } from './RemindersOff';

/** More are folded to one line: a contract that renews monthly has dozens. */
const MOST_UNFOLDED = 10;

interface RemindersCardProps {
  document: Document;
  /** How many fit on a line. */
  columns: number;
}

export function RemindersCard({ document, columns }: RemindersCardProps): ReactNode {
  const vault = useVault();
  const today = useToday();
  const { queue } = useDevice().notifications;
  const { permission, channelEnabled, coverage, failed } = useReminderStatus();
  const reminders = useRemindersOf(document.id);
  const [unfolded, setUnfolded] = useState(false);
  useSeenOnOpening(document.id);
  if (!document.expiryDate || !isInUse(document)) return null;

  const off = !!permission && (permission !== 'granted' || channelEnabled === false);
  const isUnset = ({ state, notificationId }: Reminder): boolean =>
    !!queue && !off && state === 'scheduled' && !notificationId;
  const next = reminders?.find((reminder) => reminder.state === 'scheduled');
  const shown = reminders && (unfolded ? reminders : around(next, reminders, columns));

  return (
    <Card style={[styles.card, !reminders && styles.loading]}>
      <View style={styles.heading}>
        <Text weight="semibold" level={2}>
          {t('reminders.title')}
        </Text>
        {next && !off && !isUnset(next) && (
          <Text variant="label" color="muted">
            {t('detail.reminders.next', {
              date: formatNearDate(next.day, today),
              time: formatTime(next.fireAt),
            })}
          </Text>
        )}
      </View>
      {!!shown?.length && (
        <ReminderLine
          reminders={shown}
          leadTimes={leadPeriods(document)}
          next={off ? undefined : next}
          isUnset={isUnset}
          columns={columns}
        />
      )}
      {reminders && shown?.length !== reminders.length && (
        <Button
          kind="text"
          label={t('detail.reminders.showAll', { count: reminders.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
      {reminders && !next && (
        <Text color="muted">
          {t(`detail.reminders.${leadPeriods(document).length > 0 ? 'noneLeft' : 'noneChosen'}`)}
        </Text>
      )}
      {coverage?.moreWaiting && reminders?.some(isUnset) && (
        <Text variant="label" color="muted">
          {t('detail.reminders.waitingForRoom')}
        </Text>
      )}
      {failed && reminders?.some(isUnset) && (
        <Notice
          tone="soon"
          message={t('reminders.health.failed.title')}
          action={{ label: t('common.tryAgain'), onPress: () => vault.reminders.reconcile() }}
        />
      )}
      {next && !off && !queue && (
        <Text variant="label" color="muted" align="center">
          {t('reminders.health.only-while-open.title')}
        </Text>
      )}
      {off && <RemindersOff canAsk={permission === 'unasked'} />}
    </Card>
  );
}

/** The next one and those after it, behind the latest that has passed. */
function around(next: Reminder | undefined, reminders: Reminder[], count: number): Reminder[] {
  if (reminders.length <= MOST_UNFOLDED) return reminders;
  const latestPassed = (next ? reminders.indexOf(next) : reminders.length) - 1;
  const first = Math.max(0, Math.min(latestPassed, reminders.length - count));
  return reminders.slice(first, first + count);
}

/** Only on opening: one that falls due while the screen stands unwatched has not been seen. */
function useSeenOnOpening(documentId: string): void {
  const vault = useVault();
  const inFront = useIsFocused();
  useEffect(() => {
    // If this fails they stay unseen, and Home keeps pointing them out.
    if (inFront) markSeen(vault, { documentId }).catch(() => undefined);
  }, [vault, documentId, inFront]);
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.m },
  // Its usual height, so that nothing jumps when the rows arrive.
  loading: { minHeight: 112 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
});
