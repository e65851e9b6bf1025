import { useNavigationContainerRef } from 'expo-router';
import { useEffect, useLayoutEffect, useRef } from 'react';

/**
 * A navigator forgets its routes as it unmounts. This reads them just before, in a layout effect's
 * clean-up, and hands them back just after, so Unlock leads to the screen that was open.
 */
export function useRoutesKept(mounted: boolean, locked: boolean): void {
  const navigation = useNavigationContainerRef();
  const routes = useRef<ReturnType<typeof navigation.getRootState>>(undefined);
  useLayoutEffect(() => {
    if (!mounted) return undefined;
    return () => {
      if (navigation.isReady()) routes.current = navigation.getRootState();
    };
  }, [mounted, navigation]);
  useEffect(() => {
    if (locked && routes.current) navigation.resetRoot(routes.current);
    routes.current = undefined;
  }, [locked, mounted, navigation]);
}
