import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { t } from '@/language';
import { Notice } from '@/ui';
import { automaticBackups } from '@/vault/backup/automatic';
import { useDevice, useSnapshot } from '../shared/vaultContext';
import { useBackUpIfDue } from './useAutomaticBackups';
import { useKept } from './useKept';

export function AutomaticFailure(): ReactNode {
  const { folders } = useDevice();
  const backUp = useBackUpIfDue();
  const setUp = useSnapshot(automaticBackups.read);
  const { failure } = useStore(useKept().automatic);
  if (!setUp || failure === undefined) return null;

  const tryAgain = async (): Promise<void> => {
    await folders?.open(setUp.folder).requestAccess?.();
    await backUp();
  };
  return (
    <Notice
      tone="expired"
      message={t('backup.automatic.failed', { reason: failure })}
      action={{ label: t('common.tryAgain'), onPress: tryAgain }}
    />
  );
}
