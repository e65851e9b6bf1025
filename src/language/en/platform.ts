import type { StorageErrorCode } from '@/model/errors/storage';

export const platform = {
  update: {
    ready: 'A new version is ready.',
    restart: 'Restart',
  },
  storage: {
    atRisk: 'This browser may clear your vault.',
    protect: 'Protect it',
    title: 'Protect your vault',
    why: 'A browser can remove what a site has stored, when space runs low or the site goes unused. An installed app is usually spared, and a backup is safe either way.',
    install: 'Install the app',
    installByMenu:
      "To install the app, open the browser's menu and choose Install or Add to Home Screen. Make a backup first: in Safari, the installed app starts with an empty vault.",
    backUp: 'Make a backup',
  },
  selfCheck: {
    title: 'Self-check',
    about:
      'Tries each part of this device that the vault relies on. It works in a scratch vault and leaves your documents alone. The report holds no personal data.',
    run: 'Run the check',
    copy: 'Copy the report',
    copied: 'Report copied',
    allPassed: 'Every part works on this device.',
    someSkipped: 'Notifications are off, so they were not tried. Every other part works.',
    someFailed: "A part failed. Copy the report and send it to the app's makers.",
    notice: 'Notifications reach you on this device.',
    running: 'Checking',
    outcomes: {
      passed: 'Passed in {{milliseconds}} ms',
      failed: 'Failed',
      skipped: 'Not tried',
    },
    parts: {
      crypto: 'Encryption',
      database: 'Database',
      files: 'Files',
      secrets: 'Secure store',
      notifications: 'Notifications',
      engine: 'Page reader',
    },
  },
} as const;

export const storageErrors: Record<StorageErrorCode, string> = {
  'disk-full': 'This device is out of space. Free some, then try again.',
  'open-in-another-tab': 'The vault is open in another tab.',
  'worker-failed': 'Part of the app did not load. Check your connection, then try again.',
};
