import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { isLongEnough } from '@/formats/backup/limits';
import { t } from '@/language';
import { passwordStrength } from '@/model/passwordStrength';
import { Button, Text, useAction } from '@/ui';
import { PasswordField } from './PasswordField';

interface NewPasswordFormProps {
  explanation: string;
  onChosen(password: string): unknown;
}

export function NewPasswordForm({ explanation, onChosen }: NewPasswordFormProps): ReactNode {
  const [password, setPassword] = useState('');
  const [repeated, setRepeated] = useState('');
  const [tried, setTried] = useState(false);
  const first = useRef<TextInput>(null);
  const second = useRef<TextInput>(null);
  const longEnough = isLongEnough(password);
  const same = password.normalize('NFC') === repeated.normalize('NFC');

  const [submit, busy] = useAction(() => {
    if (longEnough && same) return onChosen(password);
    setTried(true);
    return (longEnough ? second : first).current?.focus();
  });

  return (
    <>
      <Text color="muted">{explanation}</Text>
      <PasswordField
        ref={first}
        autoFocus
        autoComplete="new-password"
        value={password}
        onChangeText={setPassword}
        hint={t(`backup.password.${longEnough ? passwordStrength(password) : 'shortest'}`)}
        error={tried && !longEnough ? t('errors.backup-password-short') : undefined}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => second.current?.focus()}
      />
      <PasswordField
        ref={second}
        label={t('backup.password.repeat')}
        autoComplete="new-password"
        value={repeated}
        onChangeText={setRepeated}
        error={tried && !same ? t('backup.password.different') : undefined}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button kind="accent" label={t('common.continue')} busy={busy} onPress={submit} />
    </>
  );
}
