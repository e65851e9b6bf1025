import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  SectionList,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { formatNumber } from '@/language';
import { SectionHeading, space } from '@/ui';
import { CardCell, type RowRenderer } from './CardCell';
import { FastScrollContext, useFastScroll } from './fastScroll';

/** The height of a row without extra lines, with its divider. */
const MIN_CELL_HEIGHT = 76;
const ROW_COUNT_BEFORE_LAYOUT = 12;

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
 * because in a browser that would shuffle the order in which keys and screen readers meet them.
 */
export function CardList<Item extends { id: string }>({
  sections,
  renderRow,
  subject,
  skipOverscan,
  header,
  footer,
}: CardListProps<Item>): ReactNode {
  const list = useRef<SectionList<Item, CardSection<Item>>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [viewportRowCount, setViewportRowCount] = useState(ROW_COUNT_BEFORE_LAYOUT);
  const { isFastScrolling, trackScroll } = useFastScroll();

  const scrollToTop = useEffectEvent(() => {
    // In a browser, scrollTo forces a layout in the task that rendered the rows.
    if (isScrolled) list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  });
  useEffect(() => scrollToTop(), [subject]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In a browser, the height is 0 while another screen covers the list.
    if (layout.height > 0) setViewportRowCount(Math.ceil(layout.height / MIN_CELL_HEIGHT));
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = event.nativeEvent.contentOffset.y;
    setIsScrolled(offset > 0);
    trackScroll(offset, event.timeStamp);
  }

  return (
    <FastScrollContext value={isFastScrolling}>
      <SectionList<Item, CardSection<Item>>
        ref={list}
        sections={sections.filter(({ data }) => data.length > 0)}
        // A keystroke can replace every row of a filtered list. Index keys update them in place.
        keyExtractor={(item, index) => (subject ? String(index) : item.id)}
        renderSectionHeader={({ section: { title, data } }) => (
          <View style={styles.heading}>
            {!!title && <SectionHeading title={title} note={formatNumber(data.length)} />}
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <CardCell
            item={item}
            sectionKey={section.key}
            index={index}
            isLast={index === section.data.length - 1}
            renderRow={renderRow}
          />
        )}
        onLayout={handleLayout}
        onScroll={handleScroll}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        // These rows stay mounted, so a keystroke renders them even if the keyboard covers them.
        initialNumToRender={viewportRowCount}
        maxToRenderPerBatch={6}
        updateCellsBatchingPeriod={16}
        windowSize={skipOverscan && !isScrolled ? 1 : 5}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </FastScrollContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.l },
  heading: { paddingBottom: space.m },
});
