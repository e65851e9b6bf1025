import { useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactNode } from 'react';

import type { KeysAndWheelProps } from '@/model/ports/sharing';

export function KeysAndWheel({
  onKey,
  onWheel,
  children,
}: PropsWithChildren<KeysAndWheelProps>): ReactNode {
  const wrapper = useRef<HTMLDivElement>(null);

  const reportKey = useEffectEvent((event: KeyboardEvent) => {
    const taken = event.defaultPrevented || event.target instanceof HTMLInputElement;
    if (taken || event.altKey || wrapper.current?.closest('[inert]')) return;
    const { key, shiftKey: shift } = event;
    if (onKey?.({ key, shift, command: event.ctrlKey || event.metaKey })) event.preventDefault();
  });

  const reportWheel = useEffectEvent((event: WheelEvent) => {
    const area = wrapper.current?.firstElementChild?.getBoundingClientRect();
    if (!onWheel || !area) return;
    event.preventDefault();
    onWheel({
      x: event.clientX - area.left - area.width / 2,
      y: event.clientY - area.top - area.height / 2,
      deltaX: event.deltaX,
      deltaY: event.deltaY,
      zooming: event.ctrlKey || event.metaKey,
    });
  });

  useEffect(() => {
    const listening = new AbortController();
    // React's own wheel listener is passive, and would let a pinch zoom the whole app.
    const options = { passive: false, signal: listening.signal };
    wrapper.current?.addEventListener('wheel', reportWheel, options);
    document.addEventListener('keydown', reportKey, options);
    return () => listening.abort();
  }, []);

  return (
    <div ref={wrapper} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
