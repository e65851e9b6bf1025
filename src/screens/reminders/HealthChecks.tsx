import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { formatDate, t } from '@/language';
import { Card, ListRow, type ColorName, type Glyph } from '@/ui';
import type { Coverage } from '@/vault/reminders/alarms';
import { useReminderStatus } from '../shared/useReminders';
import { useDevice } from '../shared/vaultContext';
import { HourRow } from './HourRow';

/** Each row is something that the system reported, or says that it could not be checked. */
export function HealthChecks(): ReactNode {
  const { notifications, openSystemSettings } = useDevice();
  const { permission, channelEnabled, coverage } = useReminderStatus();
  return (
    <Card rows>
      {permission && (
        <ListRow
          {...verdict(permission === 'granted')}
          title={t('reminders.checks.permission')}
          value={t(`reminders.checks.${permission}`)}
        />
      )}
      {channelEnabled !== undefined && (
        <ListRow
          {...verdict(channelEnabled)}
          title={t('reminders.checks.channel')}
          value={t(channelEnabled ? 'reminders.checks.on' : 'reminders.checks.off')}
        />
      )}
      {coverage && (
        <ListRow
          {...verdict(true)}
          title={t('reminders.checks.armed')}
          value={coverageText(coverage)}
          subtitle={coverage.moreWaiting ? t('reminders.checks.moreWaiting') : undefined}
        />
      )}
      {!notifications.queue && (
        <ListRow
          {...verdict(false)}
          title={t('reminders.checks.whileClosed')}
          value={t('reminders.checks.whileClosedNo')}
        />
      )}
      {notifications.queue?.hibernatesAfterDays !== undefined && (
        <ListRow
          icon={CircleQuestionMark}
          title={t('reminders.checks.hibernation')}
          subtitle={t('reminders.checks.hibernationAdvice')}
          onPress={openSystemSettings}
        />
      )}
      <HourRow />
    </Card>
  );
}

function verdict(fine: boolean): { icon: Glyph; iconColor: ColorName } {
  return fine ? { icon: Check, iconColor: 'valid' } : { icon: TriangleAlert, iconColor: 'soon' };
}

function coverageText({ mornings: count, through }: Coverage): string {
  if (!through) return t('reminders.checks.armedNone');
  return t('reminders.checks.armedThrough', { count, date: formatDate(through) });
}
