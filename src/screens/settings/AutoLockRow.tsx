import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { t } from '@/language';
import { Card, Icon, ListRow } from '@/ui';
import { AUTO_LOCK_CHOICES } from '@/vault/lock/rules';
import { updateSettings } from '@/vault/settings';
import { useLockableVault, useSettings } from '../shared/vaultContext';
import { SheetRow } from './SheetRow';

function delayName(seconds: number): string {
  if (seconds === 0) return t('settings.immediately');
  if (seconds < 60) return t('settings.afterSeconds', { count: seconds });
  return t('settings.afterMinutes', { count: seconds / 60 });
}

export function AutoLockRow(): ReactNode {
  const vault = useLockableVault();
  const { autoLockSeconds } = useSettings();
  const title = t('settings.autoLock');
  return (
    <SheetRow
      icon={Timer}
      title={title}
      chosen={delayName(autoLockSeconds)}
      note={t('settings.autoLockNote')}
    >
      <Card rows role="radiogroup" aria-label={title}>
        {AUTO_LOCK_CHOICES.map((seconds) => (
          <ListRow
            key={seconds}
            role="radio"
            aria-checked={seconds === autoLockSeconds}
            title={delayName(seconds)}
            trailing={seconds === autoLockSeconds && <Icon icon={Check} color="accent" />}
            onPress={() => updateSettings(vault, { autoLockSeconds: seconds })}
          />
        ))}
      </Card>
    </SheetRow>
  );
}
