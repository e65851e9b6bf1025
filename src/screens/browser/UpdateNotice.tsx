import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useSyncExternalStore, type ReactNode } from 'react';
import { t } from '@/language';
import type { Browser } from '@/model/ports/system';
import { Notice } from '@/ui';

export function UpdateNotice({ browser }: { browser: Browser }): ReactNode {
  const { update } = useSyncExternalStore(browser.onOffers, browser.offers);
  if (!update) return null;
  return (
    <Notice
      icon={RefreshCw}
      message={t('platform.update.ready')}
      action={{ label: t('platform.update.restart'), onPress: update }}
    />
  );
}
