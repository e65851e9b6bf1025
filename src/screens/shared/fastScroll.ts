import { createContext, useEffect, useRef, useState } from 'react';

/** In points per millisecond. A row then crosses a phone's screen in less than 200 ms. */
const FAST_SCROLL_VELOCITY = 4;
/** Spans a few dropped frames, so that they do not count as the end of a fast scroll. */
const FAST_SCROLL_TIMEOUT_MS = 250;

/** True inside a list that is scrolling too fast for its rows to be read. */
export const FastScrollContext = createContext(false);

interface FastScroll {
  isFastScrolling: boolean;
  trackScroll(offset: number, timestampMs: number): void;
}

export function useFastScroll(): FastScroll {
  const [isFastScrolling, setIsFastScrolling] = useState(false);
  const previous = useRef({ offset: 0, timestampMs: 0 });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function trackScroll(offset: number, timestampMs: number): void {
    const distance = Math.abs(offset - previous.current.offset);
    const elapsedMs = timestampMs - previous.current.timestampMs;
    previous.current = { offset, timestampMs };
    if (distance <= FAST_SCROLL_VELOCITY * elapsedMs) return;

    setIsFastScrolling(true);
    // A timer ends the state, because a list that stops abruptly sends no slower event.
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIsFastScrolling(false), FAST_SCROLL_TIMEOUT_MS);
  }

  return { isFastScrolling, trackScroll };
}
