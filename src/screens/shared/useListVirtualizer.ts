import {
  defaultRangeExtractor,
  observeElementOffset,
  observeElementRect,
  useVirtualizer,
  type Range,
  type Virtualizer,
  type VirtualizerOptions,
} from '@tanstack/react-virtual';
import type { RefObject } from 'react';
import { Dimensions } from 'react-native';

type Options = VirtualizerOptions<Element, Element>;

/** In a browser, every size and offset of `element` is 0 while another screen covers it. */
export function isCovered(element: Element | null): boolean {
  return element?.clientWidth === 0;
}

/** With these, a covered list keeps its scroll position and its items. */
const VISIBLE_ONLY_OBSERVERS = {
  observeElementRect: (virtualizer, onChange) =>
    observeElementRect(virtualizer, (rect) => {
      if (rect.width > 0) onChange(rect);
    }),

  observeElementOffset: (virtualizer, onChange) =>
    observeElementOffset(virtualizer, (offset, isScrolling) => {
      const { scrollElement, scrollOffset } = virtualizer;
      onChange(isCovered(scrollElement) ? (scrollOffset ?? 0) : offset, isScrolling);
    }),

  measureElement(element, entry, { indexFromElement, itemSizeCache, options }) {
    const index = indexFromElement(element);
    // Without an entry, reading the height would force a layout. The observer reports it later.
    return entry?.contentRect.height || itemSizeCache.get(index) || options.estimateSize(index);
  },
} satisfies Partial<Options>;

/** Adds the focused item to `range`, because unmounting it would drop the keyboard's focus. */
function listMountedIndexes(range: Range, scroller: Element | null): number[] {
  const indexes = defaultRangeExtractor(range);
  const focusedItem = scroller?.querySelector<HTMLElement>('[data-index]:focus-within');
  if (!focusedItem) return indexes;
  return [...new Set([...indexes, Number(focusedItem.dataset.index)])]
    .filter((index) => index < range.count)
    .sort((a, b) => a - b);
}

/** Configures the virtualizer of a browser list whose items are laid out in normal flow. */
export function useListVirtualizer(
  scroller: RefObject<Element | null>,
  options: Pick<Options, 'count' | 'estimateSize' | 'overscan' | 'scrollMargin'>,
): Virtualizer<Element, Element> {
  // eslint-disable-next-line react-hooks/incompatible-library -- The app has no React Compiler.
  const virtualizer = useVirtualizer({
    ...options,
    ...VISIBLE_ONLY_OBSERVERS,
    getScrollElement: () => scroller.current,
    initialRect: Dimensions.get('window'),
    rangeExtractor: (range) => listMountedIndexes(range, scroller.current),
    // Renders new items in a task of their own, not in the one that paints the frame.
    useFlushSync: false,
  });
  // The browser anchors the scroll position, and does so for inserted items and the header too.
  virtualizer.shouldAdjustScrollPositionOnItemSizeChange = () => false;
  return virtualizer;
}
