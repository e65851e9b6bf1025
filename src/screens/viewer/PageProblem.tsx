import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorMessage, t } from '@/language';
import { hasCode } from '@/model/errors';
import { Button, Card, Icon, space, SwitchRow, Text, TextField } from '@/ui';
import type { Leafing } from './useLeafing';
import type { ViewedFile } from './useViewedFiles';

/** Stands where a sheet would, and says why it can't be shown. */
export function PageProblem({ error, retry }: { error?: unknown; retry(): void }): ReactNode {
  const lasting = (['page-damaged', 'page-undrawable', 'pdf-needs-password'] as const).some(
    (code) => hasCode(error, code),
  );
  return (
    <View style={[styles.problem, styles.centred]}>
      <Icon icon={FileX} size={28} color="muted" />
      <Text align="center">{errorMessage(error)}</Text>
      {!lasting && <Button kind="text" label={t('common.tryAgain')} onPress={retry} />}
    </View>
  );
}

/** For a PDF that did not open. */
export function FileProblem({ leafing }: { leafing: Leafing }): ReactNode {
  const { file } = leafing.current;
  const error = leafing.errorOf(file);
  return hasCode(error, 'pdf-needs-password') ? (
    <PasswordForm key={file.source.key} file={file} message={errorMessage(error)} />
  ) : (
    <PageProblem error={error} retry={() => leafing.report(file)} />
  );
}

function PasswordForm({ file, message }: { file: ViewedFile; message: string }): ReactNode {
  const wrongPassword = file.source.password;
  const [password, setPassword] = useState(wrongPassword ?? '');
  const [remember, setRemember] = useState(file.typed?.remember ?? false);
  const open = (): void => file.tryPassword?.({ password, remember });

  return (
    <View style={styles.problem}>
      <View style={styles.centred}>
        <Icon icon={FileLock} size={28} color="muted" />
        <Text align="center">{message}</Text>
      </View>
      <TextField
        label={t('detail.password.label')}
        error={password === wrongPassword ? t('detail.password.wrong') : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={open}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={wrongPassword !== undefined}
        selectTextOnFocus
        enterKeyHint="go"
      />
      <Card rows>
        <SwitchRow title={t('detail.password.remember')} value={remember} onChange={setRemember} />
      </Card>
      <Button kind="text" label={t('detail.password.open')} onPress={open} />
    </View>
  );
}

const styles = StyleSheet.create({
  problem: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.l,
  },
  centred: { alignItems: 'center', gap: space.s },
});
