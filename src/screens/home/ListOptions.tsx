import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { formatNumber, t } from '@/language';
import { ownersOf, SUBSETS } from '@/model/listFilter';
import { Card, Chip, ChipRow, ListRow, SectionHeading, Sheet } from '@/ui';
import { useSnapshot } from '../shared/vaultContext';
import { useChangeHome, useHome, type HomeState } from './homeState';
import { Shelves } from './Shelves';

const CHORES = [
  { subset: 'needsScan', icon: ScanLine },
  { subset: 'checkDate', icon: CalendarSearch },
] as const;

/** A filter appears here once some document would match it. */
export function ListOptions({ onClose }: { onClose: () => void }): ReactNode {
  const documents = useSnapshot((snapshot) => snapshot.documents);
  const belongsTo = useHome((home) => home.belongsTo);
  const changeHome = useChangeHome();
  const owners = ownersOf(documents);

  function choose(change: Partial<HomeState>): void {
    changeHome(change);
    onClose();
  }

  return (
    <Sheet title={t('home.filter.title')} onClose={onClose}>
      {owners.length > 0 && (
        <>
          <SectionHeading title={t('home.filter.belongsTo')} />
          <ChipRow label={t('home.filter.belongsTo')}>
            {owners.map((owner) => (
              <Chip
                key={owner}
                role="checkbox"
                label={owner}
                selected={owner === belongsTo}
                onPress={() => choose({ belongsTo: owner === belongsTo ? undefined : owner })}
              />
            ))}
          </ChipRow>
        </>
      )}
      <Card rows>
        {CHORES.map(({ subset, icon }) => {
          const count = documents.filter(SUBSETS[subset]).length;
          return (
            count > 0 && (
              <ListRow
                key={subset}
                icon={icon}
                title={t(`home.${subset}`)}
                value={formatNumber(count)}
                onPress={() => choose({ subset })}
              />
            )
          );
        })}
        <ListRow
          icon={ListChecks}
          title={t('home.select.start')}
          subtitle={t('home.select.hint')}
          onPress={() => choose({ selection: new Set() })}
        />
      </Card>
      <Shelves onChosen={onClose} />
    </Sheet>
  );
}
