import { asEarlierVersion, type Document, type DocumentFields } from '@/model/document';
import { VaultError } from '@/model/errors';
import { checkPages, type Page } from '@/model/page';
import { documentFieldsSchema } from '@/model/schemas';
import { editedAt } from './documents';
import type { OpenVault } from './types';

export interface DocumentForm {
  /** The form picks a new document's id, so that saving twice makes one document. */
  id: string;
  fields: DocumentFields;
  /** Their files are in the vault already. */
  pages: Page[];
  /** The draft that ends in the same transaction. */
  draftId?: string;
  /** Makes this a renewal: what the document held becomes an earlier version with this id. */
  versionId?: string;
  /** The expiry was read from a page and the owner has not looked at it. */
  dateUnchecked?: boolean;
}

/** Adds, edits or renews. Several forms are saved all together or not at all. */
export async function saveDocument(vault: OpenVault, ...forms: DocumentForm[]): Promise<void> {
  const checked = forms.map(checkForm);
  await vault.commit(({ byId }) => ({
    documents: checked.map((form) => savedDocument(vault, form, byId.get(form.id))),
    drafts: Object.fromEntries(forms.flatMap(({ draftId }) => (draftId ? [[draftId, null]] : []))),
  }));
  // Not awaited: the document is saved, however long the system's question stays open.
  if (checked.some((form) => form.fields.expiryDate)) void vault.reminders.askPermission();
}

function checkForm(form: DocumentForm): DocumentForm {
  checkPages(form.pages);
  const result = documentFieldsSchema.validate(form.fields);
  if (result.error) throw new VaultError('invalid-fields', {}, result.error);
  return { ...form, fields: result.value };
}

function savedDocument(vault: OpenVault, form: DocumentForm, before?: Document): Document {
  const { id, fields, pages, versionId, dateUnchecked } = form;
  const updatedAt = editedAt(vault, before);
  const added: Document = { ...fields, id, pages, dateUnchecked, createdAt: updatedAt, updatedAt };
  if (!before) return added;

  const { createdAt, pinned, archivedAt, snoozedUntil, versions } = before;
  const edited = { ...added, createdAt, pinned, versions };
  if (!versionId) {
    const sameDate = fields.expiryDate === before.expiryDate;
    return { ...edited, archivedAt, snoozedUntil: sameDate ? snoozedUntil : undefined };
  }
  if (versions?.some((version) => version.id === versionId)) return edited;
  return {
    ...edited,
    versions: [asEarlierVersion(before, versionId, updatedAt), ...(versions ?? [])],
  };
}
