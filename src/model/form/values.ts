import { addPeriod, type CalendarDate } from '../calendar';
import type { DocumentFields, ExtraDetail, LeadTimes } from '../document';
import { documentFieldsSchema, periodSchema } from '../schemas';
import { dateOf, NO_DATE, type TypedDate } from './typedDate';
import { periodOf, typedPeriod, type TypedPeriod } from './typedPeriod';

export type TextName = 'title' | 'belongsTo' | 'number' | 'issuer' | 'notes';

/** A document's fields as the form shows them. */
export interface FormValues extends Record<TextName, string> {
  categoryId: string;
  expiryDate: TypedDate;
  startDate: TypedDate;
  term: TypedPeriod;
  renewsItself: boolean;
  noticePeriod: TypedPeriod;
  details: ExtraDetail[];
  /** Absent while they follow the category's defaults. */
  leadTimes?: LeadTimes;
}

export const EMPTY_FORM: FormValues = {
  title: '',
  categoryId: '',
  belongsTo: '',
  number: '',
  issuer: '',
  notes: '',
  expiryDate: NO_DATE,
  startDate: NO_DATE,
  term: typedPeriod(undefined),
  renewsItself: false,
  noticePeriod: typedPeriod(undefined),
  details: [],
};

/** Without the fields that are absent, so that it can be laid over other values. */
export function filled(values: Partial<FormValues>): Partial<FormValues> {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}

/** The expiry that a start date and a term add up to. It is empty until both are sound. */
export function endOfTerm(
  values: Pick<FormValues, 'startDate' | 'term'>,
  today: CalendarDate,
): TypedDate {
  const start = dateOf(values.startDate, today);
  const term = periodOf(values.term);
  return start && term && !periodSchema.validate(term).error
    ? { date: addPeriod(start, term) }
    : NO_DATE;
}

/** One of joi's error types, and the limit that was passed. */
export interface Problem {
  type: string;
  limit?: number;
}

export interface CheckedForm {
  /** Fit to be saved only where there are no problems. */
  fields: DocumentFields;
  /** By field. An extra detail's is under a path such as `details.0.label`. */
  problems: Record<string, Problem | undefined>;
}

export function checkForm(
  { leadTimes, ...values }: FormValues,
  usualLeadTimes: LeadTimes,
  today: CalendarDate,
): CheckedForm {
  const details = values.details.filter(({ label, value }) => (label + value).trim() !== '');
  // Text that is no single date goes to joi as it is, and is refused there.
  const date = (typed: TypedDate): string =>
    'date' in typed ? typed.date : (dateOf(typed, today) ?? typed.text.trim());
  const { value, error } = documentFieldsSchema.validate(
    {
      ...values,
      ...(leadTimes ?? usualLeadTimes),
      expiryDate: date(values.expiryDate),
      startDate: date(values.startDate),
      term: periodOf(values.term),
      renewsItself: values.renewsItself || undefined,
      noticePeriod: periodOf(values.noticePeriod),
      details: details.length > 0 ? details : undefined,
    },
    { abortEarly: false },
  );

  const problems: CheckedForm['problems'] = {};
  for (const { path, type, context } of error?.details ?? []) {
    const [field = '', index, part] = path;
    const detail = field === 'details' && details[Number(index)];
    const place = detail ? `details.${values.details.indexOf(detail)}.${part}` : field;
    problems[place] ??= { type, limit: context?.limit as number | undefined };
  }
  return { fields: value as DocumentFields, problems };
}
