import type { Page } from './page';

/** An unsaved form. It is sealed in the vault, so it survives Back, auto-lock and a restart. */
export interface Draft<Values = unknown> {
  /** Names the form that it belongs to. */
  id: string;
  /** The document that it edits or renews. Erasing that document erases the draft. */
  documentId?: string;
  values: Values;
  pages: Page[];
}
