export type SharingErrorCode = 'share-failed' | 'copy-failed';
