import { collectEntries, type Companions, type Entry, type Skipped } from '@/formats/lists';
import type { Watch } from '@/model/collection';
import { defaultLeadTimes } from '../defaultLeadTimes';
import type { OpenVault } from '../types';
import { importCollection } from './importCollection';
import type { ImportSummary } from './planImport';

export interface ListSummary extends ImportSummary {
  /** The files that could not be taken. */
  skipped: Skipped[];
}

/** Merges a list's rows into the vault, all or none. */
export async function importList(
  vault: OpenVault,
  entries: Entry[],
  companions: Companions,
  { onProgress, signal }: Watch = {},
): Promise<ListSummary> {
  const snapshot = vault.snapshot.getState();
  const destination = {
    categories: snapshot.categories,
    leadTimes: defaultLeadTimes.read(snapshot),
    createdAt: vault.device.clock.now().toISOString(),
  };
  // Each file is read twice: to judge it, and to seal it.
  const half = (index: number): Watch => ({
    signal,
    onProgress: (done, total) => onProgress?.(index * total + done, 2 * total),
  });
  const collected = await collectEntries(vault.device, entries, companions, destination, half(0));

  // A row that was imported before has nothing newer to say, unless it now brings its files.
  const documents = collected.documents.filter(({ id, pages }, index) => {
    const ours = snapshot.byId.get(id);
    return !ours || ours.deletedAt || entries[index]?.record || pages.length > ours.pages.length;
  });
  const summary = await importCollection(vault, { ...collected, documents }, 'merge', half(1));
  const unchanged = summary.unchanged + entries.length - documents.length;
  return { ...summary, unchanged, skipped: collected.skipped };
}
