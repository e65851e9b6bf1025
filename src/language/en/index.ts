import type { ErrorCode } from '@/model/errors';
import { backup, backupErrors } from './backup';
import { categories } from './categories';
import { common } from './common';
import { detail, sharingErrors } from './detail';
import { editor, intakeErrors } from './editor';
import { engineErrors } from './engine';
import { home } from './home';
import { listErrors, lists } from './lists';
import { lock, lockErrors } from './lock';
import { maintenance } from './maintenance';
import { platform, storageErrors } from './platform';
import { recordErrors } from './records';
import { reminders } from './reminders';
import { settings } from './settings';
import { year } from './year';

const errors: Record<ErrorCode, string> = {
  ...backupErrors,
  ...engineErrors,
  ...intakeErrors,
  ...listErrors,
  ...lockErrors,
  ...recordErrors,
  ...sharingErrors,
  ...storageErrors,
};

export const en = {
  backup,
  categories,
  common,
  detail,
  editor,
  errors,
  home,
  lists,
  lock,
  maintenance,
  platform,
  reminders,
  settings,
  year,
};
