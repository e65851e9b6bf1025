import type { ReactNode, Ref } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { roleKeys } from './focus';
import { makeStyles } from './theme';
import { useAction } from './useAction';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** Guarded by `useAction`. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** The shape that darkens under a finger, where that is smaller than the target. */
  shadeStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** Anything that can be pressed, with its hover, pressed and disabled looks. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  shadeStyle,
  children,
  ...pressable
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const [run] = useAction(onPress);
  return (
    <Pressable
      {...roleKeys(role)}
      {...pressable}
      role={role}
      onPress={run}
      style={[styles.target, style, pressable.disabled && styles.disabled]}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && !pressable.disabled && (
            <View style={[styles.shade, shadeStyle, pressed && styles.pressed]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { overflow: 'hidden' },
  disabled: { opacity: 0.45 },
  shade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
    backgroundColor: colors.text,
    opacity: 0.05,
  },
  pressed: { opacity: 0.12 },
}));
