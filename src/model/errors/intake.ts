/** Those that begin with `file-` carry the file's `name`. */
export type IntakeErrorCode =
  | 'file-too-large'
  | 'file-empty'
  | 'file-cut-off'
  | 'file-unknown'
  | 'file-unreadable'
  | 'too-many-pages'
  | 'too-many-files'
  | 'mixed-pages'
  | 'photos-denied'
  | 'picker-failed'
  | 'camera-denied'
  | 'camera-missing'
  | 'camera-failed';
