import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useState, type ReactNode } from 'react';
import { formatNearDate, t } from '@/language';
import { expiringSoon, snoozeEnd } from '@/model/attention';
import { localDate } from '@/model/calendar';
import type { Document } from '@/model/document';
import { Card, IconButton, ListRow, Notice, Sheet } from '@/ui';
import { endSnooze, setArchived, setPinned, snoozeDocument } from '@/vault/documents';
import { useCalendarExport } from '../reminders/useCalendarExport';
import { useToday, useVault } from '../shared/vaultContext';

export function MoreActions({ document }: { document: Document }): ReactNode {
  const vault = useVault();
  const today = useToday();
  const exportCalendar = useCalendarExport();
  const [open, setOpen] = useState(false);
  const { id, pinned, archivedAt } = document;

  const doing = (action: () => Promise<void>): { trailing: null; onPress(): Promise<void> } => ({
    trailing: null,
    onPress() {
      setOpen(false);
      return action();
    },
  });

  return (
    <>
      <IconButton icon={Ellipsis} label={t('detail.actions.more')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={document.title} onClose={() => setOpen(false)}>
          <Card rows>
            <ListRow
              icon={pinned ? PinOff : Pin}
              title={t(pinned ? 'detail.actions.unpin' : 'detail.actions.pin')}
              {...doing(() => setPinned(vault, [id], !pinned))}
            />
            {expiringSoon([document], today).length > 0 && (
              <ListRow
                icon={AlarmClock}
                title={t('reminders.snooze')}
                subtitle={t('detail.actions.snoozeWhy', {
                  date: formatNearDate(snoozeEnd(document, today), today),
                })}
                {...doing(() => snoozeDocument(vault, id))}
              />
            )}
            {!archivedAt && !!document.expiryDate && (
              <ListRow
                icon={CalendarPlus}
                title={t('reminders.calendar.add')}
                {...doing(() => exportCalendar([document]))}
              />
            )}
            {!archivedAt && (
              <ListRow
                icon={Archive}
                title={t('home.select.archive')}
                subtitle={t('detail.actions.archiveWhy')}
                {...doing(() => setArchived(vault, [id], true))}
              />
            )}
          </Card>
        </Sheet>
      )}
    </>
  );
}

/** Says that a document is archived or snoozed, and offers the way back. */
export function QuietNotice({ document }: { document: Document }): ReactNode {
  const vault = useVault();
  const today = useToday();
  const { id, archivedAt, snoozedUntil = today } = document;

  if (archivedAt) {
    const date = formatNearDate(localDate(new Date(archivedAt)), today);
    return (
      <Notice
        icon={Archive}
        message={t('detail.actions.archived', { date })}
        action={{
          label: t('home.select.unarchive'),
          onPress: () => setArchived(vault, [id], false),
        }}
      />
    );
  }
  if (snoozedUntil <= today) return null;
  return (
    <Notice
      icon={AlarmClock}
      message={t('reminders.snoozed', { date: formatNearDate(snoozedUntil, today) })}
      action={{ label: t('detail.actions.endSnooze'), onPress: () => endSnooze(vault, id) }}
    />
  );
}
