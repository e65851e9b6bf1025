import type { ReviewedFile } from '@/model/form/review';
import { checkForm } from '@/model/form/values';
import { leadTimesFor } from './defaultLeadTimes';
import { discardDrafts } from './drafts';
import { saveDocument, type DocumentForm } from './saveDocument';
import type { OpenVault } from './types';

/** Saves the list as it was shown, less its twins. If one file is unfit, gives that and saves none. */
export async function saveReviewed(
  vault: OpenVault,
  files: ReviewedFile[],
): Promise<ReviewedFile | undefined> {
  const forms: DocumentForm[] = [];
  for (const file of files.filter(({ twin }) => !twin)) {
    const { draft, values, dateUnchecked } = file;
    const leadTimes = leadTimesFor(vault.snapshot.getState(), values.categoryId);
    const { fields, problems } = checkForm(values, leadTimes, vault.today.getState());
    if (Object.keys(problems).length > 0) return file;
    const id = vault.device.crypto.randomId();
    forms.push({ id, fields, pages: draft.pages, draftId: draft.id, dateUnchecked });
  }
  await saveDocument(vault, ...forms);
  await discardDrafts(
    vault,
    files.flatMap(({ twin, draft }) => (twin ? draft.id : [])),
  );
  return undefined;
}
