import type { EngineErrorCode } from '@/model/errors/engine';

export const engineErrors: Record<EngineErrorCode, string> = {
  'pdf-needs-password': 'This PDF needs its password.',
  'page-undrawable': "This page can't be shown.",
  'engine-failed': "Couldn't work on this page. Try again.",
  'safe-copy-too-large': "These pages don't fit that size. Choose fewer pages or a larger size.",
};
