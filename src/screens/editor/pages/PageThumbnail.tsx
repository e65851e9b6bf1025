import { Image } from 'expo-image';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasCode } from '@/model/errors';
import type { Page } from '@/model/page';
import { Icon, makeStyles, memoWithStableHandlers, radius } from '@/ui';
import { useDrawing } from './useDrawing';

const UPRIGHT_PAPER = 0.72;
const LYING_CARD = 1.6;

interface PageThumbnailProps {
  page: Page;
  height: number;
  /** Otherwise it follows the page's shape. */
  width?: number;
}

export const PageThumbnail = memoWithStableHandlers(function PageThumbnail({
  page,
  height,
  width,
}: PageThumbnailProps): ReactNode {
  const styles = useStyles();
  const { uri, error, aspectRatio = UPRIGHT_PAPER } = useDrawing(page);
  const shape = Math.min(LYING_CARD, Math.max(UPRIGHT_PAPER, aspectRatio));
  return (
    <View aria-hidden style={[styles.paper, { height, width: width ?? height * shape }]}>
      {uri ? (
        <Image alt="" source={uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={hasCode(error, 'pdf-needs-password') ? FileLock : FileText} color="muted" />
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.surface,
  },
}));
