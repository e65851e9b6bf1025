import pLimit, { type LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Draft } from '@/model/draft';
import type { IncomingFile } from '@/model/page';
import { addToDraft } from './drafts';
import type { OpenVault, VaultBase } from './types';

export interface Arrival {
  /** The screen that shows its progress and its refusal. */
  screen: string;
  file: IncomingFile;
  /** The draft that it joins. */
  blank: Draft;
  replacedPageId?: string;
}

export interface Refusal {
  screen: string;
  name: string;
  error: unknown;
}

interface InboxState {
  waiting: Arrival[];
  refused: Refusal[];
}

type Inbox = StoreApi<InboxState> & { inTurn: LimitFunction };

const inboxes = new WeakMap<VaultBase['store'], Inbox>();

/**
 * Files between their picker and their draft. It needs no key and outlasts a lock, because the
 * vault can lock itself while a picker is open.
 */
export function inboxOf({ store }: VaultBase): Inbox {
  const inbox = inboxes.get(store) ?? {
    ...createStore<InboxState>(() => ({ waiting: [], refused: [] })),
    inTurn: pLimit(1),
  };
  inboxes.set(store, inbox);
  return inbox;
}

/** Resolves once each has been sealed, refused or dropped, which may be after the next Unlock. */
export function receive(vault: VaultBase, arrivals: Arrival[]): Promise<void> {
  const inbox = inboxOf(vault);
  return new Promise((resolve) => {
    const stopWatching = inbox.subscribe(({ waiting }) => {
      if (waiting.some((arrival) => arrivals.includes(arrival))) return;
      stopWatching();
      resolve();
    });
    inbox.setState(({ waiting }) => ({ waiting: [...waiting, ...arrivals] }));
  });
}

export function forgetRefusals(vault: VaultBase, screen: string): void {
  inboxOf(vault).setState(({ refused }) => ({
    refused: refused.filter((refusal) => refusal.screen !== screen),
  }));
}

/** Seals what waits, one file in memory at a time. What a lock interrupts goes on waiting. */
export function sealArrivals(vault: OpenVault): Promise<void> {
  const inbox = inboxOf(vault);
  const next = (): Arrival | undefined =>
    vault.closed.aborted ? undefined : inbox.getState().waiting[0];

  return inbox.inTurn(async () => {
    for (let arrival = next(); arrival; arrival = next()) {
      const { screen, file, blank, replacedPageId } = arrival;
      try {
        await addToDraft(vault, blank, file, replacedPageId);
      } catch (error) {
        if (vault.closed.aborted) return;
        inbox.setState(({ refused }) => ({
          refused: [...refused, { screen, name: file.name, error }],
        }));
      }
      await letGo(inbox, [arrival]);
    }
  });
}

/** Gives up one screen's files, or all. Resolves once none of them can reach a draft any more. */
export async function dropArrivals(vault: VaultBase, screen?: string): Promise<void> {
  const inbox = inboxOf(vault);
  const { waiting } = inbox.getState();
  await letGo(inbox, screen ? waiting.filter((arrival) => arrival.screen === screen) : waiting);
  await inbox.inTurn(() => undefined);
}

async function letGo(inbox: Inbox, arrivals: Arrival[]): Promise<void> {
  inbox.setState(({ waiting }) => ({ waiting: waiting.filter((one) => !arrivals.includes(one)) }));
  // A copy that can't be removed now goes in the next sweep.
  for (const { file } of arrivals) await file.discard?.().catch(() => undefined);
}
