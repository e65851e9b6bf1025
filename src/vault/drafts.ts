import { fileDraftId, type Draft } from '@/model/draft';
import { checkPages, type IncomingFile } from '@/model/page';
import { removePageFiles } from './pageFiles';
import { storePage } from './storePage';
import type { OpenVault } from './types';

/** Changes the stored draft with `blank`'s id, or starts from `blank`. `null` removes it. */
export function amendDraft<Values>(
  vault: OpenVault,
  blank: Draft<Values>,
  amend: (draft: Draft<Values>) => Draft<Values> | null,
): Promise<void> {
  return vault.commit(({ drafts }) => {
    const draft = (drafts[blank.id] as Draft<Values> | undefined) ?? blank;
    return { drafts: { [draft.id]: amend(draft) } };
  });
}

/** Does nothing where the draft has been saved or discarded in the meantime. */
export function amendStoredDraft(
  vault: OpenVault,
  id: string,
  parts: Partial<Draft>,
): Promise<void> {
  return vault.commit(({ drafts: { [id]: draft } }) =>
    draft ? { drafts: { [id]: { ...draft, ...parts } } } : {},
  );
}

/** Seals the file as the draft's last page, or in place of another. A refusal changes nothing. */
export async function addToDraft(
  vault: OpenVault,
  blank: Draft,
  file: IncomingFile,
  replacedPageId?: string,
): Promise<void> {
  const page = await storePage(vault, file);
  try {
    await amendDraft(vault, blank, (draft) => {
      const pages = draft.pages.map((each) => (each.id === replacedPageId ? page : each));
      if (!pages.includes(page)) pages.push(page);
      checkPages(pages);
      return { ...draft, pages, fileNames: { ...draft.fileNames, [page.id]: file.name } };
    });
  } catch (error) {
    await removePageFiles(vault, [page.filePath]);
    throw error;
  }
}

/** Gives each page a draft of its own in the list of many files. The first keeps what was typed. */
export function splitDraft(vault: OpenVault, id: string): Promise<void> {
  return vault.commit(({ drafts: { [id]: whole } }) => {
    const drafts: Record<string, Draft | null> = { [id]: null };
    whole?.pages.forEach((page, index) => {
      const partId = fileDraftId(vault.device.crypto.randomId());
      const values = index === 0 ? whole.values : {};
      drafts[partId] = { id: partId, values, pages: [page], fileNames: whole.fileNames };
    });
    return { drafts };
  });
}

/** With the files that no document holds. */
export function discardDrafts(vault: OpenVault, ids: string[]): Promise<void> {
  return vault.commit(() => ({ drafts: Object.fromEntries(ids.map((id) => [id, null])) }));
}
