import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { t } from '@/language';
import { Notice } from '@/ui';
import { useSnapshot } from '../shared/vaultContext';

/** A damaged record has no title to list, so they share one line. */
export function DamagedNotice(): ReactNode {
  const count = useSnapshot((snapshot) => snapshot.damagedIds.length);
  if (count === 0) return null;
  return (
    <Notice
      tone="expired"
      icon={FileX}
      message={t('home.damaged', { count })}
      action={{ label: t('home.mend'), onPress: () => router.navigate('/check-vault') }}
    />
  );
}
