import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import type { Period } from '@/model/calendar';
import type { TypedPeriod } from '@/model/form/typedPeriod';
import { memoWithStableHandlers, Segmented, space, TextField, type TextFieldProps } from '@/ui';

interface PeriodFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: TypedPeriod;
  units: readonly Period['unit'][];
  onChange(period: TypedPeriod): void;
}

/** A number and its unit. */
export const PeriodField = memoWithStableHandlers(function PeriodField({
  value,
  units,
  onChange,
  ...field
}: PeriodFieldProps): ReactNode {
  // An imported period may have a unit that this field would not offer.
  const offered = [...new Set([...units, value.unit])];
  return (
    <TextField
      placeholder={t('editor.period.count')}
      {...field}
      inputMode="numeric"
      value={value.count}
      onChangeText={(count) => onChange({ ...value, count })}
    >
      <View style={styles.units}>
        <Segmented
          label={t('editor.period.unit')}
          options={offered.map((unit) => ({ value: unit, label: t(`editor.period.${unit}`) }))}
          value={value.unit}
          onChange={(unit) => onChange({ ...value, unit })}
        />
      </View>
    </TextField>
  );
});

const styles = StyleSheet.create({ units: { padding: space.s, paddingTop: 0 } });
