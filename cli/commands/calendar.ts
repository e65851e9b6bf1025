import { writeCalendar } from '@/formats/calendar';
import { calendarSummary } from '@/language/vaultWords';
import { DEFAULT_SETTINGS } from '@/model/settings';
import { withBackup } from '../backupFile';

export function run(path: string): Promise<void> {
  const options = {
    now: new Date(),
    hour: DEFAULT_SETTINGS.reminderHour,
    summary: calendarSummary,
  };
  return withBackup(path, ({ documents }) => {
    process.stdout.write(writeCalendar(documents, options));
  });
}
