import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { t } from '@/language';
import { IconButton } from '@/ui';
import { useLockableVault } from '../shared/vaultContext';
import { useLockKind } from './useLockKind';

export function LockNowButton(): ReactNode {
  const { lockNow } = useLockableVault();
  if (useLockKind() === 'none') return null;
  return <IconButton icon={Lock} color="accent" label={t('lock.lockNow')} onPress={lockNow} />;
}
