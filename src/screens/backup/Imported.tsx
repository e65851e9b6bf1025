import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatNumber, t } from '@/language';
import { Button, Card, ListRow } from '@/ui';
import type { ImportSummary } from '@/vault/import/planImport';
import { StageHeading } from './StageHeading';

interface ImportedProps {
  title: string;
  summary: Partial<ImportSummary>;
  children?: ReactNode;
}

export function Imported({ title, summary, children }: ImportedProps): ReactNode {
  return (
    <>
      <StageHeading title={title} />
      <Card rows>
        {(['added', 'updated', 'unchanged', 'removed'] as const).map((kind) => {
          const count = summary[kind];
          return (
            count !== undefined && (
              <ListRow key={kind} title={t(`backup.restore.${kind}`)} value={formatNumber(count)} />
            )
          );
        })}
      </Card>
      {children}
      <Button kind="accent" label={t('common.done')} onPress={() => router.dismissTo('/')} />
    </>
  );
}
