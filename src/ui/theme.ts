import { Appearance, StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';

const light = {
  canvas: '#F6F5F1',
  surface: '#FFFFFF',
  fill: '#ECEAE4',
  text: '#1A1D23',
  muted: '#585E69',
  accent: '#2450C8',
  onAccent: '#FFFFFF',
  tint: '#E5EAF8',
  expired: '#B3261E',
  expiredFill: '#FCE9E7',
  soon: '#8A4B00',
  soonFill: '#FFF0D1',
  valid: '#1B6B41',
  validFill: '#E4EDE8',
  scrim: 'rgba(16, 18, 22, 0.4)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  canvas: '#101216',
  surface: '#1A1D23',
  fill: '#262A32',
  text: '#F1F2F4',
  muted: '#A6ADB9',
  accent: '#93B1FF',
  onAccent: '#101216',
  tint: '#292F3D',
  expired: '#FFA199',
  expiredFill: '#42201E',
  soon: '#F7C46C',
  soonFill: '#3A2C10',
  valid: '#80D6A4',
  validFill: '#263332',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

/** An ink, and the ground on which it keeps its contrast. */
export const TONES = {
  neutral: { ink: 'muted', ground: 'fill' },
  accent: { ink: 'accent', ground: 'tint' },
  valid: { ink: 'valid', ground: 'validFill' },
  soon: { ink: 'soon', ground: 'soonFill' },
  expired: { ink: 'expired', ground: 'expiredFill' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof TONES;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = {
  thumbnail: 6,
  search: 12,
  button: 14,
  card: 16,
  sheet: 24,
  round: 999,
} as const;
export const TOUCH_TARGET = 48;
export const ENTRANCE = { milliseconds: 280, rise: 32 } as const;

// One listener for all. react-native-web's useColorScheme listens anew at each render, so a
// component that renders during the change misses it and keeps the old colours.
const palette = createStore<Colors>((set) => {
  const current = (): Colors => (Appearance.getColorScheme() === 'dark' ? dark : light);
  Appearance.addChangeListener(() => set(current(), true));
  return current();
});

export function useColors(): Colors {
  return useStore(palette);
}

/** Makes a hook that gives a style sheet in the current colours. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const onLight = StyleSheet.create(describe(light));
  const onDark = StyleSheet.create(describe(dark));
  return function useStyles(): Styles {
    return useColors() === dark ? onDark : onLight;
  };
}

/**
 * Makes a hook that returns one style for each colour name. react-native-web compiles such styles
 * once, whereas it converts an inline style again at every render.
 */
export function makeColorStyles<Property extends 'color' | 'backgroundColor'>(
  property: Property,
): () => Record<ColorName, Record<Property, string>> {
  return makeStyles((colors) => {
    const entries = Object.entries(colors).map(([name, value]) => [name, { [property]: value }]);
    return Object.fromEntries(entries);
  });
}
