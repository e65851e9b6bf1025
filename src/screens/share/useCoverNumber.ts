import { useEffect, useRef, type Dispatch, type SetStateAction } from 'react';
import { t } from '@/language';
import { useAction, useToast } from '@/ui';
import { holdBackgroundReading } from '@/vault/derived/queue';
import type { Shared } from '@/vault/sharing/originals';
import { useVault } from '../shared/vaultContext';
import type { Leafing } from '../viewer/useLeafing';
import { sheetKey, withCovers, type Choices, type Cover } from './safeCopyChoices';

/** Reads the pages, and covers the number and the machine-readable zone wherever they are. */
export function useCoverNumber(
  shared: Shared[],
  leafing: Leafing,
  setChoices: Dispatch<SetStateAction<Choices>>,
): [cover: () => void, reading: boolean] {
  const vault = useVault();
  const toast = useToast();
  const reading = useRef<AbortController>(undefined);
  useEffect(() => () => reading.current?.abort(), []);

  async function findCovers(signal: AbortSignal): Promise<Cover[]> {
    const { sensitivePlaces } = await import('@/reading');
    const numbers = shared.flatMap(({ pages, number }) => pages.map(() => number));
    const files = new Map(leafing.sheets.map(({ fileIndex, file }) => [fileIndex, file]));
    const covers: Cover[] = [];
    for (const [fileIndex, { source }] of files) {
      const places = await sensitivePlaces(
        vault.device.engine,
        [source],
        numbers[fileIndex],
        signal,
      );
      covers.push(
        ...places.map(({ sheet, box }) => ({ sheetKey: sheetKey({ fileIndex, sheet }), box })),
      );
    }
    return covers;
  }

  return useAction(async () => {
    const { signal } = (reading.current = new AbortController());
    const found = await findCovers(signal).finally(holdBackgroundReading(vault));
    if (signal.aborted) return;
    if (found.length === 0) return toast(t('detail.safeCopy.nothingFound'));

    const again = new Set(found.map((each) => JSON.stringify(each)));
    setChoices((before) =>
      withCovers(before, [
        ...before.covers.filter((each) => !again.has(JSON.stringify(each))),
        ...found,
      ]),
    );
    leafing.goTo(leafing.sheets.findIndex((sheet) => sheetKey(sheet) === found[0]?.sheetKey));
    toast(t('detail.safeCopy.covered', { count: found.length }));
  });
}
