import { router, useIsFocused } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import Images from 'lucide-react-native/icons/images';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorMessage, t } from '@/language';
import { awaitsReading } from '@/model/draft';
import { PAGE_MIMES } from '@/model/fileType';
import { fileDrafts, MOST_FILES_IN_REVIEW, reviewFiles } from '@/model/form/review';
import type { IncomingFile } from '@/model/page';
import {
  Button,
  Emblem,
  EmptyState,
  Notice,
  ProgressBar,
  Screen,
  space,
  Text,
  useToast,
} from '@/ui';
import { discardDrafts } from '@/vault/drafts';
import { dropArrivals } from '@/vault/inbox';
import { saveReviewed } from '@/vault/saveReviewed';
import { useDeferredStore } from '../../shared/useDeferredStore';
import { useDevice, useVault } from '../../shared/vaultContext';
import { DropZone } from '../intake/DropZone';
import { IntakeNotices } from '../intake/IntakeNotices';
import { useIntake } from '../intake/useIntake';
import { useLeaving } from '../useLeaving';
import { useReading } from '../useReading';
import { draftOfItsOwn, MANY, withinLimit } from './arrivals';
import { ReviewRow } from './ReviewRow';

/** Makes a document of each file: they are sealed, read in turn, and checked in one list. */
export function AddManyScreen(): ReactNode {
  const vault = useVault();
  const device = useDevice();
  const toast = useToast();
  const intake = useIntake(MANY);
  // Deferred like `intake`, so that the two counts in `total` change in the same render.
  const { drafts, categories, documents } = useDeferredStore(vault.snapshot);
  const [failure, setFailure] = useState<unknown>();
  const files = useMemo(
    () => reviewFiles(fileDrafts(drafts), categories, documents),
    [drafts, categories, documents],
  );
  const kept = files.filter((file) => !file.twin);
  const unread = kept.filter((file) => awaitsReading(file.draft));
  const unchecked = kept.filter((file) => file.dateUnchecked).length;
  const total = files.length + intake.waiting;
  const stillReading = useReading(useIsFocused() ? unread[0]?.draft : undefined);

  const { leaveBy } = useLeaving(total > 0, async () => {
    await dropArrivals(vault, MANY);
    const listed = fileDrafts(vault.snapshot.getState().drafts).map(({ id }) => id);
    await discardDrafts(vault, listed);
  });

  function take(source: () => Promise<IncomingFile[]>): Promise<unknown> {
    return intake.take(
      async () => withinLimit(vault, await source()),
      () => draftOfItsOwn(vault),
    );
  }

  async function save(): Promise<void> {
    setFailure(undefined);
    const unfit = await saveReviewed(vault, files);
    if (unfit) return router.push(`/add?review=${unfit.draft.id}`);
    toast(t('editor.many.saved', { count: kept.length }));
    leaveBy(() => router.dismissTo('/'));
  }

  const sources = (
    <>
      <Button
        kind={total > 0 ? 'text' : 'accent'}
        icon={Files}
        label={t('editor.many.files')}
        onPress={() => take(() => device.pickFiles(PAGE_MIMES))}
      />
      <Button
        kind="text"
        icon={Images}
        label={t('editor.many.photos')}
        onPress={() => take(() => device.pickPhotos(MOST_FILES_IN_REVIEW - total))}
      />
    </>
  );

  const footer = total > 0 && (
    <>
      {intake.waiting > 0 && <Progress step="adding" done={files.length} total={total} />}
      {intake.waiting === 0 && stillReading && (
        <Progress step="reading" done={kept.length - unread.length} total={kept.length} />
      )}
      {unchecked > 0 && (
        <Text variant="label" color="muted" align="center">
          {t('editor.many.unchecked', { count: unchecked })}
        </Text>
      )}
      {failure !== undefined && <Notice tone="expired" message={errorMessage(failure)} />}
      <Button
        kind="accent"
        label={t('editor.many.save', { count: kept.length + intake.waiting })}
        disabled={kept.length === 0 || intake.waiting > 0}
        onPress={() => save().catch(setFailure)}
      />
    </>
  );

  return (
    <View style={styles.fills}>
      <Screen title={t('editor.many.title')} leave="close" footer={footer}>
        <IntakeNotices intake={intake} />
        {total === 0 ? (
          <EmptyState
            picture={<Emblem icon={Files} />}
            title={t('editor.many.emptyTitle')}
            message={t('editor.many.emptyMessage', { most: MOST_FILES_IN_REVIEW })}
          >
            {sources}
          </EmptyState>
        ) : (
          <>
            <View role="list" aria-label={t('editor.many.list')} style={styles.list}>
              {files.map(({ draft, twin }) => (
                <ReviewRow key={draft.id} draft={draft} twin={twin} />
              ))}
            </View>
            <View style={styles.sources}>{sources}</View>
          </>
        )}
      </Screen>
      <DropZone onFiles={(dropped) => take(async () => dropped)} />
    </View>
  );
}

interface ProgressProps {
  step: 'adding' | 'reading';
  done: number;
  total: number;
}

function Progress({ step, done, total }: ProgressProps): ReactNode {
  const label = t(`editor.many.${step}`, { number: done + 1, total });
  return (
    <>
      <Text aria-hidden variant="label" weight="semibold" color="muted">
        {label}
      </Text>
      <ProgressBar label={label} value={done / total} />
    </>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  list: { gap: space.m },
  sources: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
