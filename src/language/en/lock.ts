import type { LockErrorCode } from '@/model/errors/lock';

export const lock = {
  consent: {
    title: 'Kept on this device',
    privacy: 'Your documents are encrypted here. There is no account, and nothing is uploaded.',
    question: 'Allow personalized ads?',
    ads: 'An ad may appear when the app opens. If you accept, Yandex may use data about this device to choose it. The app gives it nothing from your vault.',
    noAds: 'This version shows no ads, whichever you choose.',
    changeLater: 'You can change your answer in Settings.',
    accept: 'Accept',
    decline: 'Decline',
  },
  pin: {
    choose: 'Choose a PIN',
    rule: 'Use 4 to 8 digits to lock the vault.\nA forgotten PIN cannot be recovered.',
    repeat: 'Repeat your PIN',
    mismatch: "The PINs didn't match. Start again.",
    enter: 'Enter your PIN',
    current: 'Enter your current PIN',
    confirm: 'Confirm PIN',
    useInstead: 'Use a PIN instead',
    forgot: 'Forgot PIN?',
    forgotten:
      'A forgotten PIN cannot be recovered. The only way on is to delete all data on this device. You can then restore a backup.',
  },
  passphrase: {
    choose: 'Choose a passphrase',
    rule: "Use 10 characters or more; four random words are good. Unlike a PIN, it holds against someone who copies this browser's files. A forgotten passphrase cannot be recovered.",
    repeat: 'Repeat your passphrase',
    mismatch: "The passphrases didn't match. Start again.",
    enter: 'Enter your passphrase',
    current: 'Enter your current passphrase',
    confirm: 'Confirm passphrase',
    useInstead: 'Use a passphrase instead',
    forgot: 'Forgot passphrase?',
    forgotten:
      'A forgotten passphrase cannot be recovered. The only way on is to delete all data on this device. You can then restore a backup.',
    label: 'Passphrase',
    show: 'Show what I type',
    hide: 'Hide what I type',
  },
  skip: 'Skip',
  unlock: 'Unlock',
  lockNow: 'Lock now',
  confirmOwner: "Confirm it's you",
  eraseDigit: 'Erase last digit',
  digitsTyped_one: '{{count}} digit typed',
  digitsTyped_other: '{{count}} digits typed',
  lockedOut: 'Too many wrong attempts.',
  countdown: 'Try again in {{time}}',
  biometrics: {
    use: { face: 'Use face unlock', fingerprint: 'Use fingerprint', other: 'Use biometrics' },
    offer: 'Unlock faster',
    offerMessage: 'Open the vault without typing. What you just chose will still work.',
    prompt: 'Unlock your vault',
  },
  failure: {
    title: "The vault didn't open",
    otherTab: 'The vault is in another tab',
    takeOver: 'Use it here',
    restore: 'Restore a backup',
    beforeRestore:
      "The vault that can't be opened is deleted first, for good. You then choose your backup file.",
  },
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      "Every document, page, reminder and setting on this device is deleted for good. Backups that you saved elsewhere aren't touched.",
    word: 'DELETE',
    typeWord: 'Type {{word}} to confirm',
  },
} as const;

export const lockErrors: Record<LockErrorCode, string> = {
  'key-missing':
    "The key to this vault can't be found on this device. Nothing was changed. Try again, or restore a backup.",
  'secure-store-failed':
    "This device's secure storage didn't answer. Try again, or restart the device.",
  'pin-invalid': 'Use 4 to 8 digits.',
  'passphrase-invalid': 'Use 10 characters or more.',
  'pin-wrong': 'Wrong PIN. Try again.',
  'passphrase-wrong': 'Wrong passphrase. Try again.',
  'locked-out': 'Too many wrong attempts. Wait, then try again.',
  'biometrics-refused': "Biometrics didn't work. You can still unlock by typing.",
  'biometrics-changed':
    'The biometrics on this device have changed. Unlock by typing, then turn them on again in Settings.',
  'vault-erased': 'This was stopped because all data was deleted.',
};
