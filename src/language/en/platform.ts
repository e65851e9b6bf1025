import type { StorageErrorCode } from '@/model/errors/storage';

export const platform = {} as const;

export const storageErrors: Record<StorageErrorCode, string> = {
  'disk-full': 'This device is out of space. Free some, then try again.',
  'open-in-another-tab': 'The vault is open in another tab.',
};
