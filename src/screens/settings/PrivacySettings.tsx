import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useContext, useState, type ReactNode } from 'react';
import { t } from '@/language';
import { Card, ListRow, Overlay, SwitchRow, useToast } from '@/ui';
import type { LockKind } from '@/vault/lock/rules';
import { updateSettings } from '@/vault/settings';
import { AskSecretContext } from '../gate/OwnerPrompt';
import { useLockKind } from '../gate/useLockKind';
import { biometricsButton, enableBiometrics, useEnrolledBiometrics } from '../lock/biometrics';
import { LockSetup } from '../lock/LockSetup';
import { useLockableVault, useSettings } from '../shared/vaultContext';
import { AutoLockRow } from './AutoLockRow';

export function PrivacySettings(): ReactNode {
  const vault = useLockableVault();
  const kind = useLockKind();
  const { biometricsEnabled, titlesInNotifications, adConsent } = useSettings();
  const enrolled = useEnrolledBiometrics();
  const askSecret = useContext(AskSecretContext);
  const toast = useToast();
  /** Set while a new lock is being chosen. */
  const [current, setCurrent] = useState<string>();
  const hasLock = kind !== 'none';
  const biometrics = biometricsButton(enrolled);

  const closeSetup = (): void => setCurrent(undefined);

  function finishSetup(chosen: LockKind): void {
    closeSetup();
    toast(t(`settings.${chosen}.saved`));
  }

  async function removeLock(removed: LockKind): Promise<void> {
    const secret = await askSecret();
    if (secret === undefined) return;
    await vault.lock.remove(secret);
    toast(t(`settings.${removed}.removed`));
  }

  async function switchBiometrics(on: boolean): Promise<void> {
    if (!on) return vault.lock.disableBiometrics();
    const secret = await askSecret();
    if (secret !== undefined) await enableBiometrics(vault, secret);
  }

  return (
    <>
      <Card rows>
        <ListRow
          icon={LockKeyhole}
          title={t(hasLock ? `settings.${kind}.change` : 'settings.setLock')}
          subtitle={hasLock ? undefined : t('settings.noLock')}
          onPress={async () => setCurrent(await askSecret())}
        />
        {hasLock && (!!enrolled || biometricsEnabled) && (
          <SwitchRow
            icon={biometrics.icon}
            title={biometrics.label}
            value={biometricsEnabled}
            onChange={switchBiometrics}
          />
        )}
        {hasLock && <AutoLockRow />}
        {hasLock && (
          <SwitchRow
            icon={MessageSquareText}
            title={t('settings.titles')}
            subtitle={t('settings.titlesNote')}
            value={titlesInNotifications}
            onChange={(on) => updateSettings(vault, { titlesInNotifications: on })}
          />
        )}
        {hasLock && (
          <ListRow
            icon={LockKeyholeOpen}
            title={t(`settings.${kind}.remove`)}
            onPress={() => removeLock(kind)}
          />
        )}
        <SwitchRow
          icon={Megaphone}
          title={t('settings.ads')}
          subtitle={vault.openAd.possible ? undefined : t('settings.noAds')}
          value={adConsent === 'granted'}
          onChange={(on) => updateSettings(vault, { adConsent: on ? 'granted' : 'denied' })}
        />
      </Card>
      {current !== undefined && (
        <Overlay label={t('settings.lockSetup')} onClose={closeSetup}>
          <LockSetup current={current} onDone={finishSetup} onClose={closeSetup} />
        </Overlay>
      )}
    </>
  );
}
