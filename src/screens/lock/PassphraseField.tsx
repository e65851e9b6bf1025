import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { t } from '@/language';
import { Button, IconButton, TextField } from '@/ui';
import type { EntryProps } from './SecretEntry';

export function PassphraseField({ onSubmit, error, note, busy, disabled }: EntryProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState(false);

  function submit(): void {
    if (!typed || disabled) return;
    setTyped('');
    onSubmit(typed);
  }

  return (
    <>
      <TextField
        label={t('lock.passphrase.label')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={error}
        readOnly={disabled}
        secureTextEntry={!shown}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        blurOnSubmit={false}
        trailing={
          <IconButton
            icon={shown ? EyeOff : Eye}
            color="muted"
            label={t(shown ? 'lock.passphrase.hide' : 'lock.passphrase.show')}
            onPress={() => setShown(!shown)}
          />
        }
      />
      {note}
      <Button
        kind="accent"
        label={t('lock.passphrase.confirm')}
        busy={busy}
        disabled={disabled}
        onPress={submit}
      />
    </>
  );
}
