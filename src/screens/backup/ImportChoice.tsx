import { useMemo, type ReactNode } from 'react';
import type { Backup } from '@/formats/backup/openBackup';
import { t } from '@/language';
import { Button, Card, Text, useConfirm } from '@/ui';
import { idsRemovedBy, type ImportMode } from '@/vault/import/planImport';
import type { Snapshot } from '@/vault/snapshot';
import { useSnapshot } from '../shared/vaultContext';

interface ImportChoiceProps {
  backup: Backup;
  onChosen(mode: ImportMode): void;
}

export function ImportChoice({ backup, onChosen }: ImportChoiceProps): ReactNode {
  const confirm = useConfirm();
  const snapshot = useSnapshot((whole) => whole);
  const losses = useMemo(() => describeLosses(backup, snapshot), [backup, snapshot]);
  const emptied = snapshot.deleted.length > 0 ? [t('backup.restore.empties')] : [];

  async function replace(): Promise<void> {
    const question = {
      title: t('backup.restore.replaceQuestion'),
      message: [...losses, ...emptied].join(' '),
      confirmLabel: t('backup.restore.replace'),
      danger: true,
    };
    if (losses.length === 0 || (await confirm(question))) onChosen('replace');
  }

  return (
    <>
      <Card>
        <Text color="muted">{t('backup.restore.mergeText')}</Text>
        <Button kind="accent" label={t('backup.restore.merge')} onPress={() => onChosen('merge')} />
      </Card>
      <Card>
        <Text color="muted">
          {[t('backup.restore.replaceText'), ...losses, ...emptied].join(' ')}
        </Text>
        <Button
          kind={losses.length > 0 ? 'danger' : 'quiet'}
          label={t('backup.restore.replace')}
          onPress={replace}
        />
      </Card>
    </>
  );
}

/** What Replace all would cost, a sentence for each kind. */
function describeLosses(backup: Backup, snapshot: Snapshot): string[] {
  const removed = idsRemovedBy(backup, snapshot).length;
  const undone = backup.documents.filter(
    ({ id, updatedAt }) => (snapshot.byId.get(id)?.updatedAt ?? '') > updatedAt,
  ).length;
  return [
    ...(removed > 0 ? [t('backup.restore.removes', { count: removed })] : []),
    ...(undone > 0 ? [t('backup.restore.undoes', { count: undone })] : []),
  ];
}
