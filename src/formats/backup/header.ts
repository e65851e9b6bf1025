import Joi from 'joi';
import { MEGABYTE, type Bytes } from '@/model/bytes';
import type { Instant } from '@/model/calendar';
import { VaultError } from '@/model/errors';
import type { VaultDevice } from '@/model/ports/device';
import type { Cipher } from '@/model/ports/storage';
import type { ByteSource } from '@/model/ports/transfer';
import { damaged, parseJson } from './damage';
import { BACKUP_LIMITS } from './limits';

export type BackupTools = Pick<VaultDevice, 'crypto' | 'encoding' | 'clock'>;

export interface Header {
  /** As it stands in the file, with its line feed. Every chunk authenticates it. */
  line: Bytes;
  createdAt: Instant;
  salt: Bytes;
  iv: Bytes;
  iterations: number;
  chunkSize: number;
}

type HeaderFields = Omit<Header, 'line' | 'salt' | 'iv'> & { salt: string; iv: string };

const FORMAT = 'vault-backup';
const VERSION = 1;
const ITERATIONS = 200_000;
const CHUNK_SIZE = MEGABYTE;
const SALT_BYTES = 16;
const IV_BYTES = 12;
const KEY_BYTES = 32;
export const LINE_FEED = 0x0a;

const versionSchema = Joi.object<{ format: string; version: number }>({
  format: Joi.valid(FORMAT).required(),
  version: Joi.number().strict().min(VERSION).required(),
}).unknown();

const wholeNumber = Joi.number().strict().integer();

const fieldsSchema = Joi.object<HeaderFields>({
  createdAt: Joi.string().isoDate().required(),
  salt: Joi.string().base64().required(),
  iv: Joi.string().base64().required(),
  iterations: wholeNumber.min(1).max(BACKUP_LIMITS.iterations).default(ITERATIONS),
  chunkSize: wholeNumber
    .min(BACKUP_LIMITS.smallestChunk)
    .max(BACKUP_LIMITS.largestChunk)
    .default(CHUNK_SIZE),
}).unknown();

export function newHeader({ crypto, encoding, clock }: BackupTools): Header {
  const salt = crypto.randomBytes(SALT_BYTES);
  const iv = crypto.randomBytes(IV_BYTES);
  const fields: HeaderFields = {
    createdAt: clock.now().toISOString(),
    salt: encoding.toBase64(salt),
    iv: encoding.toBase64(iv),
    iterations: ITERATIONS,
    chunkSize: CHUNK_SIZE,
  };
  const text = JSON.stringify({ format: FORMAT, version: VERSION, ...fields });
  return { ...fields, salt, iv, line: encoding.encodeUtf8(`${text}\n`) };
}

export async function readHeader({ encoding }: BackupTools, file: ByteSource): Promise<Header> {
  const start = await file.readAt(0, BACKUP_LIMITS.headerBytes);
  const line = start.subarray(0, start.indexOf(LINE_FEED) + 1);
  const parsed = parseJson(encoding.decodeUtf8(line));

  // The version comes first: a later one may have changed every other field.
  const kind = versionSchema.validate(parsed);
  if (kind.error) throw damaged(kind.error.message);
  if (kind.value.version > VERSION) throw new VaultError('backup-too-new');

  const fields = fieldsSchema.validate(parsed);
  if (fields.error) throw damaged(fields.error.message);
  const salt = encoding.fromBase64(fields.value.salt);
  const iv = encoding.fromBase64(fields.value.iv);
  if (salt.length !== SALT_BYTES || iv.length !== IV_BYTES) throw damaged();
  return { ...fields.value, salt, iv, line };
}

export function keyFor(
  { crypto, encoding }: BackupTools,
  password: string,
  salt: Bytes,
  iterations = ITERATIONS,
): Promise<Bytes> {
  // Keyboards differ in whether "é" is one character or two.
  const secret = encoding.encodeUtf8(password.normalize('NFC'));
  return crypto.deriveKey(secret, salt, iterations, KEY_BYTES);
}

export async function cipherFor(
  tools: BackupTools,
  header: Header,
  password: string,
): Promise<Cipher> {
  return tools.crypto.cipher(await keyFor(tools, password, header.salt, header.iterations));
}
