import { useCallback, useContext } from 'react';
import { AskSecretContext } from './OwnerPrompt';

/** Asks for the current PIN or passphrase. Without a lock the answer is yes at once. */
export function useConfirmOwner(): () => Promise<boolean> {
  const askSecret = useContext(AskSecretContext);
  return useCallback(async () => (await askSecret()) !== undefined, [askSecret]);
}
