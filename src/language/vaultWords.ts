import type { CalendarOptions } from '@/formats/calendar';
import { addPeriod } from '@/model/calendar';
import type { Notice, VaultWords } from '@/model/words';
import { formatDate, formatPeriod } from './dates';
import { t } from './translator';
import { categoryName } from './words';

export const vaultWords: VaultWords = {
  notice(notice) {
    if (notice.kind !== 'reminder') {
      const key = `reminders.notice.${notice.kind}` as const;
      return { title: t(`${key}.title`), body: t(`${key}.body`) };
    }
    const count = notice.otherDocuments;
    return {
      title: reminderTitle(notice),
      body: count > 0 ? t('reminders.notice.others', { count }) : t('reminders.notice.open'),
    };
  },
  notificationLabels: () => ({
    channel: t('reminders.title'),
    snooze: t('reminders.snooze'),
    renew: t('reminders.renew'),
  }),
  category: categoryName,
  period: formatPeriod,
  months: () =>
    Array.from({ length: 12 }, (_, count) => {
      const date = addPeriod('2000-01-01', { count, unit: 'month' });
      // In Russian a month has another form inside a date.
      const inDate = formatDate(date, 'long').match(/[^\d\s.,]{3,}/g) ?? [];
      return [...new Set([formatDate(date, 'month'), ...inDate])].join(' ');
    }),
};

export const calendarSummary: CalendarOptions['summary'] = (about, title) =>
  t(`reminders.calendar.${about}`, { title });

function reminderTitle(notice: Extract<Notice, { kind: 'reminder' }>): string {
  const { about, daysLeft: count, title = t('reminders.notice.unnamed') } = notice;
  const key = `reminders.notice.${about === 'act-by' ? 'act-by' : 'expiry'}` as const;
  if (count > 1) return t(`${key}.ahead`, { title, count });
  if (count < 0) return t(`${key}.past`, { title });
  return t(`${key}.${count === 0 ? 'today' : 'tomorrow'}`, { title });
}
