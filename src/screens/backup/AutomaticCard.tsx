import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { t } from '@/language';
import type { ChosenFolder, Folders } from '@/model/ports/transfer';
import { Card, Sheet, SwitchRow, useConfirm } from '@/ui';
import {
  automaticBackups,
  turnOffAutomaticBackups,
  turnOnAutomaticBackups,
} from '@/vault/backup/automatic';
import { useConfirmOwner } from '../gate/useConfirmOwner';
import { useGrace } from '../gate/useGrace';
import { useSnapshot, useVault } from '../shared/vaultContext';
import { NewPasswordForm } from './NewPasswordForm';
import { useBackUpIfDue } from './useAutomaticBackups';
import { useKept } from './useKept';

export function AutomaticCard({ folders }: { folders: Folders }): ReactNode {
  const vault = useVault();
  const confirm = useConfirm();
  const confirmOwner = useConfirmOwner();
  const withGrace = useGrace();
  const backUp = useBackUpIfDue();
  const folder = useSnapshot((snapshot) => automaticBackups.read(snapshot)?.folder.name);
  const { running } = useStore(useKept().automatic);
  const [chosen, setChosen] = useState<ChosenFolder>();

  // The folder comes first: a browser opens its picker only right after a tap.
  async function choose(): Promise<void> {
    const picked = await withGrace(folders.choose);
    if (picked && (await confirmOwner())) setChosen(picked);
  }

  async function turnOn(picked: ChosenFolder, password: string): Promise<void> {
    await turnOnAutomaticBackups(vault, picked, password);
    setChosen(undefined);
    void backUp();
  }

  async function turnOff(): Promise<void> {
    const sure = await confirm({
      title: t('backup.automatic.turnOffTitle'),
      message: t('backup.automatic.turnOffText'),
      confirmLabel: t('backup.automatic.turnOff'),
    });
    if (sure) await turnOffAutomaticBackups(vault);
  }

  return (
    <>
      <Card rows>
        <SwitchRow
          title={t('backup.automatic.title')}
          subtitle={
            folder === undefined
              ? t('backup.automatic.offHint')
              : t(running ? 'backup.automatic.running' : 'backup.automatic.onHint', { folder })
          }
          value={folder !== undefined}
          onChange={(on) => (on ? choose() : turnOff())}
        />
      </Card>
      {chosen && (
        <Sheet title={t('backup.automatic.title')} onClose={() => setChosen(undefined)}>
          <NewPasswordForm
            explanation={t('backup.automatic.sealed')}
            onChosen={(password) => turnOn(chosen, password)}
          />
        </Sheet>
      )}
    </>
  );
}
