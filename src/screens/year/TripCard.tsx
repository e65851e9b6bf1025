import Plane from 'lucide-react-native/icons/plane';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatNearDate, t } from '@/language';
import type { TripCheck } from '@/model/trip';
import { Button, Card, Icon, ListRow, space, Text } from '@/ui';
import { TripForm } from './TripForm';
import { TripVerdict } from './TripVerdict';

export function TripCard({ check }: { check?: TripCheck }): ReactNode {
  const [editing, setEditing] = useState(false);
  if (editing) return <TripForm check={check} onDone={() => setEditing(false)} />;
  if (!check) {
    return (
      <Card rows>
        <ListRow
          icon={Plane}
          iconColor="accent"
          title={t('year.trip.title')}
          subtitle={t('year.trip.invitation')}
          onPress={() => setEditing(true)}
        />
      </Card>
    );
  }

  const { leave, back } = check.trip;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Icon icon={Plane} size={22} color="accent" />
        <View style={styles.dates}>
          <Text variant="label" color="muted" level={2}>
            {t('year.trip.title')}
          </Text>
          <Text variant="row">{`${formatNearDate(leave, back)} – ${formatDate(back)}`}</Text>
        </View>
        <Button kind="text" label={t('common.edit')} onPress={() => setEditing(true)} />
      </View>
      <TripVerdict check={check} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, paddingTop: space.s, gap: space.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingLeft: space.xs },
  dates: { flex: 1 },
});
