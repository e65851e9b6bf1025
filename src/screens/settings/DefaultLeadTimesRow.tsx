import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { formatLeadTime, joinFacts, t } from '@/language';
import { leadPeriods } from '@/model/leadTimes';
import { defaultLeadTimes } from '@/vault/defaultLeadTimes';
import { LeadTimePicker } from '../shared/LeadTimePicker';
import { useSnapshot, useVault } from '../shared/vaultContext';
import { SheetRow } from './SheetRow';

export function DefaultLeadTimesRow(): ReactNode {
  const vault = useVault();
  const leadTimes = useSnapshot(defaultLeadTimes.read);
  const title = t('settings.defaultLeadTimes');
  return (
    <SheetRow
      icon={CalendarClock}
      title={title}
      chosen={joinFacts(...leadPeriods(leadTimes).map(formatLeadTime)) || t('settings.noLeadTimes')}
      note={t('settings.defaultLeadTimesNote')}
    >
      <LeadTimePicker
        label={title}
        value={leadTimes}
        onChange={(chosen) => defaultLeadTimes.write(vault, chosen)}
      />
    </SheetRow>
  );
}
