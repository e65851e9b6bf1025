import { useEffect } from 'react';

let letThrough = (): void => undefined;
const shut = (): Promise<void> => new Promise((resolve) => (letThrough = resolve));
let passage = shut();

/**
 * A link from another app waits for this. It arrives before auto-lock has seen the owner return,
 * and a locked vault has no navigator to follow it.
 */
export function whenLinksPass(): Promise<void> {
  return passage;
}

export function useLinksPassing(passing: boolean): void {
  useEffect(() => {
    if (!passing) return undefined;
    letThrough();
    return () => void (passage = shut());
  }, [passing]);
}
