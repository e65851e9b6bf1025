import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { errorMessage, t } from '@/language';
import { hasCode } from '@/model/errors';
import { Button, Notice } from '@/ui';
import type { LockKind } from '@/vault/lock/rules';
import { useLockableVault, useSettings } from '../shared/vaultContext';
import { biometricsButton, useEnrolledBiometrics } from './biometrics';
import { DeleteAllDialog } from './DeleteAllDialog';
import { LockScreen } from './LockScreen';
import { SecretCheck } from './SecretCheck';

interface UnlockProps {
  kind: LockKind;
  /** Whether the owner has come to the app, rather than just pressed Lock now. */
  arrived: boolean;
}

export function Unlock({ kind, arrived }: UnlockProps): ReactNode {
  const vault = useLockableVault();
  const { biometricsEnabled } = useSettings();
  const enrolled = useEnrolledBiometrics();
  const [notice, setNotice] = useState<string>();
  const [forgotten, setForgotten] = useState(false);
  const prompted = useRef(false);

  async function tryBiometrics(): Promise<void> {
    prompted.current = true;
    try {
      await vault.unlockWithBiometrics(t('lock.biometrics.prompt'));
    } catch (error) {
      // The system's prompt has shown its own failure, or the owner closed it to type.
      if (!hasCode(error, 'biometrics-refused')) setNotice(errorMessage(error));
    }
  }

  const greet = useEffectEvent(() => {
    if (biometricsEnabled && !prompted.current) void tryBiometrics();
  });
  useEffect(() => {
    if (arrived) greet();
  }, [arrived]);

  return (
    <LockScreen title={t('lock.unlock')} message={t(`lock.${kind}.enter`)}>
      {notice && <Notice tone="expired" message={notice} />}
      <SecretCheck kind={kind} check={vault.unlock} paused={forgotten} />
      {biometricsEnabled && (
        <Button kind="text" {...biometricsButton(enrolled)} onPress={tryBiometrics} />
      )}
      <Button kind="text" label={t(`lock.${kind}.forgot`)} onPress={() => setForgotten(true)} />
      {forgotten && (
        <DeleteAllDialog
          message={t(`lock.${kind}.forgotten`)}
          onClose={() => setForgotten(false)}
        />
      )}
    </LockScreen>
  );
}
