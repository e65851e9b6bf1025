import { Image } from 'expo-image';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate, formatPeriod, joinFacts, t } from '@/language';
import type { CalendarDate } from '@/model/calendar';
import { withMargin } from '@/model/crop';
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
      {taken ? (
        <View style={styles.row}>
          <Line reading={reading} suggested={taken} />
          {action}
        </View>
      ) : (
        byLine(dates).map((meanings) => (
          <View key={meanings[0].date}>
            <View style={styles.row}>
              <Line reading={reading} suggested={meanings[0]} />
            </View>
            <View style={styles.choices}>
              {meanings.map(({ date }) => (
                <Button
                  key={date}
                  kind="text"
                  label={t('editor.read.use', { date: formatDate(date) })}
                  onPress={() => onChoose(date)}
                />
              ))}
            </View>
          </View>
        ))
      )}
    </View>
  );
}

type Meanings = [SuggestedDate, ...SuggestedDate[]];

/** The two meanings of "03/04/2031" share one line. */
function byLine(dates: SuggestedDate[]): Meanings[] {
  const lines = new Map<string, Meanings>();
  for (const suggested of dates) {
    const key = JSON.stringify(suggested.place);
    const earlier = lines.get(key);
    lines.set(key, earlier ? [...earlier, suggested] : [suggested]);
  }
  return [...lines.values()];
}

function sumOf({ startDate, term }: SuggestedDate): string | undefined {
  if (!startDate || !term) return undefined;
  return t('editor.read.workedOut', { period: formatPeriod(term), date: formatDate(startDate) });
}

/** Fixed, so that no button moves under a thumb when the picture comes. */
const LINE_HEIGHT = 48;
/** About the lowest that a line's letters can be drawn and still be read. */
const LEGIBLE_HEIGHT = 14;

function Line({ reading, suggested }: { reading: Reading; suggested: SuggestedDate }): ReactNode {
  const styles = useStyles();
  const { file, sheet, box } = suggested.place;
  const region = withMargin(box);
  const options = { sheet, region, longSide: 1000 };
  const { uri, aspectRatio = 1 } = useDrawing(reading.pages[file] as Page, options);
  return (
    // A long line takes the whole width, and sends its button below.
    <View style={[styles.line, { flexBasis: (region.width / region.height) * LEGIBLE_HEIGHT }]}>
      {uri && (
        <Image
          accessible
          accessibilityLabel={t('editor.read.line', { date: formatDate(suggested.date, 'long') })}
          source={uri}
          cachePolicy="none"
          style={[styles.crop, { aspectRatio, maxWidth: aspectRatio * LINE_HEIGHT }]}
        />
      )}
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
  choices: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.m },
  line: {
    flexGrow: 1,
    flexShrink: 1,
    height: LINE_HEIGHT,
    justifyContent: 'center',
    marginVertical: space.xs,
  },
  crop: { width: '100%', borderRadius: radius.thumbnail },
}));
