export type StorageErrorCode = 'disk-full' | 'open-in-another-tab' | 'worker-failed';
