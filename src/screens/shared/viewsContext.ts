import { createContext, useContext, type ComponentType } from 'react';

/** The components that differ between a phone and a browser. */
export type Views = { HiddenEngine: ComponentType };

export const ViewsContext = createContext<Views | undefined>(undefined);

export function useViews(): Views {
  const views = useContext(ViewsContext);
  if (!views) throw new Error('This component stands outside the root layout');
  return views;
}
