import type { BackupErrorCode } from './backup';
import type { EngineErrorCode } from './engine';
import type { IntakeErrorCode } from './intake';
import type { ListErrorCode } from './lists';
import type { LockErrorCode } from './lock';
import type { SharingErrorCode } from './sharing';
import type { StorageErrorCode } from './storage';

export type RecordErrorCode =
  | 'vault-too-new'
  | 'invalid-fields'
  | 'document-gone'
  | 'page-damaged'
  | 'category-name-invalid'
  | 'category-name-taken'
  | 'category-protected';

export type ErrorCode =
  | RecordErrorCode
  | BackupErrorCode
  | EngineErrorCode
  | IntakeErrorCode
  | ListErrorCode
  | LockErrorCode
  | SharingErrorCode
  | StorageErrorCode;

/** A failure that the owner can cause or mend. `values` fill the gaps in its message. */
export class VaultError extends Error {
  readonly code: ErrorCode;
  readonly values: Record<string, string | number>;

  constructor(code: ErrorCode, values: Record<string, string | number> = {}, cause?: unknown) {
    super(code, { cause });
    this.name = 'VaultError';
    this.code = code;
    this.values = values;
  }
}

export function hasCode(error: unknown, code: ErrorCode): error is VaultError {
  return error instanceof VaultError && error.code === code;
}
