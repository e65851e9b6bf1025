import type { Instant } from '@/model/calendar';
import { asEarlierVersion, type Document, type DocumentFields } from '@/model/document';
import { VaultError } from '@/model/errors';
import { checkPages, type Page } from '@/model/page';
import { documentFieldsSchema } from '@/model/schemas';
import { nowOrAfter } from './documents';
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
  await vault.commit(({ byId, documents }) => {
    // Each new document is later than the newest so far, so that they list in the order of saving.
    let newest = documents[0]?.createdAt;
    return {
      documents: checked.map((form) => {
        const before = byId.get(form.id);
        return before
          ? edited(before, form, nowOrAfter(vault, before.updatedAt))
          : added(form, (newest = nowOrAfter(vault, newest)));
      }),
      drafts: Object.fromEntries(
        forms.flatMap(({ draftId }) => (draftId ? [[draftId, null]] : [])),
      ),
    };
  });
  // Not awaited: the document is saved, however long the system's question stays open.
  if (checked.some((form) => form.fields.expiryDate)) void vault.reminders.askPermission();
}

function checkForm(form: DocumentForm): DocumentForm {
  checkPages(form.pages);
  const result = documentFieldsSchema.validate(form.fields);
  if (result.error) throw new VaultError('invalid-fields', {}, result.error);
  return { ...form, fields: result.value };
}

function added({ id, fields, pages, dateUnchecked }: DocumentForm, at: Instant): Document {
  return { ...fields, id, pages, dateUnchecked, createdAt: at, updatedAt: at };
}

function edited(before: Document, form: DocumentForm, at: Instant): Document {
  const { createdAt, pinned, archivedAt, snoozedUntil, versions } = before;
  const after = { ...added(form, at), createdAt, pinned, versions };
  if (!form.versionId) {
    const sameDate = after.expiryDate === before.expiryDate;
    return { ...after, archivedAt, snoozedUntil: sameDate ? snoozedUntil : undefined };
  }
  if (versions?.some((version) => version.id === form.versionId)) return after;
  return {
    ...after,
    versions: [asEarlierVersion(before, form.versionId, at), ...(versions ?? [])],
  };
}
