import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';

import { localDate, localMoment } from '@/model/calendar';
import type { DatePickerProps } from '@/model/ports/capture';

// The pickers deal in instants. Midnight does not exist on every date in every zone, and noon does.
const NOON = 12;

/** A dialog on Android. On iOS the calendar unfolds in place, and `open` folds it again. */
export function DatePicker({ ref, value, onPick }: DatePickerProps): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  const picker = {
    mode: 'date' as const,
    value: localMoment(value ?? localDate(new Date()), NOON),
    onValueChange: (_: unknown, moment: Date) => onPick(localDate(moment)),
  };

  useImperativeHandle(ref, () => ({
    open() {
      Keyboard.dismiss();
      if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
      else setUnfolded(!unfolded);
    },
  }));

  return unfolded && <DateTimePicker {...picker} display="inline" />;
}
