import { useLocalSearchParams } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { t } from '@/language';
import { Emblem, EmptyState, Notice, Screen, Segmented, space } from '@/ui';
import { MOST_FILES_SHARED, type Shared } from '@/vault/sharing/originals';
import { useLeaving } from '../editor/useLeaving';
import { useSnapshot } from '../shared/vaultContext';
import { Originals } from './Originals';
import { SafeCopy } from './SafeCopy';
import { UNTOUCHED } from './safeCopyChoices';

export function ShareScreen(): ReactNode {
  const { id, version } = useLocalSearchParams<{ id: string; version?: string }>();
  const shared = useShared(id.split(','), version);
  const [form, setForm] = useState<'original' | 'safeCopy'>('original');
  // Kept here, so that a look at the original loses no box.
  const [choices, setChoices] = useState(UNTOUCHED);
  const [lastShared, setLastShared] = useState(UNTOUCHED);
  const worked = choices.covers.length > 0 || choices.purpose !== '';
  useLeaving(worked && choices !== lastShared, async () => setChoices(UNTOUCHED));

  const only = shared.length === 1 ? shared[0] : undefined;
  const name = only?.title ?? t('detail.share.nameOfMany');
  const title = only
    ? t('detail.share.title', { title: name })
    : t('detail.share.titleOfMany', { count: shared.length });

  const fileCount = shared.reduce((sum, { pages }) => sum + pages.length, 0);
  if (fileCount === 0 || fileCount > MOST_FILES_SHARED) {
    const refusal = fileCount === 0 ? 'nothing' : 'tooMany';
    return (
      <Screen title={title} leave="close">
        <EmptyState
          picture={<Emblem icon={Files} tone="neutral" />}
          title={t(`detail.share.${refusal}`)}
          message={t(`detail.share.${refusal}Why`, { most: MOST_FILES_SHARED })}
        />
      </Screen>
    );
  }

  const leftOut = shared.filter(({ pages }) => pages.length === 0).length;
  return (
    <Screen title={title} leave="close" scrolls={false}>
      <View style={styles.top}>
        <Segmented<typeof form>
          label={t('detail.share.form')}
          options={[
            { value: 'original', label: t('detail.share.original') },
            { value: 'safeCopy', label: t('detail.share.safeCopy') },
          ]}
          value={form}
          onChange={setForm}
        />
        {leftOut > 0 && <Notice message={t('detail.share.withoutPages', { count: leftOut })} />}
      </View>
      {form === 'original' ? (
        <Originals name={name} shared={shared} />
      ) : (
        <SafeCopy
          name={name}
          shared={shared}
          choices={choices}
          setChoices={setChoices}
          // The screen stays: the sheet may have been cancelled, or a form may refuse the size.
          onShared={() => setLastShared(choices)}
        />
      )}
    </Screen>
  );
}

function useShared(ids: string[], versionId?: string): Shared[] {
  const documents = useSnapshot(useShallow(({ byId }) => ids.flatMap((id) => byId.get(id) ?? [])));
  return useMemo(
    () =>
      documents.map((document) => {
        // A version that has gone must never stand for the current pages.
        const { pages = [], number } =
          (versionId ? document.versions?.find(({ id }) => id === versionId) : document) ?? {};
        return { documentId: document.id, title: document.title, pages, number };
      }),
    [documents, versionId],
  );
}

const styles = StyleSheet.create({
  top: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.m },
});
