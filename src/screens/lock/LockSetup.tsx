import { useState, type ReactNode } from 'react';
import { errorMessage, t } from '@/language';
import type { BiometricKind } from '@/model/ports/lock';
import { Button } from '@/ui';
import { isValidSecret, type LockKind } from '@/vault/lock/rules';
import { useDevice, useLockableVault } from '../shared/vaultContext';
import { biometricsButton, enableBiometrics, enrolledBiometrics } from './biometrics';
import { LockScreen } from './LockScreen';
import { SecretEntry } from './SecretEntry';

interface LockSetupProps {
  /** The PIN or passphrase that is being changed. */
  current?: string;
  onDone(kind: LockKind): unknown;
  /** First launch offers Skip, and Settings a close button. */
  onSkip?: () => unknown;
  onClose?: () => unknown;
}

/** Takes a new PIN or passphrase twice, sets it, and offers biometrics with a first lock. */
export function LockSetup({ current, onDone, onSkip, onClose }: LockSetupProps): ReactNode {
  const vault = useLockableVault();
  const device = useDevice();
  const [kind, setKind] = useState<LockKind>(() =>
    vault.lock.kind.getState() === 'passphrase' ? 'passphrase' : 'pin',
  );
  const [first, setFirst] = useState<string>();
  const [error, setError] = useState<string>();
  const [saving, setSaving] = useState(false);
  const [offered, setOffered] = useState<BiometricKind>();
  const otherKind = kind === 'pin' ? 'passphrase' : 'pin';

  function startAgain(reason?: string): void {
    setFirst(undefined);
    setSaving(false);
    setError(reason);
  }

  async function submit(secret: string): Promise<void> {
    if (!isValidSecret(kind, secret) && !first) return startAgain(t(`errors.${kind}-invalid`));
    setError(undefined);
    if (!first) return setFirst(secret);
    if (secret !== first) return startAgain(t(`lock.${kind}.mismatch`));
    setSaving(true);
    try {
      await vault.lock.set(kind, secret, current);
    } catch (failure) {
      return startAgain(errorMessage(failure));
    }
    const enrolled = current ? undefined : await enrolledBiometrics(device);
    if (enrolled) setOffered(enrolled);
    else onDone(kind);
  }

  function switchKind(): void {
    setKind(otherKind);
    startAgain();
  }

  if (offered && first) {
    const { label, icon } = biometricsButton(offered);
    const done = (): unknown => onDone(kind);
    return (
      <LockScreen
        icon={icon}
        title={t('lock.biometrics.offer')}
        message={t('lock.biometrics.offerMessage')}
      >
        <Button
          kind="accent"
          label={label}
          onPress={() => enableBiometrics(vault, first).then(done)}
        />
        <Button kind="text" label={t('lock.skip')} onPress={done} />
      </LockScreen>
    );
  }

  return (
    <LockScreen
      title={t(first ? `lock.${kind}.repeat` : `lock.${kind}.choose`)}
      message={t(`lock.${kind}.rule`)}
      onClose={onClose}
      action={
        onSkip && <Button kind="text" label={t('lock.skip')} disabled={saving} onPress={onSkip} />
      }
    >
      <SecretEntry kind={kind} onSubmit={submit} error={error} busy={saving} disabled={saving} />
      {device.secrets.copyable && (
        <Button
          kind="text"
          label={t(`lock.${otherKind}.useInstead`)}
          disabled={saving}
          onPress={switchKind}
        />
      )}
    </LockScreen>
  );
}
