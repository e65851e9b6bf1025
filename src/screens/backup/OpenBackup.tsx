import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactNode } from 'react';
import { openBackup, type Backup } from '@/formats/backup/openBackup';
import { formatFileSize, t } from '@/language';
import type { LargeFile } from '@/model/ports/transfer';
import { Button, Card, Emblem, ListRow } from '@/ui';
import { useDevice } from '../shared/vaultContext';
import { PasswordField } from './PasswordField';
import { ProgressCard } from './ProgressCard';
import { useWatchedWork } from './useWatchedWork';

interface OpenBackupProps {
  file: LargeFile;
  toImport?: boolean;
  onOpened(backup: Backup, password: string): void;
  onOtherFile(): unknown;
}

/** Asks for a picked file's password, and opens it. */
export function OpenBackup({ file, toImport, onOpened, onOtherFile }: OpenBackupProps): ReactNode {
  const device = useDevice();
  const { progress, failure, run, cancel } = useWatchedWork();
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState<LargeFile>();

  function open(): void {
    setTried(file);
    void run(async (watch) =>
      onOpened(await openBackup(device, file, password, { ...watch, toImport }), password),
    );
  }

  if (progress) {
    return (
      <ProgressCard title={t('backup.progress.checking')} progress={progress} onCancel={cancel} />
    );
  }
  return (
    <>
      <Card rows>
        <ListRow
          leading={<Emblem icon={FileLock} size={40} />}
          title={file.name}
          subtitle={formatFileSize(file.size)}
        />
      </Card>
      <PasswordField
        autoFocus
        autoComplete="current-password"
        value={password}
        onChangeText={setPassword}
        error={tried === file ? failure : undefined}
        returnKeyType="go"
        onSubmitEditing={open}
      />
      <Button kind="accent" label={t('common.continue')} onPress={open} />
      <Button kind="text" label={t('backup.restore.otherFile')} onPress={onOtherFile} />
    </>
  );
}
