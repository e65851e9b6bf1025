import { useWindowDimensions } from 'react-native';

const RAIL_FROM = 720;
const PANES_FROM = 1080;

/** Of a form or a list that stands alone in a wide window. */
export const READING_WIDTH = 640;

export type Layout = 'tabs' | 'rail' | 'panes';

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width >= PANES_FROM) return 'panes';
  return width >= RAIL_FROM ? 'rail' : 'tabs';
}
