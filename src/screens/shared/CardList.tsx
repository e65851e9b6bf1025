import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import { formatNumber } from '@/language';
import { Divider, makeStyles, radius, SectionHeading, space } from '@/ui';
import { THUMBNAIL_WIDTH } from './Thumbnail';

export interface CardSection<Item> {
  key: string;
  title?: string;
  data: readonly Item[];
}

interface CardListProps<Item> {
  /** An empty section is left out. */
  sections: CardSection<Item>[];
  renderRow(item: Item, sectionKey: string, index: number): ReactNode;
  /** Names what is listed. When it changes, the list goes back to its top. */
  subject?: string;
  header?: ReactElement;
  footer?: ReactElement;
}

/**
 * A virtual list whose sections look like cards. It does not recycle rows as FlashList does,
 * because in a browser that would shuffle the order in which keys and screen readers meet them.
 */
export function CardList<Item extends { id: string }>({
  sections,
  renderRow,
  subject,
  header,
  footer,
}: CardListProps<Item>): ReactNode {
  const styles = useStyles();
  const list = useRef<SectionList<Item, CardSection<Item>>>(null);
  const scrolled = useRef(false);
  useEffect(() => {
    // Scrolling makes a browser lay the new rows out at once, in the same task that made them.
    if (scrolled.current) list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [subject]);

  return (
    <SectionList<Item, CardSection<Item>>
      ref={list}
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(item) => item.id}
      renderSectionHeader={({ section: { title, data } }) => (
        <View style={styles.heading}>
          {!!title && <SectionHeading title={title} note={formatNumber(data.length)} />}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.first,
            index === section.data.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <Divider inset={THUMBNAIL_WIDTH + 2 * space.m} />}
          {renderRow(item, section.key, index)}
        </View>
      )}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={12}
      maxToRenderPerBatch={6}
      updateCellsBatchingPeriod={16}
      // Each keystroke of a search can replace every mounted row, so a filtered list mounts fewer.
      windowSize={subject ? 3 : 5}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  content: { paddingHorizontal: space.l },
  heading: { paddingBottom: space.m },
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: space.m,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
