import { useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { VirtualListProps } from './VirtualList';
import { visibleOnlyObservers } from './visibleOnlyObservers';

const OVERSCAN_ITEM_COUNT = 6;
/** The Tab key needs the next item to be mounted. */
const MIN_OVERSCAN_ITEM_COUNT = 1;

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
  const [headerHeight, setHeaderHeight] = useState(0);
  // eslint-disable-next-line react-hooks/incompatible-library -- The app has no React Compiler.
  const virtualizer = useVirtualizer({
    ...visibleOnlyObservers,
    count,
    getScrollElement: (): Element | null => scroller.current,
    estimateSize: () => typicalItemHeight,
    initialRect: { width: window.innerWidth, height: window.innerHeight },
    scrollMargin: headerHeight,
    overscan: skipOverscan ? MIN_OVERSCAN_ITEM_COUNT : OVERSCAN_ITEM_COUNT,
    // Renders new items in a task of their own, not in the one that paints the frame.
    useFlushSync: false,
  });
  useImperativeHandle(ref, () => ({ scrollToTop: () => virtualizer.scrollToOffset(0) }));

  function handleHeaderLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setHeaderHeight(layout.height);
  }

  const items = virtualizer.getVirtualItems();
  const firstItem = items[0];
  const lastItem = items.at(-1);
  const paddingTop = firstItem && firstItem.start - headerHeight;
  const paddingBottom = lastItem && headerHeight + virtualizer.getTotalSize() - lastItem.end;

  return (
    // Not ScrollView: it replaces the element's `scrollTo`, which the virtualizer calls.
    <div
      ref={scroller}
      onScroll={({ currentTarget, timeStamp }) => onScroll(currentTarget.scrollTop, timeStamp)}
      style={SCROLLER_STYLE}
    >
      <View style={contentStyle}>
        <View onLayout={handleHeaderLayout}>{header}</View>
        {/* The virtualizer anchors the scroll position, so the browser must not do so too. */}
        <div style={{ paddingTop, paddingBottom, overflowAnchor: 'none' }}>
          {items.map(({ index }) => (
            <MeasuredItem
              key={getKey(index)}
              index={index}
              renderItem={renderItem}
              measure={virtualizer.measureElement}
            />
          ))}
        </div>
        {footer}
      </View>
    </div>
  );
}

interface MeasuredItemProps extends Pick<VirtualListProps, 'renderItem'> {
  index: number;
  measure(element: Element | null): void;
}

const MeasuredItem = memo(function MeasuredItem({
  index,
  renderItem,
  measure,
}: MeasuredItemProps): ReactNode {
  return (
    // A new ref function measures the element again when it moves to another index.
    <div ref={(element) => measure(element)} data-index={index} style={ITEM_STYLE}>
      {renderItem(index)}
    </div>
  );
});
