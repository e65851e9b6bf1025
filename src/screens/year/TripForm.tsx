import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryName, errorMessage, t } from '@/language';
import { categoryNamed, type Category } from '@/model/category';
import { MOST_MONTHS_NEEDED, readTrip, type TypedTrip } from '@/model/form/typedTrip';
import type { Trip, TripCheck } from '@/model/trip';
import {
  Button,
  Chip,
  ChipRow,
  FieldError,
  SectionHeading,
  space,
  Text,
  TextField,
  useToast,
  type TextFieldProps,
} from '@/ui';
import { plannedTrip } from '@/vault/trip';
import { DateField } from '../shared/DateField';
import { useSnapshot, useToday, useVault } from '../shared/vaultContext';
import { TripVerdict } from './TripVerdict';

/** Checks and keeps the trip as soon as it is complete, so there is nothing to submit. */
export function TripForm({ check, onDone }: { check?: TripCheck; onDone: () => void }): ReactNode {
  const vault = useVault();
  const today = useToday();
  const toast = useToast();
  const categories = useSnapshot((snapshot) => snapshot.categories);
  const [typed, setTyped] = useState(() => startingValues(check?.trip, categories));
  const [finishing, setFinishing] = useState(false);
  const [focused, setFocused] = useState<keyof TypedTrip>();
  const { trip, problems } = readTrip(typed, today);

  function change(fields: Partial<TypedTrip>): void {
    const next = { ...typed, ...fields };
    setTyped(next);
    const complete = readTrip(next, today).trip;
    if (complete) plannedTrip.write(vault, complete).catch((error) => toast(errorMessage(error)));
  }

  function errorOf(name: keyof TypedTrip): string | undefined {
    const problem = problems[name];
    const due = finishing || (name !== focused && problem !== 'missing');
    return problem && due
      ? t(`year.trip.problems.${problem}`, { most: MOST_MONTHS_NEEDED })
      : undefined;
  }

  const field = (
    name: 'leave' | 'back' | 'months',
  ): Pick<TextFieldProps, 'label' | 'error' | 'onFocus' | 'onBlur'> => ({
    label: t(`year.trip.${name}`),
    error: errorOf(name),
    onFocus: () => setFocused(name),
    onBlur: () => setFocused(undefined),
  });

  function toggle(id: string): void {
    const categoryIds = new Set(typed.categoryIds);
    if (!categoryIds.delete(id)) categoryIds.add(id);
    change({ categoryIds: [...categoryIds] });
  }

  return (
    <View style={styles.form}>
      <SectionHeading title={t('year.trip.title')} />
      <DateField
        {...field('leave')}
        autoFocus={!check}
        calendarLabel={t('year.trip.pickLeave')}
        value={typed.leave}
        onChange={(leave) => change({ leave })}
      />
      <DateField
        {...field('back')}
        calendarLabel={t('year.trip.pickBack')}
        value={typed.back}
        onChange={(back) => change({ back })}
      />
      {trip && check && <TripVerdict check={check} />}
      <TextField
        {...field('months')}
        hint={t('year.trip.monthsHint')}
        inputMode="numeric"
        value={typed.months}
        onChangeText={(months) => change({ months })}
      />
      <View>
        <Text aria-hidden variant="label" weight="semibold" color="muted">
          {t('year.trip.categories')}
        </Text>
        <ChipRow scrolls label={t('year.trip.categories')}>
          {categories.map((category) => (
            <Chip
              key={category.id}
              role="checkbox"
              label={categoryName(category)}
              selected={typed.categoryIds.includes(category.id)}
              onPress={() => toggle(category.id)}
            />
          ))}
        </ChipRow>
        <FieldError message={errorOf('categoryIds')} />
      </View>
      <Button label={t('common.done')} onPress={trip ? onDone : () => setFinishing(true)} />
      <Button
        kind="text"
        label={t(check ? 'year.trip.forget' : 'common.cancel')}
        onPress={() => plannedTrip.write(vault, undefined).then(onDone)}
      />
    </View>
  );
}

function startingValues(trip: Trip | undefined, categories: readonly Category[]): TypedTrip {
  if (trip)
    return {
      ...trip,
      leave: { date: trip.leave },
      back: { date: trip.back },
      months: String(trip.months),
    };
  const identity = categoryNamed(categories, 'Identity');
  const categoryIds = (identity ? [identity] : categories).map(({ id }) => id);
  return { leave: { text: '' }, back: { text: '' }, months: '6', categoryIds };
}

const styles = StyleSheet.create({ form: { gap: space.m } });
