import Calendar from 'lucide-react-native/icons/calendar';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatPeriod, joinFacts, t } from '@/language';
import { addPeriod, type CalendarDate } from '@/model/calendar';
import { readTermValue } from '@/model/dateSpelling';
import { dateOf, meaningsOf, type TypedDate } from '@/model/form/typedDate';
import type { DatePickerHandle } from '@/model/ports/capture';
import {
  Chip,
  ChipRow,
  IconButton,
  memoWithStableHandlers,
  space,
  TextField,
  type TextFieldProps,
} from '@/ui';
import { useToday } from './vaultContext';
import { useViews } from './viewsContext';

export interface DateFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: TypedDate;
  /** The calendar button's name, where a screen has several. */
  calendarLabel?: string;
  onChange(value: TypedDate): void;
}

/** A date that can be typed in any usual way, or picked. It spells out what the text means. */
export const DateField = memoWithStableHandlers(function DateField({
  value,
  calendarLabel = t('editor.date.calendar'),
  onChange,
  hint,
  trailing,
  children,
  ...field
}: DateFieldProps): ReactNode {
  const { DatePicker } = useViews();
  const today = useToday();
  const picker = useRef<DatePickerHandle>(null);
  const date = dateOf(value, today);
  const typed = 'text' in value;
  const choices = typed && !date ? choicesFor(value.text, today) : [];
  const spelledOut = typed && date && joinFacts(formatDate(date, 'long'), hint);

  return (
    <TextField
      autoCorrect={false}
      autoCapitalize="none"
      keyboardType="numbers-and-punctuation"
      placeholder={t('editor.date.placeholder')}
      {...field}
      value={typed ? value.text : formatDate(value.date)}
      hint={choices.length > 1 ? t('editor.date.meanings') : spelledOut || hint}
      onChangeText={(text) => onChange({ text })}
      trailing={
        <>
          {trailing}
          <IconButton
            icon={Calendar}
            color="accent"
            label={calendarLabel}
            onPress={() => picker.current?.open()}
          />
        </>
      }
    >
      <DatePicker ref={picker} value={date} onPick={(picked) => onChange({ date: picked })} />
      {choices.length > 0 && (
        <View style={styles.choices}>
          <ChipRow label={t('editor.date.meanings')}>
            {choices.map(({ label, ...choice }) => (
              <Chip key={label} label={label} onPress={() => onChange(choice)} />
            ))}
          </ChipRow>
        </View>
      )}
      {children}
    </TextField>
  );
});

function choicesFor(text: string, today: CalendarDate): { date: CalendarDate; label: string }[] {
  const term = readTermValue(text);
  if (!term) {
    return meaningsOf({ text }, today).map((date) => ({ date, label: formatDate(date, 'long') }));
  }
  const label = t('editor.date.fromToday', { period: formatPeriod(term) });
  return [{ date: addPeriod(today, term), label }];
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: space.m, paddingBottom: space.xs },
});
