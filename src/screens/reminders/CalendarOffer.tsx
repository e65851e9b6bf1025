import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { t } from '@/language';
import { isInUse, type Document } from '@/model/document';
import { Notice } from '@/ui';
import { sealedValue } from '@/vault/sealedValue';
import { useSnapshot, useVault } from '../shared/vaultContext';
import { useCalendarExport } from './useCalendarExport';

const offerAnswered = sealedValue('calendarOfferAnswered', false);

/** Where nothing can notify while the app is closed, offers the calendar until it is answered. */
export function CalendarOffer({ document }: { document: Document }): ReactNode {
  const vault = useVault();
  const answered = useSnapshot(offerAnswered.read);
  const exportCalendar = useCalendarExport();
  const needed = !vault.device.notifications.queue && document.expiryDate && isInUse(document);
  if (answered || !needed) return null;

  const answer = (): Promise<void> => offerAnswered.write(vault, true);
  return (
    <Notice
      icon={CalendarPlus}
      tone="accent"
      message={t('reminders.calendar.offer')}
      action={{
        label: t('reminders.calendar.add'),
        onPress: () => exportCalendar([document]).then(answer),
      }}
      onDismiss={answer}
    />
  );
}
