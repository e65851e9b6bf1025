import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import { useState, type ReactNode } from 'react';
import { t } from '@/language';
import { isFileDraftId } from '@/model/draft';
import { startReviewing } from '@/model/form/review';
import { startAdding } from '@/model/form/start';
import { Button, goBack } from '@/ui';
import { openDocument } from '../shared/openDocument';
import { useVault } from '../shared/vaultContext';
import { Editor } from './Editor';

/** `draft` names a file that was shared in, and `review` one from the list of many. */
export function AddScreen(): ReactNode {
  const { draft, review } = useLocalSearchParams();
  if (isFileDraftId(review)) return <OneOfMany key={review} draftId={review} />;
  const draftId = isFileDraftId(draft) ? draft : undefined;
  return <NewDocument key={draftId} draftId={draftId} />;
}

function NewDocument({ draftId }: { draftId?: string }): ReactNode {
  const [start] = useState(() => startAdding(draftId));
  return (
    <Editor
      start={start}
      onSaved={(id) => openDocument(id, { replace: true })}
      aside={
        <Button
          kind="text"
          icon={Files}
          label={t('editor.many.open')}
          onPress={() => router.replace('/add-many')}
        />
      }
    />
  );
}

function OneOfMany({ draftId }: { draftId: string }): ReactNode {
  const vault = useVault();
  const [start] = useState(() => {
    const { drafts, categories } = vault.snapshot.getState();
    return drafts[draftId] && startReviewing(drafts[draftId], categories);
  });
  return start ? <Editor listed start={start} onSaved={goBack} /> : <Redirect href="/add-many" />;
}
