import { createStore } from 'zustand/vanilla';
import type { Bytes } from '@/model/bytes';
import { DEFAULT_CATEGORIES } from '@/model/category';
import { commit } from './commit';
import { extendRenewals } from './reminders/replan';
import { listDocuments, otherLast, type Snapshot } from './snapshot';
import { readDocuments } from './storage/documentRows';
import { readItems } from './storage/itemRows';
import { createSealer } from './storage/sealer';
import type { OpenVault, VaultBase } from './types';

/** Reads the vault with its key. Another vault's key throws `key-missing` and changes nothing. */
export async function openVault(base: VaultBase, key: Bytes): Promise<OpenVault> {
  const sealer = await createSealer(base.device, key);
  const first = await base.store.exclusive(async (database): Promise<Snapshot> => {
    const items = await readItems(database, sealer);
    const { byId, damagedIds } = await readDocuments(database, sealer);
    return {
      ...listDocuments(byId),
      byId,
      damagedIds,
      categories: otherLast(Object.values(items.category)),
      drafts: items.draft,
      values: items.value,
      written: [],
    };
  });

  const closing = new AbortController();
  const vault: OpenVault = {
    ...base,
    sealer,
    snapshot: createStore(() => first),
    commit: (plan) => commit(vault, plan),
    closed: closing.signal,
    close: () => closing.abort(),
  };
  await seedCategories(vault);

  // Two years are planned already, so a full disk here can wait for another day.
  const extend = (): Promise<void> => extendRenewals(vault).catch(() => undefined);
  vault.closed.addEventListener('abort', base.today.subscribe(extend));
  void extend();
  return vault;
}

/** A new vault gets the defaults. An older one only gets Other back, if its row was damaged. */
async function seedCategories(vault: OpenVault): Promise<void> {
  const { categories } = vault.snapshot.getState();
  if (categories.some((category) => category.isSystem)) return;
  const names = categories.length === 0 ? DEFAULT_CATEGORIES : ['Other'];
  const seeded = names.map((name) => {
    const id = vault.device.crypto.randomId();
    return [id, { id, name, isSystem: name === 'Other' }] as const;
  });
  await vault.commit(() => ({ categories: Object.fromEntries(seeded) }));
}
