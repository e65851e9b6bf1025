import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { errorMessage } from '@/language';
import { Screen, Spinner, useToast } from '@/ui';
import { receive } from '@/vault/inbox';
import { useGrace } from '../gate/useGrace';
import { useDevice, useVault } from '../shared/vaultContext';
import { draftOfItsOwn, MANY, withinLimit } from './many/arrivals';

/** Where another app's share arrives. One file leads to Add, and several to the review list. */
export function SharedInScreen(): ReactNode {
  const vault = useVault();
  const device = useDevice();
  const withGrace = useGrace();
  const toast = useToast();
  const taken = useRef(false);

  async function takeIn(): Promise<void> {
    const files = (await device.takeSharedFiles?.()) ?? [];
    const arrivals = withinLimit(vault, files).map((file) => {
      const { blank } = draftOfItsOwn(vault);
      return { file, blank, screen: files.length > 1 ? MANY : blank.id };
    });
    const sealed = receive(vault, arrivals);
    const [first] = arrivals;
    if (!first) router.dismissTo('/');
    else router.replace(first.screen === MANY ? '/add-many' : `/add?draft=${first.blank.id}`);
    await sealed;
  }

  const begin = useEffectEvent(() => {
    if (taken.current) return;
    taken.current = true;
    withGrace(takeIn).catch((error: unknown) => {
      toast(errorMessage(error));
      router.dismissTo('/');
    });
  });
  useEffect(() => begin(), []);

  return (
    <Screen leave="close">
      <Spinner />
    </Screen>
  );
}
