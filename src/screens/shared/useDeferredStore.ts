import { startTransition, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

/**
 * Returns the store's state, and renders each change as an interruptible transition. `useStore`
 * renders synchronously, which blocks input in a component as large as the editor's form. The
 * result can lag behind the store, so a command must read the store itself.
 */
export function useDeferredStore<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    const syncState = (): void => startTransition(() => setState(store.getState()));
    // The store can change between the first render and this effect.
    syncState();
    return store.subscribe(syncState);
  }, [store]);
  return state;
}
