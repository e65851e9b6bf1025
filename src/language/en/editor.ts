import type { IntakeErrorCode } from '@/model/errors/intake';

export const editor = {
  period: {
    unit: 'Unit',
    day: 'Days',
    week: 'Weeks',
    month: 'Months',
    year: 'Years',
  },
  leadTimes: {
    add: 'Add a reminder',
    common: 'Common choices',
    howLong: 'How long before',
    outOfRange: 'Enter a whole number, for up to 10 years.',
    tooMany: 'There is no room for another reminder. Turn one off first.',
  },
} as const;

export const intakeErrors: Record<IntakeErrorCode, string> = {
  'file-too-large': 'File larger than 25 MB',
  'file-empty': 'This file is empty. Save or download it again.',
  'file-cut-off': 'This file is cut off before its end. Save or download it again.',
  'file-unknown': 'This file is not a PDF or a JPEG, PNG, HEIC, WebP or AVIF photo.',
  'file-unreadable': "Can't read this file. Check that it is on this device, then try again.",
  'too-many-pages': 'A document holds up to 20 pages. Put the rest in another document.',
  'mixed-pages': "A PDF can't be mixed with photos. Put it in another document.",
  'photos-denied': 'Access to your photos is turned off. Allow it in settings to pick one.',
  'picker-failed': "Can't get that file. Try again.",
  'camera-denied': 'Camera access is turned off. Allow it in settings to take a photo.',
  'camera-missing': 'No camera was found. Pick a photo or a PDF instead.',
  'camera-failed': "The camera isn't working. Close other apps that use it, then try again.",
};
