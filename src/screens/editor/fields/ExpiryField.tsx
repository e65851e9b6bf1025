import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { badgeText, formatDate, t } from '@/language';
import type { Reading } from '@/model/draft';
import { expiryStatus } from '@/model/expiry';
import { NO_DATE } from '@/model/form/typedDate';
import { Badge, Button, space, Spinner, Text } from '@/ui';
import { DateField } from '../../shared/DateField';
import { useToday } from '../../shared/vaultContext';
import { datesIn, ReadDates } from './ReadDates';
import type { Fields } from './useFields';

interface ExpiryFieldProps {
  form: Fields;
  reading: Reading | undefined;
  stillReading: boolean;
  /** Says where a date that nobody entered comes from. */
  origin?: string;
  onUseTerm?(): void;
}

export function ExpiryField({
  form,
  reading,
  stillReading,
  origin,
  onUseTerm,
}: ExpiryFieldProps): ReactNode {
  const today = useToday();
  const { term, fields } = form;
  const empty = fields.expiryDate === undefined;
  const status = term && expiryStatus(term.expiry, today);
  const readNothing = empty && !stillReading && reading && datesIn(reading).length === 0;

  function hint(): string | undefined {
    if (readNothing) return t(`editor.read.${reading.failure ?? 'nothing'}`);
    if (!term?.expected) return origin;
    return t('editor.date.expected', { date: formatDate(term.expiry, 'long') });
  }

  return (
    <DateField
      {...form.input('expiryDate')}
      label={t('editor.field.expiryDate')}
      value={form.values.expiryDate}
      hint={hint()}
      onChange={(expiryDate) => form.change({ expiryDate })}
      trailing={
        status && (
          <View style={styles.badge}>
            <Badge tone={status} label={badgeText(status, term.expiry, today)} />
          </View>
        )
      }
    >
      {reading && (
        <ReadDates
          reading={reading}
          chosen={fields.expiryDate}
          onChoose={(date) => form.change({ expiryDate: { date } })}
          action={
            <Button
              kind="text"
              label={t('editor.read.clear')}
              onPress={() => form.change({ expiryDate: NO_DATE })}
            />
          }
        />
      )}
      {stillReading && (
        <View style={styles.working}>
          <Spinner label={t('editor.read.working')} />
          <Text aria-hidden variant="label" color="muted">
            {t('editor.read.working')}
          </Text>
        </View>
      )}
      {empty && onUseTerm && (
        <Button
          kind="text"
          label={t('editor.date.fromTerm')}
          onPress={onUseTerm}
          style={styles.link}
        />
      )}
    </DateField>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '38%' },
  working: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingBottom: space.s,
  },
  link: { alignSelf: 'flex-start', marginTop: -space.s, marginLeft: 2 },
});
