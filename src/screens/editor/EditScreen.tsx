import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { formatPeriod, t } from '@/language';
import { categoryWithId } from '@/model/category';
import type { Document } from '@/model/document';
import { startEditing, startRenewing } from '@/model/form/start';
import { nextTerm } from '@/model/renewal';
import { Emblem, EmptyState, Screen, Text } from '@/ui';
import { useSnapshot, useToday } from '../shared/vaultContext';
import { Editor } from './Editor';

export function EditScreen(): ReactNode {
  return <WithDocument form={Edit} />;
}

export function RenewScreen(): ReactNode {
  return <WithDocument form={Renew} />;
}

interface FormProps {
  document: Document;
}

function WithDocument({ form: Form }: { form: ComponentType<FormProps> }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useSnapshot(({ byId }) => byId.get(id));
  if (document && !document.deletedAt) return <Form key={id} document={document} />;
  return (
    <Screen leave="close">
      <EmptyState
        picture={<Emblem icon={FileX} tone="neutral" />}
        title={t('editor.gone.title')}
        message={t('editor.gone.message')}
      />
    </Screen>
  );
}

/** Back to its Detail, or on to it where the form was opened from a notification. */
function showSaved(id: string): void {
  router.dismissTo(`/document/${id}`);
}

function Edit({ document }: FormProps): ReactNode {
  return <Editor start={useMemo(() => startEditing(document), [document])} onSaved={showSaved} />;
}

function Renew({ document }: FormProps): ReactNode {
  const today = useToday();
  const category = useSnapshot(({ categories }) => categoryWithId(categories, document.categoryId));
  // Once only, or the moment of saving would show the term after next.
  const [start] = useState(() => startRenewing(document, category, today));
  const [term] = useState(() => nextTerm(document, today)?.term);
  return (
    <Editor
      start={start}
      guessNote={term && t('editor.date.sameTerm', { period: formatPeriod(term) })}
      onSaved={showSaved}
      aside={
        <Text variant="label" color="muted" align="center">
          {t('editor.renewing')}
        </Text>
      }
    />
  );
}
