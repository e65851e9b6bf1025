import { router } from 'expo-router';
import BellDot from 'lucide-react-native/icons/bell-dot';
import type { ReactNode } from 'react';
import { t } from '@/language';
import type { Reminder } from '@/model/reminders';
import { Notice } from '@/ui';
import { healthOf, isProblem } from '@/vault/reminders/health';
import { markSeen, nextReminders, unseenReminders } from '@/vault/reminders/queries';
import type { VaultBase } from '@/vault/types';
import { useReminderQuery, useReminderStatus } from '../shared/useReminders';
import { useVault } from '../shared/vaultContext';
import { healthLook } from './healthLook';

const firstToCome = (vault: VaultBase): Promise<Reminder[]> => nextReminders(vault, 1);
const openHealth = (): void => router.navigate('/reminders');

/** Home's lines for reminders that can't arrive, and for those that fell due unseen. */
export function ReminderNotices(): ReactNode {
  const vault = useVault();
  const health = healthOf(useReminderStatus());
  const anyToCome = Boolean(useReminderQuery(firstToCome)?.length);
  const count = new Set(useReminderQuery(unseenReminders)?.map((each) => each.documentId)).size;
  return (
    <>
      {anyToCome && isProblem(health) && (
        <Notice
          {...healthLook(health)}
          message={t(
            health === 'failed' ? 'reminders.health.failed.title' : 'reminders.cannotArrive',
          )}
          action={{ label: t('reminders.fix'), onPress: openHealth }}
        />
      )}
      {count > 0 && (
        <Notice
          icon={BellDot}
          tone="accent"
          message={t('reminders.unseen.line', { count })}
          action={{ label: t('reminders.unseen.show'), onPress: openHealth }}
          onDismiss={() => markSeen(vault)}
        />
      )}
    </>
  );
}
