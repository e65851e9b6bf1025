import { memo, useId, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { space, useColors } from './theme';

const FADE_WIDTH = 32;

interface ChipRowProps {
  /** The group's accessible name. */
  label: string;
  role?: 'group' | 'radiogroup';
  /** One line that scrolls sideways, out over the screen's gutters. Otherwise the chips wrap. */
  scrolls?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, role = 'group', scrolls, children }: ChipRowProps): ReactNode {
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.chips, scrolls ? styles.line : styles.wrapped]}
    >
      {children}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <View style={styles.bleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
      <FadingEdge />
    </View>
  );
}

const FadingEdge = memo(function FadingEdge(): ReactNode {
  const { canvas } = useColors();
  const id = useId();
  return (
    <View aria-hidden style={styles.edge}>
      <Svg width={FADE_WIDTH} height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={canvas} stopOpacity={0} />
            <Stop offset="1" stopColor={canvas} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: space.s },
  wrapped: { flexWrap: 'wrap' },
  line: { paddingLeft: space.l, paddingRight: FADE_WIDTH },
  bleed: { marginHorizontal: -space.l },
  edge: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
