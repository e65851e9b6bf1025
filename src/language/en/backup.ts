import type { BackupErrorCode } from '@/model/errors/backup';

export const backup = {} as const;

export const backupErrors: Record<BackupErrorCode, string> = {
  'backup-unreadable': "Can't open backup: wrong password or damaged file",
  'backup-too-new':
    'This backup was made by a newer version of the app. Update the app, then try again.',
  'backup-too-large':
    'This backup is too large. The limits are 100,000 documents, 250,000 files of 25 MB each, and 256 GB in all.',
  'backup-unverified':
    "The backup didn't open when it was read back, so it wasn't kept. Try again.",
  'backup-password-short': 'Use at least 8 characters',
  'not-enough-space':
    'Not enough free space: this needs {{needed, number}} MB, and {{free, number}} MB are free. Make room, then try again.',
  'folder-unavailable': "Can't reach the backup folder. Allow access to it, or choose it again.",
  'zip-unreadable': "Can't read this zip file. It is damaged, locked or too large.",
};
