import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { memoWithStableHandlers } from './memoWithStableHandlers';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';
import { useAction } from './useAction';

const KINDS = {
  accent: { ink: 'onAccent', ground: 'accent' },
  quiet: { ink: 'text', ground: 'fill' },
  text: { ink: 'accent', ground: undefined },
  danger: { ink: 'expired', ground: 'expiredFill' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one `accent` button at most. */
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  /** It is also busy while the promise from `onPress` is pending. */
  busy?: boolean;
}

export const Button = memoWithStableHandlers(function Button({
  label,
  kind = 'quiet',
  icon,
  busy,
  onPress,
  style,
  ...touchable
}: ButtonProps): ReactNode {
  const colors = useColors();
  const [run, running] = useAction(busy ? undefined : onPress);
  const working = busy || running;
  const { ink, ground } = KINDS[kind];
  return (
    <Touchable
      {...touchable}
      aria-busy={working}
      onPress={run}
      style={[styles.button, ground && [styles.filled, { backgroundColor: colors[ground] }], style]}
    >
      {working ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      <Text
        variant={ground ? 'row' : 'body'}
        weight="semibold"
        color={ink}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  /** Its accessible name. */
  label: string;
  color?: ColorName;
}

export const IconButton = memoWithStableHandlers(function IconButton({
  icon,
  label,
  color,
  style,
  ...touchable
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...touchable} aria-label={label} style={[styles.iconButton, style]}>
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.button,
  },
  filled: { minHeight: 52, paddingHorizontal: space.l },
  label: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
