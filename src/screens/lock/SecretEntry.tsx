import type { ReactNode } from 'react';
import type { LockKind } from '@/vault/lock/rules';
import { PassphraseField } from './PassphraseField';
import { PinPad } from './PinPad';

export interface EntryProps {
  /** What was typed is cleared as it is handed over. */
  onSubmit(secret: string): unknown;
  error?: string;
  /** Under the error. */
  note?: ReactNode;
  busy?: boolean;
  disabled?: boolean;
}

export function SecretEntry({ kind, ...entry }: EntryProps & { kind: LockKind }): ReactNode {
  return kind === 'pin' ? <PinPad {...entry} /> : <PassphraseField {...entry} />;
}
