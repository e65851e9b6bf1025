import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Bell from 'lucide-react-native/icons/bell';
import History from 'lucide-react-native/icons/rotate-ccw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { t } from '@/language';
import { Card, ListRow, Screen, SectionHeading, type Glyph } from '@/ui';
import { DeleteAllDialog } from '../lock/DeleteAllDialog';
import { DefaultLeadTimesRow } from './DefaultLeadTimesRow';
import { PrivacySettings } from './PrivacySettings';

export function Settings(): ReactNode {
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen large title={t('settings.title')}>
      <Card rows>
        <RouteRow icon={Bell} title={t('settings.reminders')} route="/reminders" />
        <DefaultLeadTimesRow />
        <RouteRow icon={ArchiveRestore} title={t('settings.backup')} route="/backup" />
      </Card>

      <SectionHeading title={t('settings.privacy')} />
      <PrivacySettings />

      <SectionHeading title={t('settings.data')} />
      <Card rows>
        <RouteRow icon={ArrowDownUp} title={t('lists.title')} route="/import-export" />
        <RouteRow icon={History} title={t('settings.deleted')} route="/deleted" />
        <RouteRow icon={ScanSearch} title={t('maintenance.title')} route="/check-vault" />
        <RouteRow icon={Stethoscope} title={t('platform.selfCheck.title')} route="/self-check" />
      </Card>
      <Card rows>
        <ListRow
          danger
          icon={Trash}
          title={t('lock.deleteAll.action')}
          trailing={null}
          onPress={() => setDeleting(true)}
        />
      </Card>
      {deleting && (
        <DeleteAllDialog message={t('lock.deleteAll.message')} onClose={() => setDeleting(false)} />
      )}
    </Screen>
  );
}

function RouteRow({ route, ...row }: { icon: Glyph; title: string; route: string }): ReactNode {
  return <ListRow {...row} onPress={() => router.navigate(route)} />;
}
