export type LockErrorCode =
  | 'key-missing'
  | 'secure-store-failed'
  | 'pin-invalid'
  | 'passphrase-invalid'
  | 'pin-wrong'
  | 'passphrase-wrong'
  | 'locked-out'
  | 'biometrics-refused'
  | 'biometrics-changed'
  | 'vault-erased';
