import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatFileSize, joinFacts, t } from '@/language';
import { Button, Card, Notice, Sheet, space, Text } from '@/ui';
import { recordBackup } from '@/vault/backup/lastBackup';
import { useConfirmOwner } from '../gate/useConfirmOwner';
import { OfferCard } from '../shared/OfferCard';
import { useVault } from '../shared/vaultContext';
import { MakingCard } from './MakingCard';
import { NewPasswordForm } from './NewPasswordForm';
import { StageHeading } from './StageHeading';
import { useBackupJob } from './useBackupJob';
import { useKept } from './useKept';

/** A backup of the whole vault, from its button to the owner's word that it is saved. */
export function CreateCard(): ReactNode {
  const vault = useVault();
  const confirmOwner = useConfirmOwner();
  const { making, made, failure, start, offer, end } = useBackupJob(useKept().job);
  const [asking, setAsking] = useState(false);
  const failed = failure !== undefined && <Notice tone="expired" message={failure} />;

  function begin(password: string): void {
    setAsking(false);
    void start(password);
  }

  if (making) return <MakingCard making={making} onCancel={end} />;
  if (made) {
    const { damaged, sizeBytes } = made.receipt;
    return (
      <Card key="made">
        <StageHeading title={t('backup.made.title')} />
        <Text weight="semibold">{joinFacts(made.name, formatFileSize(sizeBytes))}</Text>
        <Text color="muted" style={styles.aboveButtons}>
          {t('backup.made.question')}
        </Text>
        {damaged > 0 && <Notice tone="soon" message={t('backup.damaged', { count: damaged })} />}
        {failed}
        <Button
          kind="accent"
          label={t('common.done')}
          onPress={() => recordBackup(vault, made.receipt).then(end)}
        />
        <Button label={t('backup.made.again')} onPress={offer} />
        <Button kind="text" label={t('backup.made.giveUp')} onPress={end} />
      </Card>
    );
  }
  return (
    <OfferCard title={t('backup.intro')} text={t('backup.introText')}>
      {failed}
      <Button
        kind="accent"
        label={t('backup.create')}
        onPress={() => confirmOwner().then(setAsking)}
      />
      {asking && (
        <Sheet title={t('backup.create')} onClose={() => setAsking(false)}>
          <NewPasswordForm explanation={t('backup.keepPassword')} onChosen={begin} />
        </Sheet>
      )}
    </OfferCard>
  );
}

const styles = StyleSheet.create({ aboveButtons: { marginBottom: space.s } });
