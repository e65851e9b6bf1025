import type { Period } from '../calendar';

/** A period while it is being typed. */
export interface TypedPeriod {
  count: string;
  unit: Period['unit'];
}

/** Nothing for an empty field. Anything but digits gives a count that no schema lets through. */
export function periodOf({ count, unit }: TypedPeriod): Period | undefined {
  const digits = count.trim();
  if (digits === '') return undefined;
  return { count: /^\d+$/.test(digits) ? Number(digits) : NaN, unit };
}

export function typedPeriod(period: Period | undefined): TypedPeriod {
  return { count: period ? String(period.count) : '', unit: period?.unit ?? 'month' };
}
