import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { t } from '@/language';
import type { BiometricKind, LockPorts } from '@/model/ports/lock';
import type { Glyph } from '@/ui';
import type { Vault } from '@/vault/createVault';
import { useDevice } from '../shared/vaultContext';

export async function enrolledBiometrics(device: LockPorts): Promise<BiometricKind | undefined> {
  return device.biometrics?.enrolled().catch(() => undefined);
}

/** Looks again on return, since the owner may have enrolled a finger meanwhile. */
export function useEnrolledBiometrics(): BiometricKind | undefined {
  const device = useDevice();
  const [kind, setKind] = useState<BiometricKind>();
  useEffect(() => {
    const look = (): void => void enrolledBiometrics(device).then(setKind);
    look();
    return device.onPresence((presence) => presence === 'active' && look());
  }, [device]);
  return kind;
}

export function biometricsButton(kind: BiometricKind = 'other'): { label: string; icon: Glyph } {
  return {
    label: t(`lock.biometrics.use.${kind}`),
    icon: kind === 'face' ? ScanFace : Fingerprint,
  };
}

export function enableBiometrics({ lock, withGrace }: Vault, secret: string): Promise<void> {
  const prompt = { title: t('common.appName'), cancel: t('common.cancel') };
  return withGrace(() => lock.enableBiometrics(secret, prompt));
}
