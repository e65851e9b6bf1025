import { useState, type ReactNode } from 'react';
import { t } from '@/language';
import { Button, Notice, useConfirm } from '@/ui';
import { exportEverything, type ClearExport } from '@/vault/sharing/exportEverything';
import { ProgressCard } from '../backup/ProgressCard';
import { useWatchedWork } from '../backup/useWatchedWork';
import { useConfirmOwner } from '../gate/useConfirmOwner';
import { OfferCard } from '../shared/OfferCard';
import { useDevice, useVault } from '../shared/vaultContext';

export function ExportCard(): ReactNode {
  const vault = useVault();
  const device = useDevice();
  const confirm = useConfirm();
  const confirmOwner = useConfirmOwner();
  const { progress, failure, run, cancel } = useWatchedWork();
  const [made, setMade] = useState<Omit<ClearExport, 'file'>>();

  async function start(): Promise<void> {
    const question = {
      title: t('lists.export.question'),
      message: t('lists.export.warning'),
      confirmLabel: t('lists.export.confirm'),
    };
    if (!(await confirm(question)) || !(await confirmOwner())) return;
    setMade(undefined);
    await run(async (watch) => {
      const { file, ...facts } = await exportEverything(vault, device, watch);
      try {
        // Whoever holds a locked phone is not handed the file.
        if (!vault.closed.aborted) await file.offer();
        setMade(facts);
      } finally {
        await file.discard();
      }
    });
  }

  if (progress) {
    return <ProgressCard title={t('lists.export.running')} progress={progress} onCancel={cancel} />;
  }
  return (
    <OfferCard title={t('lists.export.title')} text={t('lists.export.text')}>
      {failure !== undefined && <Notice tone="expired" message={failure} />}
      {made && <Notice tone="valid" message={t('lists.export.made', { name: made.name })} />}
      {!!made?.damaged && (
        <Notice tone="soon" message={t('lists.export.damaged', { count: made.damaged })} />
      )}
      <Button label={t('lists.export.start')} onPress={start} />
    </OfferCard>
  );
}
