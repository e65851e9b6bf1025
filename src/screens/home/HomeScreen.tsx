import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { t } from '@/language';
import { Emblem, EmptyState, Screen, useLayout } from '@/ui';
import { DocumentBrowser } from './DocumentBrowser';
import { EmptyHome } from './EmptyHome';
import { useVaultIsEmpty } from './homeState';

export function HomeScreen(): ReactNode {
  const layout = useLayout();
  if (useVaultIsEmpty()) return <EmptyHome />;
  if (layout !== 'panes') return <DocumentBrowser />;
  // The frame draws the list, and this is the pane in which a document will open.
  return (
    <Screen>
      <EmptyState
        picture={<Emblem icon={FileText} tone="neutral" />}
        title={t('home.nothingOpen.title')}
        message={t('home.nothingOpen.message')}
      />
    </Screen>
  );
}
