import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { t } from '@/language';
import { Button, Emblem, EmptyState, Screen } from '@/ui';
import { bringBack } from '@/vault/documents';
import { useVault } from '../shared/vaultContext';

/** Where an old link, a notification or the browser's Back leads to a document that has gone. */
export function MissingDocument({ deletedId }: { deletedId?: string }): ReactNode {
  const vault = useVault();
  return (
    <Screen title={t('detail.document')}>
      <EmptyState
        picture={<Emblem icon={FileX} tone="neutral" />}
        title={t('detail.gone')}
        message={t(deletedId ? 'detail.deletion.deleted' : 'errors.document-gone')}
      >
        <Button kind="accent" label={t('detail.toHome')} onPress={() => router.dismissTo('/')} />
        {!!deletedId && (
          <Button
            kind="text"
            label={t('home.deleted.bringBack')}
            onPress={() => bringBack(vault, [deletedId])}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
