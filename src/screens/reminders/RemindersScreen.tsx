import Bell from 'lucide-react-native/icons/bell';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useEffect, type ReactNode } from 'react';
import { formatHour, formatTime, t } from '@/language';
import type { Reminder } from '@/model/reminders';
import { Button, Card, Screen, SectionHeading, Text, useToast } from '@/ui';
import { healthOf, type ReminderHealth } from '@/vault/reminders/health';
import { markSeen, nextReminders, unseenReminders } from '@/vault/reminders/queries';
import type { VaultBase } from '@/vault/types';
import { useReminderQuery, useReminderStatus } from '../shared/useReminders';
import { useDevice, useSettings, useVault } from '../shared/vaultContext';
import { Verdict } from '../shared/Verdict';
import { HealthChecks } from './HealthChecks';
import { healthLook } from './healthLook';
import { ReminderList } from './ReminderList';
import { useCalendarExport } from './useCalendarExport';

const MOST_LISTED = 20;
const soonest = (vault: VaultBase): Promise<Reminder[]> => nextReminders(vault, MOST_LISTED);

export function RemindersScreen(): ReactNode {
  const vault = useVault();
  const status = useReminderStatus();
  const health = healthOf(status);
  const exportCalendar = useCalendarExport();
  useEffect(() => void vault.reminders.reconcile(), [vault]);

  return (
    <Screen
      title={t('reminders.title')}
      leave="back"
      footer={
        <>
          <NextStep health={health} />
          <Button
            icon={CalendarPlus}
            label={t('reminders.calendar.add')}
            onPress={() => exportCalendar(vault.snapshot.getState().documents)}
          />
        </>
      }
    >
      <Verdict
        {...healthLook(health)}
        title={t(`reminders.health.${health}.title`)}
        message={t(`reminders.health.${health}.advice`)}
        note={status.checkedAt && t('reminders.checkedAt', { time: formatTime(status.checkedAt) })}
      />
      <Unseen />
      <HealthChecks />
      <ToCome />
    </Screen>
  );
}

/** Mends the problem where there is one, and otherwise proves that there is none. */
function NextStep({ health }: { health: ReminderHealth }): ReactNode {
  const { reminders, words } = useVault();
  const { notifications, openSystemSettings } = useDevice();
  const toast = useToast();

  async function sendTest(): Promise<void> {
    await notifications.show({ id: 'test', ...words.notice({ kind: 'test' }) });
    toast(t('reminders.testSent'));
  }

  if (health === 'unasked') {
    return <Button kind="accent" label={t('reminders.allow')} onPress={reminders.askPermission} />;
  }
  if ((health === 'denied' || health === 'channel-off') && openSystemSettings) {
    return (
      <Button kind="accent" label={t('reminders.openSettings')} onPress={openSystemSettings} />
    );
  }
  if (health === 'working' || health === 'only-while-open') {
    return <Button kind="accent" icon={Bell} label={t('reminders.sendTest')} onPress={sendTest} />;
  }
  return <Button kind="accent" label={t('common.tryAgain')} onPress={reminders.reconcile} />;
}

function Unseen(): ReactNode {
  const vault = useVault();
  const latest = new Map<string, Reminder>();
  for (const reminder of useReminderQuery(unseenReminders) ?? []) {
    if (!latest.has(reminder.documentId)) latest.set(reminder.documentId, reminder);
  }
  // Only what is listed gets marked. The rest then take their place.
  const listed = [...latest.values()].slice(0, MOST_LISTED);
  if (listed.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={t('reminders.unseen.title')}
        note={t('common.documents', { count: latest.size })}
      />
      <ReminderList label={t('reminders.unseen.title')} reminders={listed} />
      <Button
        kind="text"
        label={t('reminders.unseen.markSeen')}
        onPress={() => Promise.all(listed.map(({ documentId }) => markSeen(vault, { documentId })))}
      />
    </>
  );
}

function ToCome(): ReactNode {
  const reminders = useReminderQuery(soonest);
  const time = formatHour(useSettings().reminderHour);
  if (!reminders) return null;
  return (
    <>
      <SectionHeading title={t('reminders.next')} note={t('reminders.nextAt', { time })} />
      {reminders.length > 0 ? (
        <ReminderList label={t('reminders.next')} reminders={reminders} />
      ) : (
        <Card>
          <Text color="muted">{t('reminders.noneToCome')}</Text>
        </Card>
      )}
    </>
  );
}
