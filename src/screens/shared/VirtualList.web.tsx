import {
  Fragment,
  memo,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { isCovered, useListVirtualizer } from './useListVirtualizer';
import type { VirtualListProps } from './VirtualList';

const OVERSCAN_ITEM_COUNT = 6;

const SCROLLER_STYLE: CSSProperties = {
  flex: 1,
  overflow: 'hidden auto',
  willChange: 'scroll-position',
};
/** Keeps the margins of an item inside its measured height. */
const ITEM_STYLE: CSSProperties = { display: 'flow-root' };

/**
 * react-native-web's VirtualizedList forces a layout to measure each item, and its scrollbar spans
 * only the items that it has measured.
 */
export function VirtualList({
  count,
  getKey,
  renderItem,
  typicalItemHeight,
  skipOverscan,
  header,
  footer,
  contentStyle,
  onScroll,
  ref,
}: VirtualListProps): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const isScrollToTopPending = useRef(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const virtualizer = useListVirtualizer(scroller, {
    count,
    estimateSize: () => typicalItemHeight,
    scrollMargin: headerHeight,
    overscan: skipOverscan ? 0 : OVERSCAN_ITEM_COUNT,
  });

  function scrollToTop(): void {
    // A covered element ignores scrolling, so that waits for its next layout.
    isScrollToTopPending.current = isCovered(scroller.current);
    if (!isScrollToTopPending.current) virtualizer.scrollToOffset(0);
  }
  useImperativeHandle(ref, () => ({ scrollToTop }));

  function handleHeaderLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0) return;
    setHeaderHeight(layout.height);
    if (isScrollToTopPending.current) scrollToTop();
  }

  const items = virtualizer.getVirtualItems();
  const listEnd = headerHeight + virtualizer.getTotalSize();

  return (
    // Not ScrollView: it replaces the element's `scrollTo`, which the virtualizer calls.
    <div
      ref={scroller}
      onScroll={({ currentTarget, timeStamp }) => onScroll(currentTarget.scrollTop, timeStamp)}
      style={SCROLLER_STYLE}
    >
      <View style={contentStyle}>
        <View onLayout={handleHeaderLayout}>{header}</View>
        {items.map(({ index, start }, position) => (
          <Fragment key={getKey(index)}>
            <Spacer height={start - (items[position - 1]?.end ?? headerHeight)} />
            <MeasuredItem
              index={index}
              renderItem={renderItem}
              measureElement={virtualizer.measureElement}
            />
          </Fragment>
        ))}
        <Spacer height={listEnd - (items.at(-1)?.end ?? headerHeight)} />
        {footer}
      </View>
    </div>
  );
}

/** Stands in for unmounted items. It changes as they mount, so it must not be the scroll anchor. */
function Spacer({ height }: { height: number }): ReactNode {
  return height >= 1 && <div style={{ height, overflowAnchor: 'none' }} />;
}

interface MeasuredItemProps extends Pick<VirtualListProps, 'renderItem'> {
  index: number;
  measureElement(element: Element | null): void;
}

const MeasuredItem = memo(function MeasuredItem({
  index,
  renderItem,
  measureElement,
}: MeasuredItemProps): ReactNode {
  return (
    // A new ref function measures the element again when it moves to another index.
    <div ref={(element) => measureElement(element)} data-index={index} style={ITEM_STYLE}>
      {renderItem(index)}
    </div>
  );
});
