import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';

import { t } from '@/language';
import { daysBetween, type CalendarDate } from '@/model/calendar';
import type { Browser, BrowserOffers } from '@/model/ports/system';
import { Button, Notice, Sheet, Text } from '@/ui';
import { sealedValue } from '@/vault/sealedValue';

import { useSnapshot, useToday, useVault } from '../shared/vaultContext';

const QUIET_DAYS = 30;
const warningDismissedOn = sealedValue<CalendarDate | undefined>(
  'storage-warning-dismissed',
  undefined,
);

/** Home's line where the browser may clear the vault. */
export function StorageNotice({ browser }: { browser: Browser }): ReactNode {
  const vault = useVault();
  const today = useToday();
  const { install } = useSyncExternalStore(browser.onOffers, browser.offers);
  const holdsDocuments = useSnapshot((snapshot) => snapshot.documents.length > 0);
  const dismissedOn = useSnapshot(warningDismissedOn.read);
  const [kept, setKept] = useState(true);
  const [explaining, setExplaining] = useState(false);
  const quiet = dismissedOn !== undefined && daysBetween(dismissedOn, today) < QUIET_DAYS;

  // Firefox puts the question to the owner, so it waits until there is something to lose.
  // Installing changes Chrome's answer.
  useEffect(() => {
    if (holdsDocuments) browser.keepStorage().then(setKept, () => setKept(false));
  }, [browser, holdsDocuments, install]);

  return (
    <>
      {holdsDocuments && !kept && !quiet && (
        <Notice
          icon={ShieldAlert}
          message={t('platform.storage.atRisk')}
          action={{ label: t('platform.storage.protect'), onPress: () => setExplaining(true) }}
          onDismiss={() => warningDismissedOn.write(vault, today)}
        />
      )}
      {explaining && <ProtectSheet install={install} onClose={() => setExplaining(false)} />}
    </>
  );
}

interface ProtectSheetProps extends Pick<BrowserOffers, 'install'> {
  onClose(): void;
}

function ProtectSheet({ install, onClose }: ProtectSheetProps): ReactNode {
  function backUp(): void {
    onClose();
    router.push('/backup');
  }

  return (
    <Sheet
      title={t('platform.storage.title')}
      onClose={onClose}
      footer={
        <>
          {install && (
            <Button label={t('platform.storage.install')} onPress={() => install().then(onClose)} />
          )}
          <Button kind="accent" label={t('platform.storage.backUp')} onPress={backUp} />
        </>
      }
    >
      <Text>{t('platform.storage.why')}</Text>
      {!install && <Text color="muted">{t('platform.storage.installByMenu')}</Text>}
    </Sheet>
  );
}
