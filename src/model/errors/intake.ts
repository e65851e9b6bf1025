export type IntakeErrorCode = 'file-too-large' | 'too-many-pages' | 'mixed-pages';
