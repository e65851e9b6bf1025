import { useMemo, type ReactNode } from 'react';
import { t } from '@/language';
import { Notice } from '@/ui';
import { removeSamples } from '@/vault/samples/samples';
import { useSnapshot, useVault } from '../shared/vaultContext';

export function SamplesNotice(): ReactNode {
  const vault = useVault();
  const documents = useSnapshot((snapshot) => snapshot.documents);
  // Not in the selector, which runs at each keystroke in a form.
  const hasSamples = useMemo(() => documents.some((document) => document.sample), [documents]);
  if (!hasSamples) return null;
  return (
    <Notice
      tone="accent"
      message={t('home.samples.notice')}
      action={{ label: t('home.samples.remove'), onPress: () => removeSamples(vault) }}
    />
  );
}
