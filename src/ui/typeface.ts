import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

export function loadTypeface(): Promise<void> {
  return loadAsync({
    Inter400: Inter_400Regular,
    Inter600: Inter_600SemiBold,
    Inter700: Inter_700Bold,
  });
}

/** A family for each weight: Android can't choose among loaded fonts by `fontWeight`. */
export function fontWeight(weight: 400 | 600 | 700): TextStyle {
  return { fontFamily: `Inter${weight}` };
}

/** A phone scales text by itself, up to the `maxFontSizeMultiplier` of each. */
export const fontSize: (size: TextStyle, maxMultiplier?: number) => TextStyle = (size) => size;
