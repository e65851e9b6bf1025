import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Reminder } from '@/model/reminders';
import { remindersOf } from '@/vault/reminders/queries';
import type { ReminderStatus } from '@/vault/reminders/reconcile';
import type { VaultBase } from '@/vault/types';
import { useVault } from './vaultContext';

export function useReminderStatus(): ReminderStatus {
  return useStore(useVault().reminders.status);
}

type Query = (vault: VaultBase) => Promise<Reminder[]>;

/** Runs the query again after each reconcile. Nothing until its first answer. */
export function useReminderQuery(query: Query): Reminder[] | undefined {
  const vault = useVault();
  const status = useReminderStatus();
  const [answer, setAnswer] = useState<{ query: Query; reminders: Reminder[] }>();

  useEffect(() => {
    let current = true;
    query(vault).then(
      (reminders) => current && setAnswer({ query, reminders }),
      // A database that can't be read fails the reconcile too, which tells the owner.
      () => undefined,
    );
    return () => {
      current = false;
    };
  }, [vault, query, status]);

  return answer?.query === query ? answer.reminders : undefined;
}

/** A document's scheduled and fired reminders, soonest first. */
export function useRemindersOf(documentId: string): Reminder[] | undefined {
  return useReminderQuery(
    useCallback(
      async (vault) =>
        (await remindersOf(vault, documentId)).filter(({ state }) => state !== 'cancelled'),
      [documentId],
    ),
  );
}
