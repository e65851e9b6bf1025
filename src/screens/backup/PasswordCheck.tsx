import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { t } from '@/language';
import { Button, Notice, Sheet, Text, useAction, useToast } from '@/ui';
import { lastBackup } from '@/vault/backup/lastBackup';
import {
  checkPassword,
  isPasswordCheckDue,
  passwordTypedAt,
  putOffPasswordCheck,
  type PasswordProof,
} from '@/vault/backup/passwordCheck';
import { useSnapshot, useToday, useVault } from '../shared/vaultContext';
import { PasswordField } from './PasswordField';

/** Now and then, a line that offers to try the last backup's password. */
export function PasswordCheck(): ReactNode {
  const vault = useVault();
  const proof = useSnapshot((snapshot) => lastBackup.read(snapshot)?.proof);
  const due = isPasswordCheckDue(useSnapshot(passwordTypedAt.read), useToday());
  const [trying, setTrying] = useState(false);
  if (!proof || !due) return null;
  return (
    <>
      <Notice
        icon={KeyRound}
        message={t('backup.recall.question')}
        action={{ label: t('backup.recall.start'), onPress: () => setTrying(true) }}
        onDismiss={() => putOffPasswordCheck(vault)}
      />
      {trying && <Trial proof={proof} onClose={() => setTrying(false)} />}
    </>
  );
}

function Trial({ proof, onClose }: { proof: PasswordProof; onClose(): void }): ReactNode {
  const vault = useVault();
  const toast = useToast();
  const [password, setPassword] = useState('');
  const [wrong, setWrong] = useState(false);

  const [submit, busy] = useAction(async () => {
    setWrong(false);
    if (!(await checkPassword(vault, proof, password))) return setWrong(true);
    toast(t('backup.recall.right'));
    return onClose();
  });

  function startAfresh(): void {
    onClose();
    router.push('/backup');
  }

  return (
    <Sheet title={t('backup.recall.title')} onClose={onClose}>
      <Text color="muted">{t('backup.recall.text')}</Text>
      <PasswordField
        autoFocus
        onChangeText={setPassword}
        error={wrong ? t('backup.recall.wrong') : undefined}
        onSubmitEditing={submit}
      />
      <Button kind="accent" label={t('common.continue')} busy={busy} onPress={submit} />
      {wrong && <Button label={t('backup.recall.forgotten')} onPress={startAfresh} />}
    </Sheet>
  );
}
