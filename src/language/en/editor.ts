import type { IntakeErrorCode } from '@/model/errors/intake';

export const editor = {} as const;

export const intakeErrors: Record<IntakeErrorCode, string> = {
  'file-too-large': 'File larger than 25 MB',
  'too-many-pages': 'A document holds up to 20 pages.',
  'mixed-pages': 'A document holds either photos or PDFs, not both.',
};
