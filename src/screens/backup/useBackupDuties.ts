import { useAutomaticBackups } from './useAutomaticBackups';
import { useResumeImport } from './useStartImport';

/** What backups need done while the vault is open, whichever screen shows. */
export function useBackupDuties(): void {
  useAutomaticBackups();
  useResumeImport();
}
