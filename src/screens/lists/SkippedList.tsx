import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import type { Skipped } from '@/formats/lists';
import { errorMessage, formatNumber, t } from '@/language';
import { placeOfSkipped } from '@/language/contents';
import { Button, Card, ListRow, SectionHeading } from '@/ui';

const SHOWN_AT_FIRST = 3;
const SHOWN_AT_A_TAP = 100;

export function SkippedList({ skipped }: { skipped: Skipped[] }): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (skipped.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('lists.skipped')} note={formatNumber(skipped.length)} />
      <Card rows>
        {skipped.slice(0, shown).map((each, index) => (
          <ListRow
            key={index}
            icon={TriangleAlert}
            iconColor="soon"
            title={placeOfSkipped(each)}
            subtitle={errorMessage(each.reason)}
          />
        ))}
        {skipped.length > shown && (
          <Button
            kind="text"
            label={t('lists.showMore')}
            onPress={() => setShown(shown + SHOWN_AT_A_TAP)}
          />
        )}
      </Card>
    </>
  );
}
