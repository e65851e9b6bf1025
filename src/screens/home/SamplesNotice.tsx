import type { ReactNode } from 'react';
import { t } from '@/language';
import { Notice } from '@/ui';
import { removeSamples } from '@/vault/samples/samples';
import { useSnapshot, useVault } from '../shared/vaultContext';

export function SamplesNotice(): ReactNode {
  const vault = useVault();
  const any = useSnapshot(({ documents }) => documents.some((document) => document.sample));
  if (!any) return null;
  return (
    <Notice
      tone="accent"
      message={t('home.samples.notice')}
      action={{ label: t('home.samples.remove'), onPress: () => removeSamples(vault) }}
    />
  );
}
