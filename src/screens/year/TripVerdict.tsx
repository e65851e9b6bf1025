import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate, formatNearDate, t } from '@/language';
import { offsetFor, renewalDay, type TripCheck } from '@/model/trip';
import type { Expiring } from '@/model/yearAhead';
import {
  Button,
  Icon,
  makeStyles,
  radius,
  space,
  Text,
  useAnnouncement,
  type ColorName,
  type Glyph,
} from '@/ui';
import { remindOn } from '@/vault/trip';
import { useToday, useVault } from '../shared/vaultContext';

const NAMED_AT_FIRST = 5;

export function TripVerdict({ check }: { check: TripCheck }): ReactNode {
  const styles = useStyles();
  const { trip, validUntil, short, fine, undated, lapsing } = check;
  const until = { date: formatDate(validUntil) };
  const warning = t('year.trip.short', { count: short.length });
  const allClear = t('year.trip.fine', { ...until, count: fine });
  useAnnouncement(short.length > 0 ? warning : allClear);
  return (
    <View role="status" aria-live="polite" style={styles.verdict}>
      {short.length > 0 && (
        <View style={styles.warning}>
          <Finding icon={TriangleAlert} color="soon" title={warning}>
            <Dates expiring={short} />
            <Text>
              {trip.months > 0
                ? t('year.trip.rule', { ...until, count: trip.months })
                : t('year.trip.noRule', until)}
            </Text>
          </Finding>
          <RemindButton check={check} />
        </View>
      )}
      {fine > 0 && <Finding icon={Check} color="valid" title={allClear} />}
      {undated > 0 && <Finding title={t('year.trip.undated', { count: undated })} />}
      {short.length + fine + undated === 0 && <Finding title={t('year.trip.nothingToCheck')} />}
      {lapsing.length > 0 && (
        <Finding title={t('year.trip.lapsing', { count: lapsing.length })}>
          <Dates expiring={lapsing} color="muted" />
        </Finding>
      )}
    </View>
  );
}

interface FindingProps {
  title: string;
  icon?: Glyph;
  color?: ColorName;
  children?: ReactNode;
}

function Finding({
  title,
  icon = CircleAlert,
  color = 'muted',
  children,
}: FindingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.finding}>
      <Icon icon={icon} color={color} />
      <View style={styles.words}>
        <Text weight="semibold" color={color}>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

function Dates({ expiring, color }: { expiring: Expiring[]; color?: ColorName }): ReactNode {
  const today = useToday();
  const [named, setNamed] = useState(NAMED_AT_FIRST);
  return (
    <>
      {expiring.slice(0, named).map(({ id, document: { title }, expiry }) => (
        <Text key={id} color={color}>
          {t(expiry < today ? 'year.trip.expired' : 'year.trip.expires', {
            title,
            date: formatDate(expiry),
          })}
        </Text>
      ))}
      {expiring.length > named && (
        <Button kind="text" label={t('year.trip.showMore')} onPress={() => setNamed(named * 4)} />
      )}
    </>
  );
}

function RemindButton({ check }: { check: TripCheck }): ReactNode {
  const vault = useVault();
  const today = useToday();
  const day = renewalDay(check.trip);
  const date = formatNearDate(day, today);
  const takers = check.short.flatMap(({ id, document }) => {
    const offset = offsetFor(document, day);
    return offset === undefined ? [] : { id, set: document.reminderOffsets.includes(offset) };
  });

  if (day <= today || takers.length === 0) return null;
  if (takers.every(({ set }) => set))
    return <Finding icon={Bell} color="text" title={t('year.trip.reminderAdded', { date })} />;
  return (
    <Button
      kind="accent"
      icon={Bell}
      label={t('year.trip.remind', { date })}
      onPress={() =>
        remindOn(
          vault,
          takers.map(({ id }) => id),
          day,
        )
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  verdict: { gap: space.s },
  warning: {
    gap: space.s,
    padding: space.s,
    borderRadius: radius.search,
    backgroundColor: colors.soonFill,
  },
  finding: { flexDirection: 'row', gap: space.s, padding: space.xs },
  words: { flex: 1, gap: 2 },
}));
