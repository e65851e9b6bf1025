import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

/**
 * Keeps a screen's code out of start-up. expo-router's async routes would too, but through
 * Suspense, which holds each screen back for 300 ms however fast it loads.
 */
export function loadedOnVisit<Name extends string>(
  name: Name,
  load: () => Promise<Record<NoInfer<Name>, ComponentType>>,
): ComponentType {
  let loaded: ComponentType | undefined;
  return function Visited(): ReactNode {
    const [{ Screen }, setState] = useState({ Screen: loaded });
    useEffect(() => {
      if (Screen) return;
      load().then(
        (module) => setState({ Screen: (loaded = module[name]) }),
        // Thrown while drawing, so that it reaches the screen that offers another try.
        (error: unknown) =>
          setState(() => {
            throw error;
          }),
      );
    }, [Screen]);
    return Screen && <Screen />;
  };
}
