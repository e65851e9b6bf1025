import { t } from '@/language';
import { calendarSummary } from '@/language/vaultWords';
import { isInUse, type Document } from '@/model/document';
import { safeFileName } from '@/model/fileName';
import type { OutgoingFile } from '@/model/ports/sharing';
import { useToast } from '@/ui';
import { useGrace } from '../gate/useGrace';
import { useDevice, useSettings } from '../shared/vaultContext';

/** Hands the dates of one document or many to the owner's calendar, as a file. */
export function useCalendarExport(): (documents: readonly Document[]) => Promise<void> {
  const device = useDevice();
  const { reminderHour: hour } = useSettings();
  const toast = useToast();
  const withGrace = useGrace();

  return async (documents) => {
    const dated = documents.filter((document) => document.expiryDate && isInUse(document));
    const [first] = dated;
    if (!first) return toast(t('reminders.calendar.nothing'));
    const { writeCalendar } = await import('@/formats/calendar');
    const text = writeCalendar(dated, { now: device.clock.now(), hour, summary: calendarSummary });
    const title = documents.length === 1 ? first.title : t('reminders.calendar.fileName');
    const file: OutgoingFile = {
      name: safeFileName(title, 'ics'),
      mime: 'text/calendar',
      read: async () => device.encoding.encodeUtf8(text),
    };
    await withGrace(() => device.share([file]));
  };
}
