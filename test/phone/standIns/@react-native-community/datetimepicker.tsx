import { useEffect } from 'react';

interface Picker {
  value: Date;
  onValueChange(event: unknown, moment: Date): void;
}

let shown: Picker | undefined;

/** Both systems change the date and keep the time of day. */
export function pickDay(year: number, month: number, day: number) {
  const moment = new Date(shown!.value);
  moment.setFullYear(year, month - 1, day);
  shown!.onValueChange({}, moment);
}

export const DateTimePickerAndroid = {
  open(picker: Picker) {
    shown = picker;
  },
};

export default function DateTimePicker(picker: Picker) {
  useEffect(() => DateTimePickerAndroid.open(picker));
  return null;
}
