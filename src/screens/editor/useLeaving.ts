import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { errorMessage, t } from '@/language';
import { useConfirm, useToast } from '@/ui';

interface Leaving {
  /** Asks first where something would be lost, and tells whether it was discarded. */
  askAndDiscard(): Promise<boolean>;
  /** Leaves with no question. */
  leaveBy(navigate: () => void): void;
}

/**
 * Asks before the close button, Android's Back or a swipe leaves unsaved changes behind. A browser's
 * Back can't be held up, and keeps the draft.
 */
export function useLeaving(changed: boolean, discard: () => Promise<void>): Leaving {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const [exit, setExit] = useState<{ navigate(): void }>();

  async function askAndDiscard(): Promise<boolean> {
    const agreed = await confirm({
      title: t('editor.leave.title'),
      message: t('editor.leave.message'),
      confirmLabel: t('editor.leave.discard'),
      cancelLabel: t('editor.leave.stay'),
      danger: true,
    });
    // A full disk must not hold the owner on this screen. The draft then stays.
    if (agreed) await discard().catch((error: unknown) => toast(errorMessage(error)));
    return agreed;
  }

  usePreventRemove(changed && !exit, ({ data }) => {
    const navigate = (): void => navigation.dispatch(data.action);
    void askAndDiscard().then((discarded) => discarded && setExit({ navigate }));
  });
  // In an effect, so that the guard above has been lifted by then.
  useEffect(() => exit?.navigate(), [exit]);

  return { askAndDiscard, leaveBy: (navigate) => setExit((first) => first ?? { navigate }) };
}
