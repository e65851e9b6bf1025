import { fileDraftId, type Draft } from '@/model/draft';
import { VaultError } from '@/model/errors';
import { fileDrafts, MOST_FILES_IN_REVIEW } from '@/model/form/review';
import { startAdding } from '@/model/form/start';
import type { IncomingFile } from '@/model/page';
import { inboxOf } from '@/vault/inbox';
import type { OpenVault } from '@/vault/types';

/** The review list's name in the inbox. */
export const MANY = 'many';

export function draftOfItsOwn(vault: OpenVault): { blank: Draft } {
  return { blank: startAdding(fileDraftId(vault.device.crypto.randomId())).blank };
}

/** Files for which the list has no room are refused by name, like any other that can't be taken. */
export function withinLimit(vault: OpenVault, files: IncomingFile[]): IncomingFile[] {
  const listed = fileDrafts(vault.snapshot.getState().drafts).length;
  const room = MOST_FILES_IN_REVIEW - listed - inboxOf(vault).getState().waiting.length;
  const read = (): Promise<never> => Promise.reject(new VaultError('too-many-files'));
  return files.map((file, index) => (index < room ? file : { ...file, read }));
}
