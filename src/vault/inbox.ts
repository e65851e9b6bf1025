import pLimit, { type LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Draft } from '@/model/draft';
import type { IncomingFile } from '@/model/page';
import { addToDraft } from './drafts';
import type { OpenVault } from './types';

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

const inboxes = new WeakMap<OpenVault['store'], Inbox>();

/**
 * Files between their picker and their draft. The vault can lock itself while a picker is open, so
 * this outlasts a lock: such a file is still sealed at once, and a refusal shows after Unlock.
 */
export function inboxOf({ store }: OpenVault): Inbox {
  const inbox = inboxes.get(store) ?? {
    ...createStore<InboxState>(() => ({ waiting: [], refused: [] })),
    inTurn: pLimit(1),
  };
  inboxes.set(store, inbox);
  return inbox;
}

/** Seals or refuses each, with one file in memory at a time, and removes its plain copy. */
export async function receive(vault: OpenVault, arrivals: Arrival[]): Promise<void> {
  const inbox = inboxOf(vault);
  inbox.setState(({ waiting }) => ({ waiting: [...waiting, ...arrivals] }));

  await inbox.inTurn.map(arrivals, async (arrival) => {
    const { screen, file, blank, replacedPageId } = arrival;
    try {
      const wanted = inbox.getState().waiting.includes(arrival);
      if (wanted) await addToDraft(vault, blank, file, replacedPageId);
    } catch (error) {
      const refusal = { screen, name: file.name, error };
      inbox.setState(({ refused }) => ({ refused: [...refused, refusal] }));
    }
    inbox.setState(({ waiting }) => ({ waiting: waiting.filter((other) => other !== arrival) }));
    // A copy that can't be removed now goes in the next sweep.
    await file.discard?.().catch(() => undefined);
  });
}

/** Waits for the files on their way in, and tells whether every one of them was taken. */
export async function settleArrivals(vault: OpenVault): Promise<boolean> {
  const inbox = inboxOf(vault);
  const before = inbox.getState().refused;
  return inbox.inTurn(() => inbox.getState().refused.every((refusal) => before.includes(refusal)));
}

/** Gives up a screen's files. Resolves once none of them can reach a draft any more. */
export async function dropArrivals(vault: OpenVault, screen: string): Promise<void> {
  inboxOf(vault).setState(({ waiting }) => ({ waiting: waiting.filter(notOf(screen)) }));
  await settleArrivals(vault);
}

export function forgetRefusals(vault: OpenVault, screen: string): void {
  inboxOf(vault).setState(({ refused }) => ({ refused: refused.filter(notOf(screen)) }));
}

function notOf(screen: string): (entry: Arrival | Refusal) => boolean {
  return (entry) => entry.screen !== screen;
}
