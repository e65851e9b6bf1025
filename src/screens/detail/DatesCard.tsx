import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate, formatNearDate, formatPeriod, formatRelative, joinFacts, t } from '@/language';
import { isInUse, type Document } from '@/model/document';
import { currentTerm, expiryStatus } from '@/model/expiry';
import { Card, makeStyles, Notice, space, Text, type ColorName } from '@/ui';
import { confirmDate } from '@/vault/documents';
import { useToday, useVault } from '../shared/vaultContext';

export function DatesCard({ document }: { document: Document }): ReactNode {
  const styles = useStyles();
  const vault = useVault();
  const today = useToday();
  const term = currentTerm(document, today);
  if (!term) return null;

  const { expiry, actBy, expected } = term;
  const { noticePeriod, dateUnchecked } = document;
  const urgency = actBy && isInUse(document) ? expiryStatus(actBy, today) : 'valid';
  const expiryLabel = expiry < today ? 'detail.dates.expired' : 'detail.dates.expires';
  return (
    <Card style={styles.card}>
      <View style={styles.clip}>
        <View style={styles.dates}>
          {!!actBy && noticePeriod && (
            <DateColumn
              label={t('detail.dates.actBy')}
              date={joinFacts(formatNearDate(actBy, today), formatRelative(actBy, today))}
              note={t('detail.dates.notice', { period: formatPeriod(noticePeriod) })}
              color={urgency === 'valid' ? undefined : urgency}
            />
          )}
          <DateColumn
            label={t(expected ? 'detail.dates.expected' : expiryLabel)}
            date={formatDate(expiry)}
            note={formatDate(expiry, 'weekday')}
          />
        </View>
      </View>
      {(dateUnchecked || expected) && (
        <Notice
          tone={dateUnchecked ? 'soon' : 'accent'}
          icon={dateUnchecked ? ScanText : undefined}
          message={t(dateUnchecked ? 'detail.dates.unchecked' : 'detail.dates.renewed')}
          action={{
            label: t('detail.dates.confirm'),
            onPress: () => confirmDate(vault, document.id),
          }}
        />
      )}
    </Card>
  );
}

interface DateColumnProps {
  label: string;
  date: string;
  note: string;
  /** Set where the date presses. */
  color?: ColorName;
}

function DateColumn({ label, date, note, color }: DateColumnProps): ReactNode {
  return (
    <View style={useStyles().column}>
      <Text variant="label" color={color ?? 'muted'} weight={color && 'semibold'}>
        {label}
      </Text>
      <Text variant="row" color={color}>
        {date}
      </Text>
      <Text variant="label" color="muted">
        {note}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { paddingVertical: space.m },
  // Each column has a rule on its left, which is cut off wherever a column starts a line.
  clip: { overflow: 'hidden' },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m, marginLeft: -space.l },
  column: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: space.l - 1,
    borderLeftWidth: 1,
    borderColor: colors.fill,
  },
}));
