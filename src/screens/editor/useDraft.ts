import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { caughtUp } from '@/model/draft';
import { hasChanges, type FormDraft, type FormStart } from '@/model/form/start';
import type { FormValues } from '@/model/form/values';
import type { Page } from '@/model/page';
import { amendDraft } from '@/vault/drafts';
import type { Snapshot } from '@/vault/snapshot';
import { useDeferredStore } from '../shared/useDeferredStore';
import { useVault } from '../shared/vaultContext';

export interface OpenDraft {
  draft: FormDraft;
  /** Why the latest change could not be sealed. */
  failure: unknown;
  change(values: Partial<FormValues>): void;
  changePages(change: (pages: Page[]) => Page[]): void;
  /** Runs the command that saves or discards the draft. Unless that fails, nothing writes it again. */
  end(command: (pages: Page[]) => Promise<void>): Promise<void>;
}

/** Keeps a form's draft sealed in the vault, keystroke by keystroke. */
export function useDraft(start: FormStart): OpenDraft {
  const { blank } = start;
  const vault = useVault();
  const draftIn = ({ drafts }: Snapshot): FormDraft => (drafts[blank.id] ?? blank) as FormDraft;
  const stored = draftIn(useDeferredStore(vault.snapshot));
  // Saving removes the draft, and the form must not go blank on its way out.
  const [last, setLast] = useState<FormDraft>();
  // A field can't wait for the database, so entries are shown from here.
  const [values, setValues] = useState(stored.values);
  const [failure, setFailure] = useState<unknown>();
  const writer = useRef({ values, queued: false, ended: false });

  async function amend(amendment: (draft: FormDraft) => FormDraft): Promise<void> {
    if (writer.current.ended) return;
    await amendDraft(vault, blank, (draft) => {
      const amended = amendment(draft);
      return hasChanges(start, amended) ? amended : null;
    }).then(() => setFailure(undefined), setFailure);
  }

  const catchUp = useEffectEvent(() => {
    if (caughtUp(stored, blank) !== stored) void amend((draft) => caughtUp(draft, blank));
  });
  useEffect(() => catchUp(), [blank]);

  function change(entries: Partial<FormValues>): void {
    const state = writer.current;
    state.values = { ...state.values, ...entries };
    setValues(state.values);
    // A write that is still in the queue will take these along.
    if (state.queued) return;
    state.queued = true;
    void amend((draft) => {
      state.queued = false;
      return { ...draft, values: state.values };
    });
  }

  async function end(command: (pages: Page[]) => Promise<void>): Promise<void> {
    const state = writer.current;
    if (state.ended) return;
    state.ended = true;
    try {
      // Read in the queue's turn: a page that was turned a moment ago may still be on its way.
      const draft = await vault.store.exclusive(async () => draftIn(vault.snapshot.getState()));
      setLast(draft);
      await command(caughtUp(draft, blank).pages);
    } catch (error) {
      Object.assign(state, { ended: false, queued: false });
      setLast(undefined);
      throw error;
    }
  }

  return {
    draft: { ...(last ?? stored), values },
    failure,
    change,
    changePages: (alter) => void amend((draft) => ({ ...draft, pages: alter(draft.pages) })),
    end,
  };
}
