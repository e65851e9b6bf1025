import { useState, type ReactNode } from 'react';
import type { OpenedLists } from '@/formats/lists';
import { t } from '@/language';
import type { DateOrder } from '@/model/dateSpelling';
import { Button, Notice, Screen, Spinner, Text } from '@/ui';
import { importList, type ListSummary } from '@/vault/import/importList';
import { Imported } from '../backup/Imported';
import { ProgressCard } from '../backup/ProgressCard';
import { useWatchedWork } from '../backup/useWatchedWork';
import { useVault } from '../shared/vaultContext';
import { Columns } from './Columns';
import { FirstDocuments } from './FirstDocuments';
import { OrderQuestion } from './OrderQuestion';
import { SkippedList } from './SkippedList';
import { useListReading } from './useListReading';

/** From the preview of a list to the summary of its import. */
export function ImportScreen({
  opened,
  onLeave,
}: {
  opened: OpenedLists;
  onLeave(): void;
}): ReactNode {
  const vault = useVault();
  const [lists, setLists] = useState(opened.lists);
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const { reading, stale, failure: unreadable } = useListReading(lists, dateOrder);
  const { progress, failure = unreadable, run, cancel } = useWatchedWork();
  const [summary, setSummary] = useState<ListSummary>();
  const entries = reading?.entries ?? [];
  const skipped = [opened, reading, summary].flatMap((stage) => stage?.skipped ?? []);

  const start = (): Promise<void> =>
    run(async (watch) => setSummary(await importList(vault, entries, opened.companions, watch)));

  if (summary || progress) {
    return (
      <Screen key="result" title={t('lists.choose')} leave="back" onLeave={onLeave}>
        {progress && (
          <ProgressCard
            title={t('backup.progress.importing')}
            progress={progress}
            onCancel={cancel}
          />
        )}
        {summary && (
          <Imported title={t('lists.imported')} summary={{ ...summary, removed: undefined }}>
            {entries.some(({ files }) => files.length === 0) && (
              <Text color="muted">{t('lists.needScans')}</Text>
            )}
            <SkippedList skipped={skipped} />
          </Imported>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('lists.preview')}
      leave="back"
      onLeave={onLeave}
      footer={
        entries.length > 0 && (
          <Button
            kind="accent"
            label={t('lists.import', { count: entries.length })}
            disabled={stale}
            onPress={start}
          />
        )
      }
    >
      {failure !== undefined && <Notice tone="expired" message={failure} />}
      {stale && !reading && <Spinner label={t('lists.reading')} />}
      {reading?.question && (
        <OrderQuestion question={reading.question} answer={dateOrder} onAnswer={setDateOrder} />
      )}
      {reading && (dateOrder || !reading.question) && <FirstDocuments entries={entries} />}
      <SkippedList skipped={skipped} />
      <Columns lists={lists} onChange={setLists} />
    </Screen>
  );
}
