export type BackupErrorCode = 'backup-unreadable';
