import AppWindow from 'lucide-react-native/icons/app-window';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { errorMessage, t } from '@/language';
import { hasCode } from '@/model/errors';
import { Button } from '@/ui';
import { DeleteAllDialog } from '../lock/DeleteAllDialog';
import { LockScreen } from '../lock/LockScreen';
import { useDevice, useLockableVault } from '../shared/vaultContext';

interface StartFailureProps {
  error: unknown;
  /** The owner has given this vault up for a backup. */
  onRestore(): void;
}

export function StartFailure({ error, onRestore }: StartFailureProps): ReactNode {
  const vault = useLockableVault();
  const { takeOver } = useDevice();
  const [restoring, setRestoring] = useState(false);
  const message = errorMessage(error);

  if (takeOver && hasCode(error, 'open-in-another-tab')) {
    return (
      <LockScreen icon={AppWindow} title={t('lock.failure.otherTab')} message={message}>
        <Button
          kind="accent"
          label={t('lock.failure.takeOver')}
          onPress={() => takeOver().then(vault.start)}
        />
      </LockScreen>
    );
  }

  // Such a vault is sound, so nothing invites the owner to delete it.
  const sound = hasCode(error, 'vault-too-new') || hasCode(error, 'disk-full');
  return (
    <LockScreen icon={TriangleAlert} title={t('lock.failure.title')} message={message}>
      <Button kind="accent" label={t('common.tryAgain')} onPress={vault.start} />
      {!sound && (
        <Button kind="text" label={t('lock.failure.restore')} onPress={() => setRestoring(true)} />
      )}
      {restoring && (
        <DeleteAllDialog
          message={t('lock.failure.beforeRestore')}
          onClose={() => setRestoring(false)}
          onConfirm={onRestore}
        />
      )}
    </LockScreen>
  );
}
