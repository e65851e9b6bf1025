export type BackupErrorCode =
  | 'backup-unreadable'
  | 'backup-too-new'
  | 'backup-too-large'
  | 'backup-unverified'
  | 'backup-outdated'
  | 'backup-password-short'
  | 'not-enough-space'
  | 'folder-unavailable'
  | 'zip-unreadable';
