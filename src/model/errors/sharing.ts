export type SharingErrorCode = 'share-failed';
