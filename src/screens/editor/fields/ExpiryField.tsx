import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDate, t } from '@/language';
import type { Reading } from '@/model/draft';
import { NO_DATE } from '@/model/form/typedDate';
import { Button, space, Spinner, Text } from '@/ui';
import { DateField } from '../../shared/DateField';
import { ExpiryBadge } from '../../shared/ExpiryBadge';
import { datesIn, ReadDates } from './ReadDates';
import type { Fields } from './useFields';

/** By the gutters, the card's padding and the calendar button. */
const ROOM_TAKEN = 116;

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
  const [badgeWidth, setBadgeWidth] = useState(0);
  // In a narrow window or at large text, it would cut the date short.
  const badgeFits = badgeWidth < (useWindowDimensions().width - ROOM_TAKEN) / 2;
  const { term, fields } = form;
  const empty = fields.expiryDate === undefined;
  const readNothing = empty && !stillReading && reading && datesIn(reading).length === 0;

  function hint(): string | undefined {
    if (readNothing) return t(`editor.read.${reading.failure ?? 'nothing'}`);
    if (!term?.expected) return origin;
    return t('editor.date.expected', { date: formatDate(term.expiry, 'long') });
  }

  const badge = term && (
    <View
      onLayout={({ nativeEvent }) => setBadgeWidth(nativeEvent.layout.width)}
      style={!badgeFits && styles.badgeBelow}
    >
      <ExpiryBadge document={{ expiryDate: term.expiry }} />
    </View>
  );

  return (
    <DateField
      {...form.input('expiryDate')}
      label={t('editor.field.expiryDate')}
      value={form.values.expiryDate}
      hint={hint()}
      onChange={(expiryDate) => form.change({ expiryDate })}
      trailing={badgeFits && badge}
    >
      {!badgeFits && badge}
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
  badgeBelow: { alignSelf: 'flex-start', maxWidth: '96%', marginLeft: 5, marginBottom: space.s },
  working: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingBottom: space.s,
  },
  link: { alignSelf: 'flex-start', marginTop: -space.s, marginLeft: 2 },
});
