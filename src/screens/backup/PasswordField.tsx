import { useState, type ReactNode } from 'react';
import { t } from '@/language';
import { Button, TextField, type TextFieldProps } from '@/ui';

export function PasswordField(field: Partial<TextFieldProps>): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label={t('backup.password.label')}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <Button
          kind="text"
          label={t(shown ? 'backup.password.hide' : 'backup.password.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
