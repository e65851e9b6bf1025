import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { formatHour, t } from '@/language';
import { Chip, ChipRow, ListRow, Sheet } from '@/ui';
import { updateSettings } from '@/vault/settings';
import { useSettings, useVault } from '../shared/vaultContext';

// The small hours are left out: daylight saving skips or repeats them.
const FIRST_HOUR = 5;
const HOURS = Array.from({ length: 18 }, (_, index) => FIRST_HOUR + index);

export function HourRow(): ReactNode {
  const vault = useVault();
  const { reminderHour } = useSettings();
  const [choosing, setChoosing] = useState(false);
  const title = t('reminders.hour');

  async function choose(hour: number): Promise<void> {
    await updateSettings(vault, { reminderHour: hour });
    setChoosing(false);
  }

  return (
    <>
      <ListRow
        icon={Clock}
        title={title}
        value={formatHour(reminderHour)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={title} onClose={() => setChoosing(false)}>
          <ChipRow label={title} role="radiogroup">
            {HOURS.map((hour) => (
              <Chip
                key={hour}
                role="radio"
                label={formatHour(hour)}
                selected={hour === reminderHour}
                onPress={() => choose(hour)}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
    </>
  );
}
