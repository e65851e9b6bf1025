import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { t } from '@/language';
import { Notice } from '@/ui';
import { automaticBackups } from '@/vault/backup/automatic';
import { isBackupDue, lastBackup } from '@/vault/backup/lastBackup';
import { useSnapshot, useToday } from '../shared/vaultContext';
import { AutomaticFailure } from './AutomaticFailure';
import { PasswordCheck } from './PasswordCheck';
import { useChanges } from './useChanges';

/** Home is drawn, and a save is shown, before the documents are counted. */
const MILLISECONDS_BEFORE_COUNTING = 500;

/** Home's lines about backups. Most days there is none. */
export function BackupNotices(): ReactNode {
  const automatic = useSnapshot((snapshot) => automaticBackups.read(snapshot) !== undefined);
  return (
    <>
      {automatic ? <AutomaticFailure /> : <BackupDue />}
      <PasswordCheck />
    </>
  );
}

function BackupDue(): ReactNode {
  const changes = useChanges(MILLISECONDS_BEFORE_COUNTING);
  const since = useSnapshot(
    (snapshot) => lastBackup.read(snapshot)?.madeAt ?? snapshot.documents.at(-1)?.createdAt,
  );
  const today = useToday();
  if (!changes || !since || !isBackupDue(changes, since, today)) return null;
  return (
    <Notice
      icon={ShieldAlert}
      message={t('backup.due', { count: changes.added + changes.changed })}
      action={{ label: t('backup.backUp'), onPress: () => router.push('/backup') }}
    />
  );
}
