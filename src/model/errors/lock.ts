export type LockErrorCode = 'key-missing';
