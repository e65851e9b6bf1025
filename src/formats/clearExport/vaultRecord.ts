import Joi from 'joi';
import type { Document, DocumentFields, EarlierVersion } from '@/model/document';
import { VaultError } from '@/model/errors';
import type { Page } from '@/model/page';
import { documentKeys, pageKeys, versionKeys } from '../backup/records';

/** A document whose pages are of any sort that the caller can read. */
export type WithPages<P> = Omit<Document, 'pages' | 'versions'> & {
  pages: P[];
  versions?: (Omit<EarlierVersion, 'pages'> & { pages: P[] })[];
};

/** The last column of `index.csv`, as JSON: all that has no column of its own. */
export type VaultRecord = Omit<
  WithPages<Pick<Page, keyof typeof pageKeys> & { file: string }>,
  keyof DocumentFields
>;

const pages = Joi.array()
  .items(Joi.object({ ...pageKeys, file: Joi.string().required() }))
  .required();

const recordSchema = Joi.object<VaultRecord>({
  ...documentKeys,
  pages,
  versions: Joi.array().items(Joi.object({ ...versionKeys, pages })),
}).required();

export function readVaultRecord(cell: string): VaultRecord {
  try {
    return Joi.attempt(JSON.parse(cell), recordSchema, { stripUnknown: true });
  } catch (error) {
    throw new VaultError('row-record-damaged', {}, error);
  }
}
