import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { t } from '@/language';
import type { Size } from '@/model/geometry';
import { MAX_PAGES } from '@/model/page';
import { space } from '@/ui';
import { pictureKey } from '@/vault/sheetPictures';
import { PageProblem } from './PageProblem';
import { Paper } from './Paper';
import type { Leafing, SheetOfFile } from './useLeafing';
import { useSheetImage } from './useSheetImage';

/** The strip holds three blocks around the sheet on show, however long a PDF is. */
const BLOCK = 10;

/** Leaves the corners free for the count and the full screen button. */
export const PEEK_MARGIN = 62;

interface SheetStripProps {
  leafing: Leafing;
  size: Size;
  /** Shows the top of each sheet, wider, in place of all of it. */
  peek?: boolean;
  /** The first sheet's thumbnail. */
  placeholder?: string;
  onPress(): void;
}

/** Sheets side by side, to swipe through. Only the one on show and its neighbours are drawn. */
export function SheetStrip({ leafing, placeholder, ...slot }: SheetStripProps): ReactNode {
  const { sheets, index, goTo } = leafing;
  const { width } = slot.size;
  const first = Math.max(0, (Math.floor(index / BLOCK) - 1) * BLOCK);
  const strip = useRef<ScrollView>(null);
  const swipedTo = useRef<string>(undefined);
  // Neighbours wait for the sheet on show, since the engine draws one sheet at a time.
  const [lastShown, setLastShown] = useState(-Infinity);

  useLayoutEffect(() => {
    if (swipedTo.current !== [index, first, width].join()) {
      strip.current?.scrollTo({ x: (index - first) * width, animated: false });
    }
    swipedTo.current = undefined;
  }, [index, first, width]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      pagingEnabled
      role="group"
      aria-label={t('detail.viewer.pages')}
      tabIndex={sheets.length > 1 ? 0 : undefined}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        const reached = first + Math.round(nativeEvent.contentOffset.x / width);
        if (reached === index) return;
        swipedTo.current = [reached, first, width].join();
        goTo(reached);
      }}
      style={slot.size}
    >
      {sheets.slice(first, first + 3 * BLOCK).map((sheet, offset) => {
        const place = first + offset;
        const drawn = place === index || Math.abs(place - lastShown) <= 1;
        // A screen reader can step onto a sheet that is not drawn yet, which brings it into view.
        const named = !drawn && sheets.length <= MAX_PAGES;
        return (
          <View
            key={place}
            role={named ? 'img' : undefined}
            aria-label={named ? t('detail.viewer.page', { number: place + 1 }) : undefined}
            style={slot.size}
          >
            {drawn && (
              <Slot
                {...slot}
                key={pictureKey(sheet.file.source) + sheet.sheet}
                sheet={sheet}
                place={place}
                placeholder={place === 0 ? placeholder : undefined}
                onShown={place === index ? setLastShown : undefined}
              />
            )}
          </View>
        );
      })}
    </ScrollView>
  );
}

interface SlotProps extends Omit<SheetStripProps, 'leafing'> {
  sheet: SheetOfFile;
  place: number;
  onShown?: (place: number) => void;
}

function Slot({ sheet, place, size, peek, placeholder, onPress, onShown }: SlotProps): ReactNode {
  const image = useSheetImage(sheet);
  const settled = !!(image.size || image.error);
  useEffect(() => {
    if (settled) onShown?.(place);
  }, [settled, onShown, place]);

  if (image.error) return <PageProblem {...image} />;
  const width = size.width - 2 * (peek ? PEEK_MARGIN : space.l);
  const room = { width, height: peek ? 1.5 * width : size.height - space.l - space.xs };
  return (
    // A keyboard and a screen reader have the full screen button.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[styles.slot, !peek && styles.whole]}
    >
      <Paper image={image} number={place + 1} room={room} placeholder={placeholder} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'center', paddingTop: space.l, overflow: 'hidden' },
  whole: { justifyContent: 'center', paddingBottom: space.xs },
});
