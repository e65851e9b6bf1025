export type EngineErrorCode =
  'pdf-needs-password' | 'page-undrawable' | 'engine-failed' | 'safe-copy-too-large';
