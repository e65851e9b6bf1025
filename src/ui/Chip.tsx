import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { memoWithStableHandlers } from './memoWithStableHandlers';
import { Text } from './Text';
import { radius, space, TONES, TOUCH_TARGET, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const DRAWN_HEIGHT = 36;
const MARGIN = (TOUCH_TARGET - DRAWN_HEIGHT) / 2;
const PLAIN = { ink: 'text', ground: 'fill' } as const;
const SOLID = { ink: 'canvas', ground: 'text' } as const;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: Glyph;
  /** Shows the icon alone, with the label as its accessible name. */
  iconOnly?: boolean;
  /** A filter: when selected it turns solid, and gets no tick. */
  solid?: boolean;
}

export const Chip = memoWithStableHandlers(function Chip({
  label,
  role = 'button',
  selected = false,
  icon,
  iconOnly,
  solid,
  style,
  ...touchable
}: ChipProps): ReactNode {
  const colors = useColors();
  const whenSelected = solid ? SOLID : TONES.accent;
  const { ink, ground } = selected ? whenSelected : PLAIN;
  const glyph = selected && !solid ? Check : icon;
  return (
    <Touchable
      aria-label={iconOnly ? label : undefined}
      aria-checked={role === 'button' ? undefined : selected}
      {...touchable}
      role={role}
      style={[styles.target, style]}
      shadeStyle={styles.shade}
    >
      <View
        style={[
          styles.chip,
          glyph && !iconOnly && styles.withIcon,
          { backgroundColor: colors[ground] },
        ]}
      >
        {glyph && <Icon icon={glyph} size={16} color={ink} />}
        {!iconOnly && (
          <Text
            color={ink}
            weight={selected ? 'semibold' : 'regular'}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: MARGIN, borderRadius: radius.card },
  shade: { top: MARGIN, bottom: MARGIN, borderRadius: radius.round },
  chip: {
    minHeight: DRAWN_HEIGHT,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.round,
  },
  withIcon: { paddingLeft: 10 },
  label: { flexShrink: 1 },
});
