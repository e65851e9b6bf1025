import { useState } from 'react';
import { t } from '@/language';
import type { FormStart } from '@/model/form/start';
import { useConfirm } from '@/ui';
import { saveDocument, type DocumentForm } from '@/vault/saveDocument';
import { useVault } from '../shared/vaultContext';
import type { OpenDraft } from './useDraft';

type Entries = Pick<DocumentForm, 'fields' | 'dateUnchecked'>;

/** Turns the draft into its document. After a failure the draft is as it was. */
export function useSave(
  { blank, purpose }: FormStart,
  { end }: OpenDraft,
  onSaved: (documentId: string) => void,
): [save: (entries: Entries) => Promise<void>, failure: unknown] {
  const vault = useVault();
  const confirm = useConfirm();
  const [failure, setFailure] = useState<unknown>();
  const renewing = purpose === 'renew';

  function confirmUndated(): Promise<boolean> {
    return confirm({
      title: t('editor.undated.title'),
      message: t('editor.undated.message'),
      confirmLabel: t('editor.undated.confirm'),
    });
  }

  async function save(entries: Entries): Promise<void> {
    setFailure(undefined);
    if (renewing && !entries.fields.expiryDate && !(await confirmUndated())) return;
    const id = blank.documentId ?? vault.device.crypto.randomId();
    const versionId = renewing ? vault.device.crypto.randomId() : undefined;
    await end(async (pages) => {
      await saveDocument(vault, { ...entries, id, pages, versionId, draftId: blank.id });
      onSaved(id);
    }).catch(setFailure);
  }

  return [save, failure];
}
