import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, makeStyles, radius, space } from '@/ui';
import { THUMBNAIL_WIDTH } from './Thumbnail';

export type RowRenderer<Item> = (item: Item, sectionKey: string, index: number) => ReactNode;

interface CardCellProps<Item> {
  item: Item;
  sectionKey: string;
  index: number;
  isLast: boolean;
  renderRow: RowRenderer<Item>;
}

function Cell<Item>({
  item,
  sectionKey,
  index,
  isLast,
  renderRow,
}: CardCellProps<Item>): ReactNode {
  const styles = useStyles();
  const isFirst = index === 0;
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider inset={THUMBNAIL_WIDTH + 2 * space.m} />}
      {renderRow(item, sectionKey, index)}
    </View>
  );
}

/**
 * One row's part of a card. Memoized, because a scrolling list can call `renderItem` again for
 * every mounted cell. The cast restores the type parameter that `memo` drops.
 */
export const CardCell = memo(Cell) as typeof Cell;

const useStyles = makeStyles((colors) => ({
  cell: { backgroundColor: colors.surface },
  first: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    overflow: 'hidden',
    marginBottom: space.m,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
