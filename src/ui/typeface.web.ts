import { Asset } from 'expo-asset';
import type { CSSProperties } from 'react';

/** The browser fetches a file only once the page shows a character in its range. */
const SCRIPTS: [unicodeRange: string, file: string][] = [
  [
    'U+0100-02FF, U+1E00-1EFF',
    require('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2'),
  ],
  [
    'U+0400-045F, U+0490-0491, U+2116',
    require('@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2'),
  ],
  [
    'U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212',
    require('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
  ],
];

export async function loadTypeface(): Promise<void> {
  for (const [unicodeRange, file] of SCRIPTS) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(
      new FontFace('Inter', source, { unicodeRange, weight: '100 900', display: 'swap' }),
    );
  }
  await document.fonts.load('1rem Inter');
}

export function fontWeight(weight: 400 | 600 | 700): CSSProperties {
  return { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: weight };
}

/** In rem, so that text follows the size set in the browser as it does on a phone. */
export function fontSize(
  size: { fontSize: number; lineHeight: number },
  maxMultiplier?: number,
): CSSProperties {
  const scaled = (points: number): string =>
    maxMultiplier ? `min(${points / 16}rem, ${points * maxMultiplier}px)` : `${points / 16}rem`;
  return { fontSize: scaled(size.fontSize), lineHeight: scaled(size.lineHeight) };
}
