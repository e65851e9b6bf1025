import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatNearDate, t } from '@/language';
import { checkTrip } from '@/model/trip';
import { yearAhead } from '@/model/yearAhead';
import { Screen, space, Text } from '@/ui';
import { plannedTrip } from '@/vault/trip';
import { CardList } from '../shared/CardList';
import { DocumentRow } from '../shared/DocumentRow';
import { useSnapshot, useToday } from '../shared/vaultContext';
import { TripCard } from './TripCard';
import { YearStrip } from './YearStrip';

export function YearScreen(): ReactNode {
  const today = useToday();
  const documents = useSnapshot((snapshot) => snapshot.documents);
  const planned = useSnapshot(plannedTrip.read);
  const trip = planned && planned.back >= today ? planned : undefined;
  const months = useMemo(() => yearAhead(documents, today), [documents, today]);
  const check = useMemo(() => trip && checkTrip(trip, documents, today), [trip, documents, today]);
  const nothingAhead = months.every(({ expiring }) => expiring.length === 0);

  return (
    <Screen title={t('year.title')} leave="back" scrolls={false}>
      <CardList
        header={
          <View style={styles.header}>
            <YearStrip months={months} check={check} />
            <TripCard check={check} />
          </View>
        }
        sections={months.map(({ first, expiring }) => ({
          key: first,
          title: formatDate(first, first.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthYear'),
          data: expiring,
        }))}
        renderRow={({ document, expiry, actBy }) => (
          <DocumentRow
            document={document}
            fact={formatDate(expiry, 'dayMonth')}
            reason={actBy && t('home.actBy', { date: formatNearDate(actBy, today) })}
          />
        )}
        footer={
          nothingAhead ? (
            <Text color="muted" align="center" style={styles.nothing}>
              {t('year.nothingAhead')}
            </Text>
          ) : undefined
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.m, paddingBottom: space.s },
  nothing: { padding: space.xl },
});
