import { useState, type ReactNode } from 'react';
import { t } from '@/language';
import { fold } from '@/model/fold';
import { Button, Dialog, TextField } from '@/ui';
import { useLockableVault } from '../shared/vaultContext';

interface DeleteAllDialogProps {
  message: string;
  onClose(): void;
  /** Called as the deleting begins. */
  onConfirm?(): void;
}

export function DeleteAllDialog({ message, ...form }: DeleteAllDialogProps): ReactNode {
  return (
    <Dialog title={t('lock.deleteAll.title')} message={message} onClose={form.onClose}>
      <TypedConfirmation {...form} />
    </Dialog>
  );
}

function TypedConfirmation({
  onClose,
  onConfirm,
}: Omit<DeleteAllDialogProps, 'message'>): ReactNode {
  const vault = useLockableVault();
  const [typed, setTyped] = useState('');
  const word = t('lock.deleteAll.word');
  const confirmed = fold(typed.trim()) === fold(word);

  async function deleteAll(): Promise<void> {
    if (!confirmed) return;
    onConfirm?.();
    await vault.deleteAllData();
  }

  return (
    <>
      <TextField
        label={t('lock.deleteAll.typeWord', { word })}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => void deleteAll()}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        kind="danger"
        label={t('lock.deleteAll.action')}
        disabled={!confirmed}
        onPress={deleteAll}
      />
      <Button label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
