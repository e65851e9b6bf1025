export type StorageErrorCode = 'disk-full' | 'open-in-another-tab';
