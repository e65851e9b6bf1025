import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/language';
import { SectionHeading, space } from '@/ui';
import { CardCell, type RowRenderer } from './CardCell';
import { FastScrollContext, useFastScroll } from './fastScroll';
import { VirtualList, type VirtualListHandle } from './VirtualList';

/** The height of a row without extra lines, with its divider. */
const TYPICAL_CELL_HEIGHT = 76;

export interface CardSection<Item> {
  key: string;
  title?: string;
  data: readonly Item[];
}

interface CardListProps<Item> {
  /** An empty section is left out. */
  sections: CardSection<Item>[];
  renderRow: RowRenderer<Item>;
  /** Names what is listed. When it changes, the list goes back to its top. */
  subject?: string;
  /** Mounts no extra rows below the viewport until the list is scrolled. For rapidly changing data. */
  skipOverscan?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
}

/**
 * A virtual list whose sections look like cards. It does not recycle rows as FlashList does,
 * because that would shuffle the order in which keys and screen readers meet them.
 */
export function CardList<Item extends { id: string }>({
  sections,
  renderRow,
  subject,
  skipOverscan,
  header,
  footer,
}: CardListProps<Item>): ReactNode {
  const list = useRef<VirtualListHandle>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const { isFastScrolling, trackScroll } = useFastScroll();
  const listedSections = sections.filter(({ data }) => data.length > 0);

  const scrollToTop = useEffectEvent(() => {
    // In a browser, scrolling forces a layout in the task that rendered the rows.
    if (isScrolled) list.current?.scrollToTop();
  });
  useEffect(() => scrollToTop(), [subject]);

  function handleScroll(offset: number, timestampMs: number): void {
    setIsScrolled(offset > 0);
    trackScroll(offset, timestampMs);
  }

  function getKey(listIndex: number): string {
    const { section, rowIndex, item } = locateCell(listedSections, listIndex);
    // A keystroke can replace every row of a filtered list. Index keys update them in place.
    return `${section.key}:${item && !subject ? item.id : rowIndex}`;
  }

  function renderCell(listIndex: number): ReactElement {
    const { section, rowIndex, item } = locateCell(listedSections, listIndex);
    const { key, title, data } = section;
    return item ? (
      <CardCell
        item={item}
        sectionKey={key}
        index={rowIndex}
        isLast={rowIndex === data.length - 1}
        renderRow={renderRow}
      />
    ) : (
      <View style={styles.heading}>
        {!!title && <SectionHeading title={title} note={formatNumber(data.length)} />}
      </View>
    );
  }

  return (
    <FastScrollContext value={isFastScrolling}>
      <VirtualList
        ref={list}
        count={listedSections.reduce((count, { data }) => count + 1 + data.length, 0)}
        getKey={getKey}
        renderItem={renderCell}
        typicalItemHeight={TYPICAL_CELL_HEIGHT}
        skipOverscan={skipOverscan && !isScrolled}
        header={header}
        footer={footer}
        onScroll={handleScroll}
        contentStyle={styles.content}
      />
    </FastScrollContext>
  );
}

/** Each section is a heading followed by its rows. The heading has `rowIndex` -1 and no `item`. */
function locateCell<Item>(
  sections: CardSection<Item>[],
  listIndex: number,
): { section: CardSection<Item>; rowIndex: number; item?: Item } {
  let rowIndex = listIndex - 1;
  for (const section of sections) {
    if (rowIndex < section.data.length) return { section, rowIndex, item: section.data[rowIndex] };
    rowIndex -= 1 + section.data.length;
  }
  throw new RangeError(`listIndex ${listIndex} is past the last section`);
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l },
  heading: { paddingBottom: space.m },
});
