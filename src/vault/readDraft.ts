import { pagesKey, standingReading, type Reading } from '@/model/draft';
import { hasCode } from '@/model/errors';
import type { Suggestions } from '@/model/suggestions';
import { holdBackgroundReading } from './derived/queue';
import { amendStoredDraft } from './drafts';
import { pageSource } from './pageFiles';
import type { OpenVault } from './types';

/** Reads a draft's pages and notes in it what they say. Rejects only if that can't be written. */
export async function readDraft(
  vault: OpenVault,
  id: string,
  language: string,
  signal: AbortSignal,
): Promise<void> {
  const draft = vault.snapshot.getState().drafts[id];
  if (!draft) return;
  const { pages } = draft;
  const earlier = standingReading(draft);
  const finishedWith = pagesKey(pages);

  async function note(reading: Reading): Promise<void> {
    if (!signal.aborted && !vault.closed.aborted) await amendStoredDraft(vault, id, { reading });
  }

  function onSuggestions(suggestions: Suggestions): void {
    // Half of a second reading would take away what the first one found.
    if (!earlier?.finishedWith) note({ pages, suggestions }).catch(() => undefined);
  }

  async function read(): Promise<Reading> {
    const letGo = holdBackgroundReading(vault);
    try {
      const { readDocument } = await import('@/reading');
      const sources = pages.map((page) => pageSource(vault, page));
      const options = { today: vault.today.getState(), language, signal, onSuggestions };
      return { pages, suggestions: await readDocument(vault.device.engine, sources, options) };
    } catch (error) {
      const failure = hasCode(error, 'pdf-needs-password') ? 'locked' : 'unreadable';
      return { pages, suggestions: { alternatives: [] }, ...earlier, failure };
    } finally {
      letGo();
    }
  }

  await note({ ...(await read()), finishedWith });
}
