import Joi from 'joi';
import { isCalendarDate, longestDays, PERIOD_UNITS, type Period } from './calendar';
import type { DocumentFields, LeadTimes } from './document';
import { LIMITS } from './limits';

const text = (longest: number): Joi.StringSchema => Joi.string().trim().max(longest).empty('');

const wholeNumber = Joi.number().integer();

/** Fails with `date.base`. joi's own `isoDate` would let 30 February through. */
export const calendarDateSchema = Joi.string()
  .empty('')
  .custom((value: string, helpers) =>
    isCalendarDate(value) && value >= LIMITS.earliestDate ? value : helpers.error('date.base'),
  )
  .messages({ 'date.base': '{{#label}} must be a real date, written YYYY-MM-DD' });

/** A period that is too long fails with `any.invalid`. */
export const periodSchema = Joi.object<Period>({
  count: wholeNumber.min(1).required(),
  unit: Joi.valid(...PERIOD_UNITS).required(),
}).custom((period: Period, helpers) =>
  longestDays(period) > longestDays({ count: LIMITS.periodYears * 12, unit: 'month' })
    ? helpers.error('any.invalid')
    : period,
);

const leadTimeKeys = {
  reminderOffsets: Joi.array()
    .items(wholeNumber.min(0).max(LIMITS.leadDays))
    .max(LIMITS.leadTimes)
    .required(),
  reminderMonths: Joi.array()
    .items(wholeNumber.min(1).max(LIMITS.leadMonths))
    .max(LIMITS.leadTimes),
};

export const leadTimesSchema = Joi.object<LeadTimes>(leadTimeKeys);

/** The one set of rules for the form, a backup's records and an imported list. */
export const documentFieldsSchema = Joi.object<DocumentFields>({
  title: text(LIMITS.title).required(),
  categoryId: Joi.string().empty('').required(),
  notes: text(LIMITS.notes),
  number: text(LIMITS.shortField),
  issuer: text(LIMITS.shortField),
  belongsTo: text(LIMITS.shortField),
  expiryDate: calendarDateSchema,
  startDate: calendarDateSchema,
  noticePeriod: periodSchema,
  renewsItself: Joi.boolean(),
  term: periodSchema.when('renewsItself', { is: true, then: Joi.required() }),
  details: Joi.array()
    .items(
      Joi.object({ label: text(LIMITS.title).required(), value: text(LIMITS.notes).required() }),
    )
    .max(LIMITS.details),
  ...leadTimeKeys,
});

export const categoryNameSchema = text(LIMITS.categoryName).normalize('NFC').required();
