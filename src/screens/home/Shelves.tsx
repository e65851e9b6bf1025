import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactNode } from 'react';
import { formatNumber, t } from '@/language';
import { SUBSETS } from '@/model/listFilter';
import { Card, ListRow } from '@/ui';
import { useSnapshot } from '../shared/vaultContext';
import { UNFILTERED, useChangeHome } from './homeState';

/** The ways to what was archived or deleted, once there is any. */
export function Shelves({ onChosen }: { onChosen?: () => void }): ReactNode {
  const documents = useSnapshot((snapshot) => snapshot.documents);
  const archived = useMemo(() => documents.filter(SUBSETS.archived).length, [documents]);
  const deleted = useSnapshot((snapshot) => snapshot.deleted.length);
  const changeHome = useChangeHome();

  function go(href: '/' | '/deleted'): void {
    onChosen?.();
    router.navigate(href);
  }

  if (archived + deleted === 0) return null;
  return (
    <Card rows>
      {archived > 0 && (
        <ListRow
          icon={Archive}
          title={t('home.archived')}
          value={formatNumber(archived)}
          onPress={() => {
            changeHome({ ...UNFILTERED, subset: 'archived' });
            go('/');
          }}
        />
      )}
      {deleted > 0 && (
        <ListRow
          icon={Trash}
          title={t('home.deleted.title')}
          value={formatNumber(deleted)}
          onPress={() => go('/deleted')}
        />
      )}
    </Card>
  );
}
