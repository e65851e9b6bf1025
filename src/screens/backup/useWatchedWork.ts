import { useEffect, useRef, useState } from 'react';
import { errorMessage } from '@/language';
import type { Watch } from '@/model/collection';
import { useDevice, useVault } from '../shared/vaultContext';
import { progressMeter, type Progress } from './progress';
import { useLongWork } from './useLongWork';

interface WatchedWork {
  /** Set while it runs. */
  progress?: Progress;
  /** In words. Cancelling is no failure. */
  failure?: string;
  run(work: (watch: Watch) => Promise<void>): Promise<void>;
  cancel(): void;
}

/** Long work that belongs to a screen. Leaving the screen cancels it, and a lock lets it finish. */
export function useWatchedWork(): WatchedWork {
  const { clock } = useDevice();
  const { closed } = useVault();
  const asLongWork = useLongWork();
  const [progress, setProgress] = useState<Progress>();
  const [failure, setFailure] = useState<string>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => (closed.aborted ? undefined : running.current?.abort()), [closed]);

  async function run(work: (watch: Watch) => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const measure = progressMeter(clock);
    function onProgress(done: number, total: number): void {
      const moved = measure(done / (total || 1));
      if (moved) setProgress(moved);
    }

    setFailure(undefined);
    setProgress({ share: 0 });
    await asLongWork(() => work({ onProgress, signal })).catch((error: unknown) => {
      if (!signal.aborted) setFailure(errorMessage(error));
    });
    running.current = undefined;
    setProgress(undefined);
  }

  return { progress, failure, run, cancel: () => running.current?.abort() };
}
