import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { lazy, Suspense, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import type { KeyPress } from '@/model/ports/sharing';
import { IconButton, Overlay, Screen, space, useColors } from '@/ui';
import { pictureKey } from '@/vault/sheetPictures';
import { useViews } from '../shared/viewsContext';
import { ARROWS } from './arrows';
import { DevicePdf } from './DevicePdf';
import { FileProblem, PageProblem } from './PageProblem';
import { Pager } from './Pager';
import { Paper } from './Paper';
import { Room } from './Room';
import type { Leafing } from './useLeafing';
import { useSheetImage } from './useSheetImage';
import type { ZoomedSheetProps, ZoomHandle } from './ZoomedSheet';

// The gesture libraries are too large for the first screen.
const ZoomedSheet = lazy(async () => ({ default: (await import('./ZoomedSheet')).ZoomedSheet }));

const ZOOM_STEP = 1.6;
const PAN_STEP = 80;
const ZOOM_KEYS: Record<string, number> = {
  '+': ZOOM_STEP,
  '=': ZOOM_STEP,
  '-': 1 / ZOOM_STEP,
  0: 0,
};

interface FullScreenProps {
  title: string;
  leafing: Leafing;
  onClose(): void;
}

export function FullScreen({ title, leafing, onClose }: FullScreenProps): ReactNode {
  const { KeysAndWheel, PdfView } = useViews();
  const backgroundColor = useColors().fill;
  const zoom = useRef<ZoomHandle>(null);
  const { sheets, index, current, goTo } = leafing;
  const failed = !!leafing.errorOf(current.file);
  const drawn = !failed && !(PdfView && current.file.kind === 'pdf');

  function answerKey({ key, command }: KeyPress): boolean {
    if (command) return false;
    const factor = ZOOM_KEYS[key];
    const arrow = ARROWS[key];
    const sheet = { PageUp: index - 1, PageDown: index + 1, Home: 0, End: sheets.length - 1 }[key];
    if (factor !== undefined) zoom.current?.zoomBy(factor);
    else if (sheet !== undefined) goTo(sheet);
    else if (!arrow) return false;
    else if (!zoom.current?.panBy(arrow.x * PAN_STEP, arrow.y * PAN_STEP)) {
      goTo(index + arrow.x + arrow.y);
    }
    return true;
  }

  return (
    <Overlay label={title} onClose={onClose}>
      <Screen wide scrolls={false} title={title} leave="close" onLeave={onClose}>
        <KeysAndWheel onKey={answerKey}>
          <View style={[styles.stage, { backgroundColor }]}>
            {failed && <FileProblem leafing={leafing} />}
            {!failed && !drawn && <DevicePdf leafing={leafing} />}
            {drawn && (
              <Room>
                {(room) => (
                  <DrawnSheet
                    // By file, so that a PDF keeps its zoom from sheet to sheet.
                    key={pictureKey(current.file.source)}
                    ref={zoom}
                    leafing={leafing}
                    room={room}
                  />
                )}
              </Room>
            )}
          </View>
        </KeysAndWheel>
        <View style={styles.bar}>
          <Pager {...leafing} />
          {drawn && (
            <View style={styles.buttons}>
              <IconButton
                icon={ZoomOut}
                color="accent"
                label={t('detail.viewer.zoomOut')}
                onPress={() => zoom.current?.zoomBy(1 / ZOOM_STEP)}
              />
              <IconButton
                icon={ZoomIn}
                color="accent"
                label={t('detail.viewer.zoomIn')}
                onPress={() => zoom.current?.zoomBy(ZOOM_STEP)}
              />
            </View>
          )}
        </View>
      </Screen>
    </Overlay>
  );
}

function DrawnSheet(props: Omit<ZoomedSheetProps, 'image'>): ReactNode {
  const { leafing, room } = props;
  const image = useSheetImage(leafing.current);
  if (image.error) return <PageProblem {...image} />;
  return (
    <Suspense fallback={<Paper image={image} number={leafing.index + 1} room={room} />}>
      <ZoomedSheet {...props} image={image} />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xl,
    paddingVertical: space.xs,
  },
  buttons: { flexDirection: 'row' },
});
