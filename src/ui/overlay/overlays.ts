import { createContext, useCallback, useContext, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

export interface Action {
  label: string;
  onPress(): unknown;
}

export interface ToastContent {
  message: string;
  action?: Action;
}

export interface LayerContent {
  /** Its accessible name. */
  label: string;
  /** Called by Escape and by Android's Back. */
  onClose(): void;
  children: ReactNode;
}

export type Overlays = StoreApi<{
  /** By id, from the bottom up. */
  layers: ReadonlyMap<string, LayerContent>;
  toast?: ToastContent;
}>;

export function createOverlays(): Overlays {
  return createStore(() => ({ layers: new Map() }));
}

export const OverlaysContext = createContext(createOverlays());

export function setLayer(overlays: Overlays, id: string, content: LayerContent | undefined): void {
  const layers = new Map(overlays.getState().layers);
  // A keyboard that is already open would stand over the new layer's buttons.
  if (content && !layers.has(id)) Keyboard.dismiss();
  if (content) layers.set(id, content);
  else if (!layers.delete(id)) return;
  overlays.setState({ layers });
}

export function useToast(): (message: string, action?: Action) => void {
  const overlays = useContext(OverlaysContext);
  return useCallback(
    (message, action) => overlays.setState({ toast: { message, action } }),
    [overlays],
  );
}
