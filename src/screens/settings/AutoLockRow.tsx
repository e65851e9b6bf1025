import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { t } from '@/language';
import { Button, Card, Icon, ListRow, Sheet, Text } from '@/ui';
import { AUTO_LOCK_CHOICES } from '@/vault/lock/rules';
import { updateSettings } from '@/vault/settings';
import { useLockableVault, useSettings } from '../shared/vaultContext';

function delayName(seconds: number): string {
  if (seconds === 0) return t('settings.immediately');
  if (seconds < 60) return t('settings.afterSeconds', { count: seconds });
  return t('settings.afterMinutes', { count: seconds / 60 });
}

export function AutoLockRow(): ReactNode {
  const vault = useLockableVault();
  const { autoLockSeconds } = useSettings();
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  return (
    <>
      <ListRow
        icon={Timer}
        title={t('settings.autoLock')}
        value={delayName(autoLockSeconds)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet
          title={t('settings.autoLock')}
          onClose={close}
          footer={<Button kind="accent" label={t('common.done')} onPress={close} />}
        >
          <Text color="muted">{t('settings.autoLockNote')}</Text>
          <Card rows role="radiogroup" aria-label={t('settings.autoLock')}>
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
        </Sheet>
      )}
    </>
  );
}
