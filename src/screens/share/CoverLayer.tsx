import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { t } from '@/language';
import type { Box, Point, Size } from '@/model/geometry';
import { makeStyles, radius, TOUCH_TARGET } from '@/ui';
import { boxBetween, movedBy, nudged, resizedBy } from './safeCopyChoices';

const HANDLE = 14;
/** A finger that moves less than this many points has tapped. */
const SLOP = 4;

/** What a phone's screen reader offers in place of dragging. */
const NUDGES = {
  left: [-1, 0, false],
  right: [1, 0, false],
  up: [0, -1, false],
  down: [0, 1, false],
  narrower: [-1, 0, true],
  wider: [1, 0, true],
  shorter: [0, -1, true],
  taller: [0, 1, true],
} as const;
type Nudge = keyof typeof NUDGES;

interface CoverLayerProps {
  /** The sheet's, in points. */
  size: Size;
  boxes: Box[];
  selected?: number;
  onSelect(index?: number): void;
  /** An index past the last adds a box. */
  onPut(index: number, box: Box): void;
  onDragging(dragging: boolean): void;
}

interface Grip {
  index: number;
  /** The box once the finger has moved this far. */
  after(moved: Point): Box;
}

/** Lies over a sheet. A drag draws a box, moves one, or resizes the selected one by a corner. */
export function CoverLayer(layer: CoverLayerProps): ReactNode {
  const { size, boxes, selected, onSelect, onPut, onDragging } = layer;
  const styles = useStyles();
  const [drag, setDrag] = useState<Grip & { pageX: number; pageY: number; box?: Box }>();

  function begin({ nativeEvent }: GestureResponderEvent): boolean {
    const { locationX, locationY, pageX, pageY } = nativeEvent;
    const grip = gripAt({ x: locationX / size.width, y: locationY / size.height }, layer);
    setDrag({ ...grip, pageX, pageY });
    onSelect(boxes[grip.index] && grip.index);
    onDragging(true);
    // Keeps Android's scroll view from taking the gesture.
    return true;
  }

  function draggedBox({ nativeEvent }: GestureResponderEvent): Box | undefined {
    if (!drag) return undefined;
    const [x, y] = [nativeEvent.pageX - drag.pageX, nativeEvent.pageY - drag.pageY];
    if (!drag.box && Math.hypot(x, y) < SLOP) return undefined;
    return drag.after({ x: x / size.width, y: y / size.height });
  }

  function end(box?: Box): void {
    if (drag && box) onPut(drag.index, box);
    setDrag(undefined);
    onDragging(false);
  }

  const shown = drag?.box ? Object.assign([...boxes], { [drag.index]: drag.box }) : boxes;
  const outlined = shown[selected ?? -1];
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={(event) => drag && setDrag({ ...drag, box: draggedBox(event) })}
      onResponderRelease={(event) => end(draggedBox(event))}
      onResponderTerminate={() => end(drag?.box)}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {shown.map((box, index) => (
        <View
          key={index}
          accessible
          role="button"
          tabIndex={0}
          aria-label={t('detail.safeCopy.box', { number: index + 1 })}
          accessibilityActions={(Object.keys(NUDGES) as Nudge[]).map((name) => ({
            name,
            label: t(`detail.safeCopy.nudge.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const [x, y, resizing] = NUDGES[nativeEvent.actionName as Nudge];
            onPut(index, nudged(box, { x, y }, resizing));
          }}
          onFocus={() => onSelect(index)}
          style={[styles.box, placed(box)]}
        />
      ))}
      {outlined && (
        <View style={[styles.selection, placed(outlined)]}>
          <View style={styles.outline} />
          <View style={[styles.handle, styles.start]} />
          <View style={[styles.handle, styles.end]} />
        </View>
      )}
    </View>
  );
}

/** What a finger at this place takes hold of. */
function gripAt(place: Point, { size, boxes, selected = -1 }: CoverLayerProps): Grip {
  const pointsTo = (x: number, y: number): number =>
    Math.hypot((place.x - x) * size.width, (place.y - y) * size.height);

  const chosen = boxes[selected];
  if (chosen) {
    const { x, y, width, height } = chosen;
    const [start, end] = [pointsTo(x, y), pointsTo(x + width, y + height)];
    // The middle of a small box still moves it.
    const reach = Math.min(TOUCH_TARGET / 2, pointsTo(x + width / 2, y + height / 2));
    if (Math.min(start, end) < reach) {
      return {
        index: selected,
        after: (by) => resizedBy(chosen, by, start < end ? 'start' : 'end'),
      };
    }
  }

  const [slopX, slopY] = [SLOP / size.width, SLOP / size.height];
  const touched = boxes.findLast(
    ({ x, y, width, height }) =>
      Math.abs(place.x - x - width / 2) < width / 2 + slopX &&
      Math.abs(place.y - y - height / 2) < height / 2 + slopY,
  );
  if (touched) return { index: boxes.indexOf(touched), after: (by) => movedBy(touched, by) };
  return {
    index: boxes.length,
    after: (by) => boxBetween(place, { x: place.x + by.x, y: place.y + by.y }),
  };
}

function placed({ x, y, width, height }: Box): ViewStyle {
  return {
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

// Known to browsers alone, where a finger would otherwise scroll the screen.
const DRAWING_SURFACE: object = { touchAction: 'none', cursor: 'crosshair', userSelect: 'none' };

const useStyles = makeStyles((colors) => ({
  // The only target, since a phone gives a touch's place within whichever view it hit.
  layer: { pointerEvents: 'box-only', ...DRAWING_SURFACE },
  box: { position: 'absolute', backgroundColor: '#000000' },
  selection: { position: 'absolute' },
  outline: {
    flex: 1,
    margin: -3,
    borderWidth: 2,
    borderRadius: 3,
    borderColor: colors.accent,
  },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  start: { left: -HANDLE + 4, top: -HANDLE + 4 },
  end: { right: -HANDLE + 4, bottom: -HANDLE + 4 },
}));
