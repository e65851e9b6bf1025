import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors, type ColorName } from './theme';
import { fontSize, fontWeight } from './typeface';

export const textStyles = StyleSheet.create({
  title: { ...fontSize(30, 36), ...fontWeight(700), letterSpacing: -0.8 },
  heading: { ...fontSize(22, 28), ...fontWeight(700), letterSpacing: -0.4 },
  row: { ...fontSize(17, 22), ...fontWeight(600), letterSpacing: -0.2 },
  value: { ...fontSize(17, 22), ...fontWeight(400), letterSpacing: -0.1 },
  body: { ...fontSize(15, 21), ...fontWeight(400) },
  label: { ...fontSize(13, 18), ...fontWeight(400) },
});

const weights = StyleSheet.create({
  regular: fontWeight(400),
  semibold: fontWeight(600),
  bold: fontWeight(700),
});

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  weight?: keyof typeof weights;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Makes it a heading. A screen's title is level 1. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  level,
  style,
  ...text
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...text}
      style={[
        textStyles[variant],
        weight && weights[weight],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
