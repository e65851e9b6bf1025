import { Image } from 'expo-image';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate, formatPeriod, joinFacts, t } from '@/language';
import type { CalendarDate } from '@/model/calendar';
import type { Reading } from '@/model/draft';
import type { Page } from '@/model/page';
import type { SuggestedDate } from '@/model/suggestions';
import { Button, Icon, makeStyles, radius, space, Text, useAnnouncement } from '@/ui';
import { useDrawing } from '../pages/useDrawing';

export function datesIn({ suggestions: { expiry, alternatives } }: Reading): SuggestedDate[] {
  return expiry ? [expiry] : alternatives;
}

interface ReadDatesProps {
  reading: Reading;
  /** The date in the field. */
  chosen: string | undefined;
  /** Stands beside the line of a chosen date. */
  action: ReactNode;
  onChoose(date: CalendarDate): unknown;
}

/** The line that the field's date was read from, or else the page's dates to choose from. */
export function ReadDates({ reading, chosen, action, onChoose }: ReadDatesProps): ReactNode {
  const styles = useStyles();
  const dates = datesIn(reading);
  const taken = dates.find(({ date }) => date === chosen);
  const heading = taken ? t('editor.read.found') : t('editor.read.choose', { count: dates.length });
  useAnnouncement(dates.length > 0 ? heading : undefined);
  if (dates.length === 0) return null;

  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <Icon icon={ScanText} size={16} color="accent" />
        <Text role="status" variant="label" color="muted" style={styles.shrinks}>
          <Text variant="label" weight="semibold" color="accent">
            {heading}
          </Text>
          {taken && ` · ${joinFacts(sumOf(taken), t('editor.read.check'))}`}
        </Text>
      </View>
      {(taken ? [taken] : dates).map((suggested) => (
        <View key={suggested.date} style={styles.row}>
          <Line suggested={suggested} page={reading.pages[suggested.place.file] as Page} />
          {taken ? (
            action
          ) : (
            <Button
              kind="text"
              label={t('editor.read.use', { date: formatDate(suggested.date) })}
              onPress={() => onChoose(suggested.date)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

function sumOf({ startDate, term }: SuggestedDate): string | undefined {
  if (!startDate || !term) return undefined;
  return t('editor.read.workedOut', { period: formatPeriod(term), date: formatDate(startDate) });
}

const LOWEST_LINE = 18;
const TALLEST_LINE = 88;

function Line({ suggested, page }: { suggested: SuggestedDate; page: Page }): ReactNode {
  const styles = useStyles();
  const { sheet, box } = suggested.place;
  const { uri, aspectRatio = 5 } = useDrawing(page, { sheet, region: box, longSide: 1000 });
  // A long line takes the whole width and sends its button below, so that it stays legible.
  const size = { flexBasis: aspectRatio * LOWEST_LINE, maxWidth: aspectRatio * TALLEST_LINE };
  return (
    <View
      accessible
      role="img"
      aria-label={t('editor.read.line', { date: formatDate(suggested.date, 'long') })}
      style={[styles.line, size]}
    >
      <Image alt="" source={uri} cachePolicy="none" style={{ aspectRatio }} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    marginHorizontal: 10,
    marginBottom: 10,
    paddingTop: space.s,
    paddingBottom: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.search,
    backgroundColor: colors.tint,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinks: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.s,
  },
  line: {
    flexGrow: 1,
    flexShrink: 1,
    marginVertical: space.xs,
    marginRight: 'auto',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.surface,
  },
}));
