import type { ReactNode } from 'react';
import { joinFacts, t } from '@/language';
import { everyPage, type Document } from '@/model/document';
import { Card, ListRow } from '@/ui';
import { openDocument } from '../shared/openDocument';
import { useSnapshot } from '../shared/vaultContext';

const MOST_LISTED = 100;

interface DamageListProps {
  documents: Document[];
  damagedFiles: ReadonlySet<string>;
}

export function DamageList({ documents, damagedFiles }: DamageListProps): ReactNode {
  const unreadable = useSnapshot(({ damagedIds }) => damagedIds.length);
  const unlisted = documents.length - MOST_LISTED;
  return (
    <Card rows role="group" aria-label={t('maintenance.damaged.list')}>
      {documents.slice(0, MOST_LISTED).map((document) => (
        <ListRow
          key={document.id}
          role="link"
          title={document.title}
          subtitle={damagedPages(document, damagedFiles)}
          onPress={() => openDocument(document.id)}
        />
      ))}
      {unlisted > 0 && <ListRow title={t('maintenance.damaged.more', { count: unlisted })} />}
      {unreadable > 0 && (
        <ListRow title={t('maintenance.damaged.unreadable', { count: unreadable })} />
      )}
    </Card>
  );
}

function damagedPages(document: Document, damagedFiles: ReadonlySet<string>): string {
  const names = everyPage(document).flatMap((page, index) => {
    if (!damagedFiles.has(page.filePath)) return [];
    return index < document.pages.length
      ? t('maintenance.damaged.page', { number: index + 1 })
      : t('maintenance.damaged.earlierPage');
  });
  return joinFacts(...new Set(names));
}
