import type { ReactNode } from 'react';
import type { Entry } from '@/formats/lists';
import { categoryName, formatDate, joinFacts, t } from '@/language';
import { Card, ListRow, SectionHeading, useAnnouncement } from '@/ui';

const SHOWN = 3;

export function FirstDocuments({ entries }: { entries: Entry[] }): ReactNode {
  const found = t('lists.found', { count: entries.length });
  useAnnouncement(found);
  return (
    <>
      <SectionHeading title={found} />
      <Card rows>
        {entries.slice(0, SHOWN).map(({ fields, category = 'Other' }, index) => (
          <ListRow
            key={index}
            title={fields.title}
            subtitle={joinFacts(categoryName({ name: category }), fields.belongsTo, fields.number)}
            value={fields.expiryDate ? formatDate(fields.expiryDate) : t('lists.noExpiry')}
          />
        ))}
      </Card>
    </>
  );
}
