import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { t } from '@/language';
import { Overlay, OverlayHost } from '@/ui';
import type { LockKind } from '@/vault/lock/rules';
import { LockScreen } from '../lock/LockScreen';
import { SecretCheck } from '../lock/SecretCheck';
import { useLockableVault } from '../shared/vaultContext';

/** Gives the checked PIN or passphrase, `''` where no lock is set, and `undefined` if cancelled. */
type AskSecret = () => Promise<string | undefined>;

export const AskSecretContext = createContext<AskSecret>(async () => undefined);

interface Question {
  kind: LockKind;
  resolve(secret: string | undefined): void;
}

/** Holds the app's overlays too, so that a sheet or a dialog can also ask. */
export function OwnerPrompt({ children }: { children: ReactNode }): ReactNode {
  const { lock } = useLockableVault();
  const [question, setQuestion] = useState<Question>();
  useEffect(() => () => question?.resolve(undefined), [question]);

  const ask = useCallback<AskSecret>(async () => {
    const kind = lock.kind.getState();
    if (kind === 'none') return '';
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ kind, resolve }));
  }, [lock]);

  const close = (): void => setQuestion(undefined);

  async function check(secret: string): Promise<void> {
    await lock.check(secret);
    question?.resolve(secret);
    close();
  }

  return (
    <AskSecretContext value={ask}>
      <OverlayHost>
        {children}
        {question && (
          <Overlay label={t('lock.confirmOwner')} onClose={close}>
            <LockScreen
              title={t('lock.confirmOwner')}
              message={t(`lock.${question.kind}.current`)}
              onClose={close}
            >
              <SecretCheck kind={question.kind} check={check} />
            </LockScreen>
          </Overlay>
        )}
      </OverlayHost>
    </AskSecretContext>
  );
}
