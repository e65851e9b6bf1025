import { useEffect, useState } from 'react';
import { changesSince, lastBackup, type Changes } from '@/vault/backup/lastBackup';
import { useSnapshot } from '../shared/vaultContext';

/** What changed since the last backup. It looks at every document, so it can be made to wait. */
export function useChanges(delayMilliseconds = 0): Changes | undefined {
  const documents = useSnapshot((snapshot) => snapshot.documents);
  const marks = useSnapshot((snapshot) => lastBackup.read(snapshot)?.marks);
  const [found, setFound] = useState<{ marks?: string; changes: Changes }>();

  useEffect(() => {
    let current = true;
    const timer = setTimeout(async () => {
      const changes = await changesSince(marks, documents);
      if (current) setFound({ marks, changes });
    }, delayMilliseconds);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [delayMilliseconds, documents, marks]);

  return found?.marks === marks ? found?.changes : undefined;
}
