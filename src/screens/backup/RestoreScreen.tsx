import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { t } from '@/language';
import { Button, Emblem, EmptyState, goBack, Notice, Screen } from '@/ui';
import { restoreBackup, type RestoredBackup } from '@/vault/backup/restoreBackup';
import type { ImportMode, ImportSummary } from '@/vault/import/planImport';
import { useVault } from '../shared/vaultContext';
import { BackupContents } from './BackupContents';
import { ImportChoice } from './ImportChoice';
import { Imported } from './Imported';
import { OpenBackup } from './OpenBackup';
import { ProgressCard } from './ProgressCard';
import { dropPicked, useKept } from './useKept';
import { usePickFile } from './useStartImport';
import { useWatchedWork } from './useWatchedWork';

/** Imports a backup, or only checks one. */
export function RestoreScreen(): ReactNode {
  const { closed } = useVault();
  const { picked } = useKept();
  const { file, purpose } = useStore(picked);
  const pick = usePickFile();
  const [opened, setOpened] = useState<Omit<RestoredBackup, 'sizeBytes'>>();

  // After a lock the file is still there, and only its password is asked again.
  useEffect(() => () => (closed.aborted ? undefined : dropPicked(picked)), [closed, picked]);

  function stage(): ReactNode {
    if (!file) {
      return (
        <EmptyState
          picture={<Emblem icon={ArchiveRestore} />}
          title={t('backup.restore.choose')}
          message={t('backup.restore.chooseText')}
        >
          <Button kind="accent" label={t('backup.import')} onPress={() => pick(purpose)} />
        </EmptyState>
      );
    }
    if (!opened)
      return (
        <OpenBackup
          file={file}
          toImport={purpose === 'import'}
          onOpened={(backup, password) => setOpened({ backup, password })}
          onOtherFile={() => pick(purpose)}
        />
      );
    if (purpose === 'import') return <Import {...opened} sizeBytes={file.size} />;
    return (
      <>
        <BackupContents backup={opened.backup} />
        <Button kind="accent" label={t('common.done')} onPress={goBack} />
      </>
    );
  }

  return (
    <Screen title={t(purpose === 'import' ? 'backup.restore.title' : 'backup.check')} leave="back">
      {stage()}
    </Screen>
  );
}

function Import(restored: RestoredBackup): ReactNode {
  const { backup } = restored;
  const vault = useVault();
  const { progress, failure, run, cancel } = useWatchedWork();
  const [summary, setSummary] = useState<ImportSummary>();

  function start(mode: ImportMode): void {
    void run(async (watch) => setSummary(await restoreBackup(vault, restored, mode, watch)));
  }

  if (summary) return <Imported title={t('backup.restore.imported')} summary={summary} />;
  if (progress) {
    return (
      <ProgressCard title={t('backup.progress.importing')} progress={progress} onCancel={cancel} />
    );
  }
  return (
    <>
      {failure !== undefined && <Notice tone="expired" message={failure} />}
      <BackupContents backup={backup} />
      <ImportChoice backup={backup} onChosen={start} />
    </>
  );
}
