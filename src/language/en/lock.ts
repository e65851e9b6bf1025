import type { LockErrorCode } from '@/model/errors/lock';

export const lock = {} as const;

export const lockErrors: Record<LockErrorCode, string> = {
  'key-missing': "The key to this vault can't be read.",
};
