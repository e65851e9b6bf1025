import { useNavigationContainerRef } from 'expo-router';
import { useEffect, useLayoutEffect, useRef } from 'react';
import type { VaultState } from '@/vault/createVault';

/**
 * A navigator forgets its routes as it unmounts. This reads them just before, in a layout effect's
 * clean-up, and hands them back just after, so Unlock leads to the screen that was open.
 */
export function useRoutesKept(mounted: boolean, status: VaultState['status']): void {
  const navigation = useNavigationContainerRef();
  const routes = useRef<ReturnType<typeof navigation.getRootState>>(undefined);
  useLayoutEffect(() => {
    if (!mounted) return undefined;
    return () => {
      if (navigation.isReady()) routes.current = navigation.getRootState();
    };
  }, [mounted, navigation]);
  useEffect(() => {
    if (status === 'locked' && routes.current) navigation.resetRoot(routes.current);
    routes.current = undefined;
  }, [status, mounted, navigation]);

  // Only Delete all data starts the vault a second time, and the new vault begins at Home.
  const started = useRef(false);
  useEffect(() => {
    if (status === 'starting' && started.current) {
      const root = navigation.getRootState();
      navigation.resetRoot({
        ...root,
        routes: root.routes.map(({ key, name }) => ({ key, name })),
      });
    }
    started.current = status !== 'starting';
  }, [status, navigation]);
}
