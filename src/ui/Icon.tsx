import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, TONES, useColors, type ColorName, type Tone } from './theme';

/** Import each from `lucide-react-native/icons/NAME`: the package's root brings in all of them. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorName;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({
  icon: Drawing,
  size = 20,
  color = 'text',
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Drawing size={size} color={useColors()[color]} />
    </View>
  );
});

interface EmblemProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted disc. */
export function Emblem({ icon, tone = 'accent', size = 64 }: EmblemProps): ReactNode {
  const backgroundColor = useColors()[TONES[tone].ground];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} size={Math.max(20, Math.round(size * 0.44))} color={TONES[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
