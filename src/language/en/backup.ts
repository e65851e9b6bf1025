import type { BackupErrorCode } from '@/model/errors/backup';

export const backup = {} as const;

export const backupErrors: Record<BackupErrorCode, string> = {
  'backup-unreadable': "Can't open backup: wrong password or damaged file",
};
