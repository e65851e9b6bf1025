import { useDeferredValue } from 'react';
import { createStore, useStore } from 'zustand';
import type { Subset } from '@/model/listFilter';
import { perVault } from '@/vault/perVault';
import { useSnapshot, useVault } from '../shared/vaultContext';

export interface HomeState {
  query: string;
  categoryId?: string;
  belongsTo?: string;
  subset?: Subset;
  /** Ids of the ticked documents. Absent unless the owner is selecting. */
  selection?: ReadonlySet<string>;
}

export const UNFILTERED = {
  query: '',
  categoryId: undefined,
  belongsTo: undefined,
  subset: undefined,
};

/** Outside the list, because the rail sets it too and it must outlast a change of layout. */
const homeOf = perVault((vault) => {
  const home = createStore<HomeState>(() => UNFILTERED);
  vault.snapshot.subscribe(({ documents, categories }, before) => {
    // A document that a forgotten filter hid from the moment it was added would look lost.
    if (documents.length > before.documents.length) home.setState(UNFILTERED);
    const { categoryId } = home.getState();
    if (categoryId && !categories.some(({ id }) => id === categoryId)) {
      home.setState({ categoryId: undefined });
    }
  });
  return home;
});

export function useHome<Part>(select: (home: HomeState) => Part): Part {
  return useStore(homeOf(useVault()), select);
}

export function useChangeHome(): ReturnType<typeof homeOf>['setState'] {
  return homeOf(useVault()).setState;
}

export function useVaultIsEmpty(): boolean {
  const isEmpty = useSnapshot(
    ({ documents, damagedIds }) => documents.length + damagedIds.length === 0,
  );
  // After a large import, the list mounts in an interruptible render, not in the commit's task.
  const deferredIsEmpty = useDeferredValue(isEmpty);
  return isEmpty || deferredIsEmpty;
}
