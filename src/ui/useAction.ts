import { useRef, useState } from 'react';
import { errorMessage } from '@/language';
import { useToast } from './overlay/overlays';

/**
 * Guards an action that may return a promise: until that settles it is busy and further calls are
 * dropped, so a double tap runs once. A failure that the action leaves uncaught is shown as a toast.
 */
export function useAction(action: (() => unknown) | undefined): [run: () => void, busy: boolean] {
  const toast = useToast();
  // A ref as well, because the second tap can come before the next render.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(): void {
    if (running.current) return;
    const outcome = action?.();
    if (!(outcome instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void outcome
      .catch((error: unknown) => toast(errorMessage(error)))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return [run, busy];
}
