import { useImperativeHandle, useRef, type ReactNode } from 'react';

import type { DatePickerProps } from '@/model/ports/capture';

/** The browser's calendar drops from an input that is never seen. */
export function DatePicker({ ref, value = '', onPick }: DatePickerProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);

  useImperativeHandle(ref, () => ({
    open() {
      // Safari on a phone opens its calendar on focus alone.
      if (matchMedia('(pointer: coarse)').matches) input.current?.focus();
      input.current?.showPicker();
    },
  }));

  return (
    <input
      ref={input}
      aria-hidden
      tabIndex={-1}
      type="date"
      autoComplete="off"
      value={value}
      onChange={({ target }) => target.value && onPick(target.value)}
      style={{ height: 0, padding: 0, border: 0, opacity: 0 }}
    />
  );
}
