import { Image } from 'expo-image';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { Size } from '@/model/geometry';
import type { WheelTurn } from '@/model/ports/sharing';
import { pictureKey, sheetPicture } from '@/vault/sheetPictures';
import { useVault } from '../shared/vaultContext';
import { useViews } from '../shared/viewsContext';
import { Paper, PRIVATE_IMAGE } from './Paper';
import type { Leafing, SheetOfFile } from './useLeafing';
import { usePicture } from './usePicture';
import { DRAWN_LONG_SIDE, type SheetImage } from './useSheetImage';

/** A double tap goes straight to it. */
const MOST_ZOOM = 4;
const LEAST_ZOOMED = 1.01;
const SWIPE_POINTS = 48;
const SETTLE_MS = 120;
/** A trackpad keeps sending turns after the fingers have left it. */
const MS_BETWEEN_SHEETS = 350;

export interface ZoomHandle {
  zoomBy(factor: number): void;
  /** Returns false where the sheet's edge is in view already. */
  panBy(x: number, y: number): boolean;
}

export interface ZoomedSheetProps {
  leafing: Leafing;
  image: SheetImage;
  room: Size;
  ref: Ref<ZoomHandle>;
}

/** What is in view, in points of the unzoomed sheet. */
type Part = ReturnType<ResumableZoomRefType['getVisibleRect']> & { scale: number };

export function ZoomedSheet({ leafing, image, room, ref }: ZoomedSheetProps): ReactNode {
  const { KeysAndWheel } = useViews();
  const { sheets, index, current, goTo } = leafing;
  const zoom = useRef<ResumableZoomRefType>(null);
  const [moves, setMoves] = useState(0);
  const [part, setPart] = useState<Part>();
  const lastScroll = useRef({ at: -Infinity, upTo: -1 });
  const moved = (): void => setMoves((before) => before + 1);
  const zoomed = (): boolean => (zoom.current?.getState().scale ?? 1) > LEAST_ZOOMED;

  useEffect(() => {
    const timer = setTimeout(() => {
      const view = zoom.current;
      if (view && image.ready) setPart({ ...view.getVisibleRect(), scale: view.getState().scale });
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [moves, image.ready, room]);

  useEffect(() => {
    const view = zoom.current;
    // A sheet is entered at its top, unless the wheel came up to it from below.
    const translateY = lastScroll.current.upTo === index ? -Infinity : Infinity;
    if (image.ready) view?.setTransformState({ ...view.getState(), translateY }, false);
  }, [image.ready, index]);

  /** What lies under the point, which counts from the room's middle, stays there. */
  function zoomBy(factor: number, x = 0, y = 0): void {
    const before = zoom.current?.getState();
    if (!before) return;
    const scale = Math.min(Math.max(before.scale * factor, 1), MOST_ZOOM);
    const growth = scale / before.scale;
    const translateX = x - (x - before.translateX) * growth;
    const translateY = y - (y - before.translateY) * growth;
    zoom.current?.setTransformState({ scale, translateX, translateY }, false);
    moved();
  }

  function panBy(x: number, y: number): boolean {
    const view = zoom.current;
    if (!view) return false;
    const { scale, translateX, translateY } = view.getState();
    view.setTransformState(
      { scale, translateX: translateX - x, translateY: translateY - y },
      false,
    );
    moved();
    const after = view.getState();
    return after.translateX !== translateX || after.translateY !== translateY;
  }

  /** The wheel reads through a PDF of several sheets, and zooms anything else. */
  function answerWheel({ x, y, deltaX, deltaY, zooming }: WheelTurn): void {
    if (zooming || current.file.kind === 'image' || sheets.length === 1) {
      // A pinch sends small steps, and a wheel's notch about a hundred.
      zoomBy(Math.exp(-Math.sign(deltaY) * Math.min(Math.abs(deltaY) / 100, 0.25)), x, y);
      return;
    }
    const at = performance.now();
    if (panBy(deltaX, deltaY)) lastScroll.current.at = at;
    else if (Math.abs(deltaY) > 10 && at - lastScroll.current.at > MS_BETWEEN_SHEETS) {
      lastScroll.current = { at, upTo: deltaY < 0 ? index - 1 : -1 };
      goTo(index + Math.sign(deltaY));
    }
  }

  useImperativeHandle(ref, () => ({ zoomBy, panBy }));

  return (
    <KeysAndWheel onWheel={answerWheel}>
      <GestureHandlerRootView style={room}>
        <ResumableZoom
          ref={zoom}
          extendGestures
          maxScale={MOST_ZOOM}
          onGestureEnd={moved}
          // The library's own swipe counts only if it is over within 175 ms.
          onPanEnd={({ translationX: x, translationY: y }) => {
            const distance = Math.abs(x) > Math.abs(y) ? x : y;
            if (!zoomed() && Math.abs(distance) > SWIPE_POINTS) goTo(index - Math.sign(distance));
          }}
        >
          <Paper image={image} number={index + 1} room={room}>
            {(size) =>
              part &&
              image.ready &&
              !image.original &&
              pixelsAcross(size, part.scale) > DRAWN_LONG_SIDE * 1.1 && (
                <SharpPart sheet={current} size={size} part={part} />
              )
            }
          </Paper>
        </ResumableZoom>
      </GestureHandlerRootView>
    </KeysAndWheel>
  );
}

function pixelsAcross({ width, height }: Size, scale: number): number {
  return PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height) * scale);
}

/** Draws the part in view again with the screen's own pixels, so memory never grows with the zoom. */
function SharpPart({
  sheet,
  size,
  part,
}: {
  sheet: SheetOfFile;
  size: Size;
  part: Part;
}): ReactNode {
  const vault = useVault();
  const { source } = sheet.file;
  // On whole points: a browser would round the place, and the zoom would magnify the gap.
  const [left, top] = [Math.floor(Math.max(part.x, 0)), Math.floor(Math.max(part.y, 0))];
  const width = Math.min(Math.ceil(part.width) + 1, size.width - left);
  const height = Math.min(Math.ceil(part.height) + 1, size.height - top);
  const options = {
    sheet: sheet.sheet,
    longSide: pixelsAcross({ width, height }, part.scale),
    region: {
      x: left / size.width,
      y: top / size.height,
      width: width / size.width,
      height: height / size.height,
    },
  };
  const { uri, current } = usePicture(pictureKey(source, options), (passed) =>
    sheetPicture(vault, source, options, passed),
  );

  if (!uri || !current) return null;
  return (
    <Image
      {...PRIVATE_IMAGE}
      source={uri}
      accessibilityLabel=""
      allowDownscaling={false}
      contentFit="fill"
      style={[styles.part, { left, top, width, height }]}
    />
  );
}

const styles = StyleSheet.create({ part: { position: 'absolute' } });
