import Joi from 'joi';
import type { Category } from '@/model/category';
import type { Document, EarlierVersion, LeadTimes } from '@/model/document';
import { STANDARD_LEAD_TIMES } from '@/model/leadTimes';
import type { Page } from '@/model/page';
import {
  calendarDateSchema,
  categoryNameSchema,
  documentFieldsSchema,
  leadTimesSchema,
} from '@/model/schemas';
import { mapInSlices } from '@/model/slices';
import { damaged } from './damage';
import { checkLimit } from './limits';

type Checksums = Pick<Page, 'crc32' | 'sha256'>;

/** A page whose `filePath` is its place in the zip. */
export type FileRecord = Omit<Page, keyof Checksums> & Partial<Checksums>;

export type PageRecord = FileRecord & { documentId: string; order: number };

/**
 * An earlier version's pages stand inside it and not among the `pages`, where a reader that knows
 * nothing of versions would take them for the document's own.
 */
export interface DocumentRecord extends Omit<Document, 'pages' | 'versions' | 'deletedAt'> {
  versions?: (Omit<EarlierVersion, 'pages'> & { pages: FileRecord[] })[];
}

export interface Records {
  documents: DocumentRecord[];
  pages: PageRecord[];
  categories: readonly Category[];
  defaultLeadTimes?: LeadTimes;
  partial?: boolean;
}

// An id ends up in addresses, so it can't be just any text.
const id = Joi.string().pattern(/^\w[\w.:-]{0,99}$/, 'id');
const instant = Joi.string().isoDate();
const wholeNumber = Joi.number().integer();
const point = Joi.object({ x: Joi.number().required(), y: Joi.number().required() });

// The export in the clear holds these keys too.

export const pageKeys = {
  id: id.required(),
  crop: Joi.array().items(point).length(4),
  rotation: Joi.valid(0, 90, 180, 270),
  password: Joi.string().empty(''),
};

export const versionKeys = {
  id: id.required(),
  replacedAt: instant.required(),
  number: documentFieldsSchema.extract('number'),
  issuer: documentFieldsSchema.extract('issuer'),
  startDate: calendarDateSchema,
  expiryDate: calendarDateSchema,
};

export const documentKeys = {
  id: id.required(),
  createdAt: instant.required(),
  updatedAt: instant.required(),
  pinned: Joi.boolean(),
  snoozedUntil: calendarDateSchema,
  archivedAt: instant,
  dateUnchecked: Joi.boolean(),
  sample: Joi.boolean(),
};

const fileSchema = Joi.object({
  ...pageKeys,
  kind: Joi.valid('image', 'pdf').required(),
  filePath: Joi.string().required(),
  // No "+", which keeps out SVG: a picture that can carry a script.
  mime: Joi.string()
    .lowercase()
    .pattern(/^(application\/pdf|image\/[\w.-]{1,40})$/, 'PDF or image type')
    .required(),
  sizeBytes: wholeNumber.min(0).required(),
  crc32: wholeNumber,
  sha256: Joi.string().pattern(/^[\da-f]{64}$/, 'SHA-256'),
});

const pageSchema = fileSchema.keys({ documentId: id.required(), order: wholeNumber.required() });

const versionSchema = Joi.object({
  ...versionKeys,
  pages: Joi.array().items(fileSchema).required(),
});

const documentSchema = (documentFieldsSchema as Joi.ObjectSchema)
  .fork('reminderOffsets', (offsets) =>
    offsets.optional().default(STANDARD_LEAD_TIMES.reminderOffsets),
  )
  .keys({ ...documentKeys, versions: Joi.array().items(versionSchema) });

const categorySchema = Joi.object({
  id: id.required(),
  name: categoryNameSchema,
  isSystem: Joi.boolean().default(false),
  leadTimes: leadTimesSchema,
});

const outlineSchema = Joi.object({
  documents: Joi.array().required(),
  pages: Joi.array().required(),
  categories: Joi.array().required(),
  defaultLeadTimes: leadTimesSchema.empty(null),
  partial: Joi.boolean().empty(null),
}).required();

const LISTS = ['documents', 'pages', 'categories'] as const;

/** Fields that this release does not know are dropped, and `null` counts as absent. */
export async function validateRecords(parsed: unknown): Promise<Records> {
  const outline = validate<Records>(outlineSchema, parsed, 'records');
  for (const list of LISTS) checkLimit(list, outline[list].length);

  const each = <Item>(list: (typeof LISTS)[number], schema: Joi.Schema): Promise<Item[]> =>
    mapInSlices<unknown, Item>(outline[list], (record) =>
      validate<Item>(schema, withoutNulls(record), list),
    );
  return {
    ...outline,
    documents: await each('documents', documentSchema),
    pages: await each('pages', pageSchema),
    categories: await each('categories', categorySchema),
  };
}

function validate<Valid>(schema: Joi.Schema, record: unknown, place: string): Valid {
  const result = schema.validate(record, { stripUnknown: true });
  if (result.error) throw damaged(`In ${place}: ${result.error.message}`);
  return result.value as Valid;
}

/** Down to a field of an earlier version's page. The bound keeps deep nesting off the stack. */
const DEEPEST_FIELD = 5;

function withoutNulls(value: unknown, depth = DEEPEST_FIELD): unknown {
  if (depth === 0 || value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((item) => withoutNulls(item, depth - 1));
  return Object.fromEntries(
    Object.entries(value)
      .filter(([name, field]) => field !== null && name !== '__proto__')
      .map(([name, field]) => [name, withoutNulls(field, depth - 1)]),
  );
}
