import { describeContents } from '@/language/contents';
import { localDate } from '@/model/calendar';
import { withBackup } from '../backupFile';
import { print } from '../terminal';

export function run(path: string): Promise<void> {
  return withBackup(path, (backup) => {
    const made = localDate(new Date(backup.createdAt));
    print(
      'This backup is whole, and would restore.',
      `Made on ${made}: ${describeContents(backup)}`,
    );
  });
}
