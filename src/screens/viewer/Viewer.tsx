import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatFileSize, joinFacts, t } from '@/language';
import { IconButton, makeStyles, radius, space, Text } from '@/ui';
import { useViews } from '../shared/viewsContext';
import { DevicePdf } from './DevicePdf';
import { FullScreen } from './FullScreen';
import { FileProblem } from './PageProblem';
import { Pager, SheetCount } from './Pager';
import { Room } from './Room';
import { PEEK_MARGIN, SheetStrip } from './SheetStrip';
import { useLeafing, type Leafing } from './useLeafing';
import type { ViewedFile } from './useViewedFiles';

interface ViewerProps {
  /** At least one. */
  files: ViewedFile[];
  /** Heads the full screen. */
  title: string;
  /** Shows only the top of a sheet. */
  peek?: boolean;
  /** The first sheet's thumbnail. */
  placeholder?: string;
  /** Stands under a sheet, in place of its file's kind and size. */
  captionOf?: (fileIndex: number) => string | undefined;
  style?: StyleProp<ViewStyle>;
}

export function useViewerLeafing(files: ViewedFile[]): Leafing {
  return useLeafing(files, useViews().PdfView ? 'view' : 'engine');
}

/** Photos and PDFs in a frame. A tap opens them full screen. */
export function Viewer({
  files,
  title,
  peek,
  placeholder,
  captionOf,
  style,
}: ViewerProps): ReactNode {
  const styles = useStyles();
  const { PdfView } = useViews();
  const leafing = useViewerLeafing(files);
  const [fullScreen, setFullScreen] = useState(false);
  const { file, fileIndex } = leafing.current;
  const failed = !!leafing.errorOf(file);
  const enlarge = (): void => setFullScreen(true);
  const caption =
    captionOf?.(fileIndex) ??
    joinFacts(t(`detail.viewer.kind.${file.kind}`), formatFileSize(file.sizeBytes));

  return (
    <View style={[styles.frame, style]}>
      {failed ? (
        <FileProblem leafing={leafing} />
      ) : (
        <Room style={peek ? styles.peek : styles.whole}>
          {(size) => {
            // Hidden anyway, and it would draw every sheet that the full screen leafs through.
            if (fullScreen) return null;
            if (!PdfView || file.kind !== 'pdf') {
              return <SheetStrip {...{ leafing, size, peek, placeholder }} onPress={enlarge} />;
            }
            return (
              <Pressable
                role="img"
                aria-label={t('detail.viewer.page', { number: leafing.index + 1 })}
                onPress={enlarge}
                style={[size, styles.pdf, peek && styles.pdfPeek]}
              >
                <DevicePdf leafing={leafing} />
              </Pressable>
            );
          }}
        </Room>
      )}
      {peek && !failed ? (
        <View style={styles.corners}>
          <View style={styles.count}>
            {leafing.sheets.length > 1 && <SheetCount {...leafing} />}
          </View>
          <IconButton
            icon={Maximize}
            color="muted"
            label={t('detail.viewer.fullScreen')}
            onPress={enlarge}
          />
        </View>
      ) : (
        <View style={styles.bar}>
          <Text variant="label" color="muted" numberOfLines={1} style={styles.caption}>
            {caption}
          </Text>
          <Pager {...leafing} />
          {!failed && (
            <IconButton
              icon={Maximize}
              color="accent"
              label={t('detail.viewer.fullScreen')}
              onPress={enlarge}
            />
          )}
        </View>
      )}
      {fullScreen && (
        <FullScreen title={title} leafing={leafing} onClose={() => setFullScreen(false)} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { backgroundColor: colors.fill, borderRadius: radius.card, overflow: 'hidden' },
  peek: { minHeight: 148 },
  whole: { minHeight: 280 },
  pdf: { pointerEvents: 'box-only', paddingTop: space.l, paddingHorizontal: space.l },
  pdfPeek: { paddingHorizontal: PEEK_MARGIN },
  corners: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  count: {
    marginLeft: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
  caption: { flex: 1, minWidth: 72 },
}));
