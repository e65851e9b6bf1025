import type { Clock } from '@/model/ports/system';

export interface Progress {
  /** From 0 to 1. */
  share: number;
  /** Absent until the pace is known. */
  secondsLeft?: number;
}

const SECONDS_TO_LEARN_THE_PACE = 1;

/** Turns shares into progress with the time left. It gives nothing until the percentage moves. */
export function progressMeter(clock: Clock): (share: number) => Progress | undefined {
  let first: { share: number; time: number } | undefined;
  let percent = -1;
  return (share) => {
    if (Math.floor(share * 100) === percent) return undefined;
    percent = Math.floor(share * 100);
    const time = clock.now().getTime();
    // Timed from the first report, so that deriving the key does not count towards the pace.
    first ??= { share, time };
    const seconds = (time - first.time) / 1000;
    if (seconds < SECONDS_TO_LEARN_THE_PACE || share <= first.share) return { share };
    return { share, secondsLeft: (seconds * (1 - share)) / (share - first.share) };
  };
}
