import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  VirtualizedList,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const ITEM_COUNT_BEFORE_LAYOUT = 12;

export interface VirtualListHandle {
  scrollToTop(): void;
}

export interface VirtualListProps {
  count: number;
  getKey(index: number): string;
  renderItem(index: number): ReactElement;
  /** Items are measured, and can be taller. */
  typicalItemHeight: number;
  /** Mounts as few items outside the viewport as possible. */
  skipOverscan?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
  onScroll(offset: number, timestampMs: number): void;
  ref?: Ref<VirtualListHandle>;
}

/** A scrolling list that mounts only the items near the viewport. */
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
  const list = useRef<VirtualizedList<number>>(null);
  const [viewportItemCount, setViewportItemCount] = useState(ITEM_COUNT_BEFORE_LAYOUT);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewportItemCount(Math.max(1, Math.ceil(layout.height / typicalItemHeight)));
  }

  return (
    <VirtualizedList<number>
      ref={list}
      data={count}
      getItemCount={() => count}
      getItem={(_count, index) => index}
      keyExtractor={getKey}
      renderItem={({ index }) => renderItem(index)}
      onLayout={handleLayout}
      onScroll={({ nativeEvent, timeStamp }) => onScroll(nativeEvent.contentOffset.y, timeStamp)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // These items stay mounted, so a keystroke renders them even if the keyboard covers them.
      initialNumToRender={viewportItemCount}
      maxToRenderPerBatch={6}
      updateCellsBatchingPeriod={16}
      windowSize={skipOverscan ? 1 : 5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}
