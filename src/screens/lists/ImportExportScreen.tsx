import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { openLists, type OpenedLists } from '@/formats/lists';
import { errorMessage, t } from '@/language';
import type { LargeFile } from '@/model/ports/transfer';
import { Button, Notice, Screen, Spinner } from '@/ui';
import { dropPicked, useKept } from '../backup/useKept';
import { usePickFile } from '../backup/useStartImport';
import { OfferCard } from '../shared/OfferCard';
import { useDevice } from '../shared/vaultContext';
import { ExportCard } from './ExportCard';
import { ImportScreen } from './ImportScreen';

export function ImportExportScreen(): ReactNode {
  const { picked } = useKept();
  const file = useStore(picked, (state) => (state.purpose === 'list' ? state.file : undefined));
  const pick = usePickFile();
  const { opened, failure } = useOpened(file);

  // A list is in the clear, so its copy does not outlast this screen.
  useEffect(() => () => dropPicked(picked), [picked]);

  if (opened) return <ImportScreen opened={opened} onLeave={() => dropPicked(picked)} />;
  return (
    <Screen title={t('lists.title')} leave="back">
      <OfferCard title={t('lists.intro')} text={t('lists.introText')}>
        {failure !== undefined && <Notice tone="expired" message={failure} />}
        {file && failure === undefined ? (
          <Spinner label={t('lists.reading')} />
        ) : (
          <Button
            kind="accent"
            label={t(file ? 'lists.otherFile' : 'lists.choose')}
            onPress={() => pick('list')}
          />
        )}
      </OfferCard>
      <ExportCard />
    </Screen>
  );
}

interface Outcome {
  file?: LargeFile;
  opened?: OpenedLists;
  failure?: string;
}

function useOpened(file: LargeFile | undefined): Outcome {
  const device = useDevice();
  const [outcome, setOutcome] = useState<Outcome>({});
  useEffect(() => {
    if (!file) return;
    openLists(device, file).then(
      (opened) => setOutcome({ file, opened }),
      (error: unknown) => setOutcome({ file, failure: errorMessage(error) }),
    );
  }, [device, file]);
  return outcome.file === file ? outcome : {};
}
