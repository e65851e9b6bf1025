import type { RecordErrorCode } from '@/model/errors';

export const recordErrors: Record<RecordErrorCode, string> = {
  'vault-too-new': 'This vault was saved by a newer version of the app. Update the app to open it.',
  'invalid-fields': 'Some fields need a change before this can be saved.',
  'document-gone': 'This document is no longer in the vault.',
  'page-damaged': 'This page is damaged. Restore it from a backup.',
  'category-name-invalid': 'Enter a name of 1 to 40 characters.',
  'category-name-taken': 'There is already a category with this name.',
  'category-protected': "Other can't be renamed or deleted.",
};
