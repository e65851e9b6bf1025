import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { EntranceProps } from './Entrance';
import { ENTRANCE } from './theme';

/** The browser's own animation, which stays smooth while the page's script is busy. */
export function Entrance({ rises, ...view }: EntranceProps): ReactNode {
  const element = useRef<View & HTMLElement>(null);

  useLayoutEffect(() => {
    const moves = rises && !matchMedia('(prefers-reduced-motion: reduce)').matches;
    element.current?.animate(
      moves ? { translate: [`0 ${ENTRANCE.rise}px`, '0 0'] } : { opacity: [0, 1] },
      { duration: ENTRANCE.milliseconds, easing: 'cubic-bezier(0.2, 0.8, 0.2, 1)' },
    );
  }, [rises]);

  return <View {...view} ref={element} />;
}
