import { useContext, useId, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { outOfReach, useDismissKey, useFocusWithin } from '../focus';
import { createOverlays, OverlaysContext, setLayer, type LayerContent } from './overlays';
import { Toasts } from './Toasts';

/**
 * Draws the overlays and toasts of everything inside it. They stay in the app's own tree, because
 * a native modal would stand above the lock and the app switcher's cover.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlays] = useState(createOverlays);
  const layers = useStore(overlays, (state) => state.layers);
  return (
    <OverlaysContext value={overlays}>
      <View style={styles.host}>
        <View {...outOfReach(layers.size > 0)} style={styles.host}>
          {children}
        </View>
        {[...layers].map(([id, content], index) => (
          <Layer key={id} {...content} covered={index < layers.size - 1} />
        ))}
        <Toasts />
      </View>
    </OverlaysContext>
  );
}

/**
 * Covers the window for as long as it is mounted. Its children are drawn by the nearest
 * `OverlayHost`, so they see only the contexts above that.
 */
export function Overlay(content: LayerContent): null {
  const overlays = useContext(OverlaysContext);
  const id = useId();
  useLayoutEffect(() => setLayer(overlays, id, content), [overlays, id, content]);
  useLayoutEffect(() => () => setLayer(overlays, id, undefined), [overlays, id]);
  return null;
}

function Layer({
  label,
  onClose,
  covered,
  children,
}: LayerContent & { covered: boolean }): ReactNode {
  const view = useRef<View>(null);
  useFocusWithin(view);
  useDismissKey(covered ? undefined : onClose);
  return (
    <View
      {...outOfReach(covered)}
      ref={view}
      role="dialog"
      aria-modal={!covered}
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: 'hidden' } });
