import { useEffect, useState, type ReactNode } from 'react';
import { t } from '@/language';
import { Button, Notice, Sheet, Text } from '@/ui';
import { useConfirmOwner } from '../gate/useConfirmOwner';
import { MakingCard } from './MakingCard';
import { NewPasswordForm } from './NewPasswordForm';
import { StageHeading } from './StageHeading';
import { createJobStore, endJob, useBackupJob } from './useBackupJob';

interface SendEncryptedProps {
  ids: readonly string[];
  onClose(): void;
}

/** Sends chosen documents to a partner as a backup. It never counts as the vault's last backup. */
export function SendEncrypted({ ids, onClose }: SendEncryptedProps): ReactNode {
  const confirmOwner = useConfirmOwner();
  const [store] = useState(createJobStore);
  const { making, made, failure, start, offer, end } = useBackupJob(store);
  const damaged = made?.receipt.damaged ?? 0;
  useEffect(() => () => endJob(store), [store]);

  async function begin(password: string): Promise<void> {
    if (await confirmOwner()) void start(password, ids);
  }

  return (
    <Sheet title={t('backup.send.title')} onClose={onClose}>
      {failure !== undefined && <Notice tone="expired" message={failure} />}
      {making && <MakingCard making={making} onCancel={end} />}
      {made && (
        <>
          <StageHeading title={t('backup.send.ready')} />
          <Text color="muted">{t('backup.send.readyText')}</Text>
          {damaged > 0 && <Notice tone="soon" message={t('backup.damaged', { count: damaged })} />}
          <Button kind="accent" label={t('common.done')} onPress={onClose} />
          <Button label={t('backup.send.again')} onPress={offer} />
        </>
      )}
      {!making && !made && (
        <NewPasswordForm
          explanation={t('backup.send.text', { count: ids.length })}
          onChosen={begin}
        />
      )}
    </Sheet>
  );
}
