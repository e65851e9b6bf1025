import {
  observeElementOffset,
  observeElementRect,
  type VirtualizerOptions,
} from '@tanstack/react-virtual';

/**
 * In a browser, every size and offset is 0 while another screen covers a list. These virtualizer
 * options ignore that, so the list keeps its scroll position and its focused item.
 */
export const visibleOnlyObservers = {
  observeElementRect: (virtualizer, onChange) =>
    observeElementRect(virtualizer, (rect) => {
      if (rect.width > 0) onChange(rect);
    }),

  observeElementOffset: (virtualizer, onChange) =>
    observeElementOffset(virtualizer, (offset, isScrolling) => {
      const isCovered = virtualizer.scrollElement?.clientWidth === 0;
      onChange(isCovered ? (virtualizer.scrollOffset ?? 0) : offset, isScrolling);
    }),

  // Without an entry, reading the height would force a layout. The observer reports it later.
  measureElement: (element, entry, virtualizer) =>
    entry?.contentRect.height ||
    virtualizer.measurementsCache[virtualizer.indexFromElement(element)]!.size,
} satisfies Partial<VirtualizerOptions<Element, Element>>;
