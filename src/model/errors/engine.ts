export type EngineErrorCode = 'pdf-needs-password' | 'page-undrawable' | 'engine-failed';
