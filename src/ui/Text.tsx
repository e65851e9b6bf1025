import { memo, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useAnnouncement } from './focus';
import { makeColorStyles, type ColorName } from './theme';
import { fontSize, fontWeight } from './typeface';

const SIZES = {
  title: { fontSize: 30, lineHeight: 36 },
  heading: { fontSize: 22, lineHeight: 28 },
  row: { fontSize: 17, lineHeight: 22 },
  value: { fontSize: 17, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18 },
};

export const textStyles = StyleSheet.create({
  title: { ...fontSize(SIZES.title), ...fontWeight(700), letterSpacing: -0.8 },
  heading: { ...fontSize(SIZES.heading), ...fontWeight(700), letterSpacing: -0.4 },
  row: { ...fontSize(SIZES.row), ...fontWeight(600), letterSpacing: -0.2 },
  value: { ...fontSize(SIZES.value), ...fontWeight(400), letterSpacing: -0.1 },
  body: { ...fontSize(SIZES.body), ...fontWeight(400) },
  label: { ...fontSize(SIZES.label), ...fontWeight(400) },
});

const weights = StyleSheet.create({
  regular: fontWeight(400),
  semibold: fontWeight(600),
  bold: fontWeight(700),
});

const alignments = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useTextColors = makeColorStyles('color');

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  weight?: keyof typeof weights;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Makes it a heading. A screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export const Text = memo(function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  level,
  style,
  ...text
}: TextProps): ReactNode {
  const textColors = useTextColors();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...text}
      style={[
        textStyles[variant],
        !!text.maxFontSizeMultiplier && fontSize(SIZES[variant], text.maxFontSizeMultiplier),
        weight && weights[weight],
        textColors[color],
        align && alignments[align],
        style,
      ]}
    />
  );
});

/** A screen reader speaks it as it changes. */
export function LiveText(text: TextProps & { children: string }): ReactNode {
  useAnnouncement(text.children);
  return <Text {...text} aria-live="polite" />;
}
