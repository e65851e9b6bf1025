import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { formatPercent, t } from '@/language';
import type { Point, Size } from '@/model/geometry';
import { makeStyles, radius, TOUCH_TARGET } from '@/ui';
import { ARROWS } from '../../viewer/arrows';

const STEP = 0.01;
const LONG_STEP = 0.05;
const MOVES = ['ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown'] as const;

interface CornerHandleProps {
  label: string;
  point: Point;
  /** As drawn on the screen. */
  photo: Size;
  onMove(to: Point): void;
}

/** Moves by a drag, by the arrow keys, or by a screen reader's actions. */
export function CornerHandle({ label, point, photo, onMove }: CornerHandleProps): ReactNode {
  const styles = useStyles();
  // The corner keeps its distance from the finger, which would otherwise hide it.
  const grip = useRef<Point>({ x: 0, y: 0 });

  function less({ nativeEvent }: GestureResponderEvent, { x, y }: Point): Point {
    return { x: nativeEvent.pageX / photo.width - x, y: nativeEvent.pageY / photo.height - y };
  }

  function nudge(key: string, step: number): boolean {
    const arrow = ARROWS[key];
    if (arrow) onMove({ x: point.x + arrow.x * step, y: point.y + arrow.y * step });
    return !!arrow;
  }

  const keys = {
    onKeyDown(event: KeyboardEvent): void {
      if (nudge(event.key, event.shiftKey ? LONG_STEP : STEP)) event.preventDefault();
    },
  };

  return (
    <View
      {...keys}
      accessible
      tabIndex={0}
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(point.x * 100)}
      aria-valuetext={t('editor.crop.position', {
        x: formatPercent(point.x),
        y: formatPercent(point.y),
      })}
      accessibilityActions={MOVES.map((name) => ({ name, label: t(`editor.crop.move.${name}`) }))}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName, LONG_STEP)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => void (grip.current = less(event, point))}
      onResponderMove={(event) => onMove(less(event, grip.current))}
      style={[styles.target, { left: point.x * photo.width, top: point.y * photo.height }]}
    >
      <View style={styles.ring} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 11,
    borderRadius: radius.round,
    cursor: 'pointer',
    touchAction: 'none',
  },
  ring: {
    flex: 1,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: 'rgba(255, 255, 255, 0.35)',
    boxShadow: '0 0 0 2px white',
  },
}));
