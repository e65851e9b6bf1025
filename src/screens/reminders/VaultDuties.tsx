import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { errorMessage, formatNearDate, t } from '@/language';
import type { NotificationTap } from '@/model/ports/notifications';
import { useToast } from '@/ui';
import { snoozeDocument } from '@/vault/documents';
import { markSeen } from '@/vault/reminders/queries';
import { startUpkeep } from '@/vault/upkeep';
import { useBackupDuties } from '../backup/useBackupDuties';
import { openDocument } from '../shared/openDocument';
import { useLockableVault, useVault } from '../shared/vaultContext';

/** Long enough for Home and its thumbnails to be drawn first. */
const MILLISECONDS_BEFORE_UPKEEP = 400;

/** What an unlocked vault does behind its screens. It draws nothing. */
export function VaultDuties(): null {
  const vault = useVault();
  const { openAd } = useLockableVault();
  const toast = useToast();
  useBackupDuties();

  useEffect(() => {
    const timer = setTimeout(() => void startUpkeep(vault), MILLISECONDS_BEFORE_UPKEEP);
    return () => clearTimeout(timer);
  }, [vault]);

  async function follow({ action, documentId = '', day }: NotificationTap): Promise<void> {
    const { byId } = vault.snapshot.getState();
    const document = byId.get(documentId);
    if (!document || document.deletedAt) {
      if (day) router.navigate('/');
    } else if (action === 'snooze') {
      await snoozeDocument(vault, documentId);
      const today = vault.today.getState();
      const until = byId.get(documentId)?.snoozedUntil ?? today;
      toast(t('reminders.snoozed', { date: formatNearDate(until, today) }));
    } else if (action === 'renew') {
      router.navigate(`/renew/${documentId}`);
    } else {
      openDocument(documentId);
    }
    if (!day) return;
    // After a cold start the rows are not yet marked as fired.
    await vault.reminders.reconcile();
    await markSeen(vault, { day });
  }

  const onTap = useEffectEvent((tap: NotificationTap) => {
    openAd.forgo();
    follow(tap).catch((error: unknown) => toast(errorMessage(error)));
  });
  useEffect(() => vault.device.notifications.onTap((tap) => onTap(tap)), [vault]);

  return null;
}
