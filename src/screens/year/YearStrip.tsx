import Plane from 'lucide-react-native/icons/plane';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate, t } from '@/language';
import { expiryStatus } from '@/model/expiry';
import type { TripCheck } from '@/model/trip';
import { firstOfMonth, type MonthAhead } from '@/model/yearAhead';
import { Card, Icon, makeStyles, radius, space, Text } from '@/ui';
import { Thumbnail } from '../shared/Thumbnail';
import { useToday } from '../shared/vaultContext';

const MOST_IN_A_PILE = 3;

/** The months on a line, each with a pile of what expires in it. The list below says the same. */
export function YearStrip({
  months,
  check,
}: {
  months: MonthAhead[];
  check?: TripCheck;
}): ReactNode {
  const styles = useStyles();
  const years = new Set(months.map(({ first }) => formatDate(first, 'year')));
  const count = months.reduce((sum, { expiring }) => sum + expiring.length, 0);
  return (
    <Card style={styles.card}>
      <View style={styles.caption}>
        <Text weight="semibold">{[...years].join('–')}</Text>
        <Text variant="label" color="muted">
          {t('year.datesAhead', { count })}
        </Text>
      </View>
      <View aria-hidden style={styles.months}>
        {months.map((month) => (
          <Month key={month.first} {...month} check={check} />
        ))}
      </View>
    </Card>
  );
}

function Month({ first, expiring, check }: MonthAhead & { check?: TripCheck }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const current = first === firstOfMonth(today);
  const away = check && firstOfMonth(check.trip.leave) <= first && first <= check.trip.back;
  const short = check?.short.some(
    ({ expiry }) => expiry >= today && firstOfMonth(expiry) === first,
  );
  const [soonest] = expiring;
  const soon = soonest && expiryStatus(soonest.expiry, today) === 'soon';
  return (
    <View style={styles.month}>
      {away && <Icon icon={Plane} size={18} color="accent" />}
      {short && <Icon icon={TriangleAlert} size={16} color="soon" />}
      {expiring.length > MOST_IN_A_PILE && (
        <Text variant="label" color="muted">
          +
        </Text>
      )}
      {expiring.slice(0, MOST_IN_A_PILE).map(({ id, document }, index) => (
        <View key={id} style={[styles.sheet, index > 0 && styles.overlapping]}>
          <Thumbnail small document={document} />
        </View>
      ))}
      <View style={styles.axis}>
        <View style={styles.line} />
        {(soonest || away) && (
          <View style={[styles.dot, soon && styles.soon, away && styles.away]} />
        )}
      </View>
      <Text
        variant="label"
        color={current ? 'text' : 'muted'}
        weight={current ? 'bold' : 'regular'}
        maxFontSizeMultiplier={1.5}
      >
        {formatDate(first, 'monthLetter')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { paddingVertical: space.m },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  months: { flexDirection: 'row', marginTop: space.xs, marginHorizontal: -space.s },
  month: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  sheet: { maxWidth: '100%' },
  overlapping: { marginTop: -22 },
  axis: { height: 9, alignSelf: 'stretch', alignItems: 'center' },
  line: {
    position: 'absolute',
    top: 4,
    left: 0,
    right: 0,
    height: 1.5,
    backgroundColor: colors.fill,
  },
  dot: { width: 9, height: 9, borderRadius: radius.round, backgroundColor: colors.muted },
  soon: { backgroundColor: colors.soon },
  away: { width: 18, backgroundColor: colors.accent },
}));
