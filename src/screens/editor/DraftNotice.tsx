import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { t } from '@/language';
import { isFileDraftId } from '@/model/draft';
import { Notice } from '@/ui';
import type { Snapshot } from '@/vault/snapshot';
import { useSnapshot } from '../shared/vaultContext';

function waitingIds({ drafts, byId }: Snapshot): string[] {
  return Object.values(drafts)
    .filter(({ documentId }) => !documentId || !byId.get(documentId)?.deletedAt)
    .map(({ id }) => id);
}

/** On Home: the way back to a form that Back or a restart cut short. A draft reminds of nothing. */
export function DraftNotice(): ReactNode {
  const count = useSnapshot((snapshot) => waitingIds(snapshot).length);
  const id = useSnapshot((snapshot) => waitingIds(snapshot)[0]);
  if (!id) return null;
  // Any other draft is named after its form's address.
  const onPress = (): void => router.navigate(isFileDraftId(id) ? '/add-many' : `/${id}`);
  return (
    <Notice
      icon={PencilLine}
      message={t('editor.draft.waiting', { count })}
      action={{ label: t('editor.draft.resume'), onPress }}
    />
  );
}
