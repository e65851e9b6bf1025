import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { categoryWithId } from '@/model/category';
import type { Document } from '@/model/document';
import { Icon, makeStyles, radius, ThumbnailImage } from '@/ui';
import { categoryIcon } from './categoryIcon';
import { useThumbnail } from './useThumbnail';
import { useSnapshot } from './vaultContext';

export const THUMBNAIL_WIDTH = 44;

/** A document's first page, or its category's icon if it has no page that can be rendered. */
export const Thumbnail = memo(function Thumbnail({
  document,
  small,
}: {
  document: Document;
  small?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { uri, isLoading } = useThumbnail(document.id, document.pages[0]);
  const category = useSnapshot(({ categories }) => categoryWithId(categories, document.categoryId));
  return (
    <View aria-hidden style={[styles.frame, small && styles.small]}>
      {uri !== undefined && <ThumbnailImage uri={uri} recyclingKey={document.id} />}
      {uri === undefined && !isLoading && (
        <Icon icon={categoryIcon(category)} size={small ? 13 : 22} color="muted" />
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  frame: {
    width: THUMBNAIL_WIDTH,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  small: { width: 22, maxWidth: '100%', height: 28, borderRadius: radius.thumbnail / 2 },
}));
