import { useEffect, useState } from 'react';
import type { IncomingFile } from '@/model/page';
import { forgetRefusals, inboxOf, receive, type Arrival, type Refusal } from '@/vault/inbox';
import { useGrace } from '../../gate/useGrace';
import { useDeferredStore } from '../../shared/useDeferredStore';
import { useVault } from '../../shared/vaultContext';

type Destination = Pick<Arrival, 'blank' | 'replacedPageId'>;

export interface Intake {
  /** Files that are not sealed yet. */
  waiting: number;
  refused: Refusal[];
  /** Why the last picker or the camera gave nothing. */
  failure: unknown;
  setFailure(error: unknown): void;
  /** Resolves once `source` has, and seals its files afterwards. It never rejects. */
  take(source: () => Promise<IncomingFile[]>, destination: () => Destination): Promise<unknown>;
  forgetRefused(): void;
}

/** Brings files into the drafts of one screen. */
export function useIntake(screen: string): Intake {
  const vault = useVault();
  const withGrace = useGrace();
  const inbox = inboxOf(vault);
  const { waiting, refused } = useDeferredStore(inbox);
  const [failure, setFailure] = useState<unknown>();
  const own = (entry: { screen: string }): boolean => entry.screen === screen;

  useEffect(() => () => forgetRefusals(vault, screen), [vault, screen]);

  return {
    waiting: waiting.filter(own).length,
    refused: refused.filter(own),
    failure,
    setFailure,
    forgetRefused: () => forgetRefusals(vault, screen),
    take(source, destination) {
      const picking = source();
      withGrace(async () => {
        const arrivals = (await picking).map((file) => ({ screen, file, ...destination() }));
        if (arrivals.length > 0) forgetRefusals(vault, screen);
        await receive(vault, arrivals);
      }).catch(setFailure);
      return Promise.allSettled([picking]);
    },
  };
}
