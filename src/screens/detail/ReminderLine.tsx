import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatLeadTime, formatNearDate, formatPeriod, t } from '@/language';
import { addDays, subtractPeriod, type Period } from '@/model/calendar';
import type { Reminder } from '@/model/reminders';
import { Icon, makeStyles, radius, space, Text } from '@/ui';
import { useToday } from '../shared/vaultContext';

interface ReminderLineProps {
  reminders: Reminder[];
  /** The document's, so that a reminder reads "6 months" as the owner chose it, not "184 days". */
  leadTimes: Period[];
  next?: Reminder;
  /** The system should hold it, and does not. */
  isUnset(reminder: Reminder): boolean;
  columns: number;
}

/** Reminders as beads on a line of time. */
export function ReminderLine({
  reminders,
  leadTimes,
  next,
  isUnset,
  columns,
}: ReminderLineProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const perLine = Math.ceil(reminders.length / Math.ceil(reminders.length / columns));
  const minWidth = `${Math.floor(1000 / perLine) / 10}%` as const;

  return (
    <View role="list" aria-label={t('reminders.title')} style={styles.list}>
      {reminders.map((reminder, index) => {
        const fired = reminder.state === 'fired';
        const unset = isUnset(reminder);
        const coming = reminder === next && !unset;
        return (
          <View key={reminder.id} role="listitem" style={[styles.item, { minWidth }]}>
            <View style={styles.thread}>
              <View style={[styles.gap, index > 0 && styles.rule]} />
              <View
                style={[
                  styles.bead,
                  fired && styles.fired,
                  coming && styles.coming,
                  unset && styles.unset,
                ]}
              >
                {fired && (
                  <Icon icon={reminder.notificationId ? Check : Minus} size={12} color="surface" />
                )}
              </View>
              <View style={[styles.gap, index < reminders.length - 1 && styles.rule]} />
            </View>
            <View style={styles.words}>
              <Text
                variant="label"
                weight="semibold"
                align="center"
                color={(coming && 'accent') || (fired ? 'muted' : 'text')}
              >
                {formatNearDate(reminder.day, today)}
              </Text>
              <Text variant="label" align="center" color="muted">
                {fired ? outcomeOf(reminder) : purposeOf(reminder, leadTimes)}
              </Text>
              {unset && (
                <Text variant="label" align="center" color="soon">
                  {t('detail.reminders.notSet')}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

/** Never "Sent": no system says whether it showed a notification that it held. */
function outcomeOf({ notificationId }: Reminder): string {
  return t(notificationId ? 'detail.reminders.passed' : 'detail.reminders.notSent');
}

function purposeOf({ about, day, offsetDays }: Reminder, leadTimes: Period[]): string {
  if (about === 'snooze') return t('reminders.about.snooze');
  const due = addDays(day, offsetDays);
  const chosen = leadTimes.find((each) => subtractPeriod(due, each) === day);
  const lead: Period = chosen ?? { count: offsetDays, unit: 'day' };
  if (about === 'expiry') return formatLeadTime(lead);
  return offsetDays === 0
    ? t('detail.reminders.actBy')
    : t('detail.reminders.toAct', { period: formatPeriod(lead) });
}

const useStyles = makeStyles((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.m, marginHorizontal: -space.l },
  item: { maxWidth: '100%', gap: space.xs },
  thread: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  gap: { flex: 1, height: 2 },
  rule: { backgroundColor: colors.fill },
  words: { paddingHorizontal: 1 },
  bead: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.muted,
  },
  fired: { backgroundColor: colors.muted },
  coming: { borderWidth: 5, borderColor: colors.accent },
  unset: { borderStyle: 'dashed' },
}));
