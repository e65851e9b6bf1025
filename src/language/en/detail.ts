import type { SharingErrorCode } from '@/model/errors/sharing';

export const detail = {} as const;

export const sharingErrors: Record<SharingErrorCode, string> = {
  'share-failed': "Couldn't share the file. Try again.",
};
