import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import type { Document } from '@/model/document';
import {
  Button,
  Emblem,
  EmptyState,
  IconButton,
  Screen,
  space,
  Text,
  useConfirm,
  useToast,
} from '@/ui';
import { bringBack, daysLeftToBringBack, eraseDocuments } from '@/vault/documents';
import { CardList } from '../shared/CardList';
import { Thumbnail } from '../shared/Thumbnail';
import { useSnapshot, useToday, useVault } from '../shared/vaultContext';

export function DeletedScreen(): ReactNode {
  const vault = useVault();
  const confirm = useConfirm();
  const deleted = useSnapshot((snapshot) => snapshot.deleted);
  const latestFirst = [...deleted].sort(
    ({ deletedAt: one = '' }, { deletedAt: other = '' }) => Date.parse(other) - Date.parse(one),
  );

  async function erase(documents: readonly Document[], title: string): Promise<void> {
    const message = t('home.deleted.eraseMessage');
    if (await confirm({ title, message, confirmLabel: t('home.deleted.erase'), danger: true })) {
      await eraseDocuments(
        vault,
        documents.map(({ id }) => id),
      );
    }
  }

  if (deleted.length === 0) {
    return (
      <Screen title={t('home.deleted.title')} leave="back">
        <EmptyState
          picture={<Emblem icon={Trash} tone="neutral" />}
          title={t('home.deleted.empty')}
          message={t('home.deleted.hint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('home.deleted.title')}
      leave="back"
      scrolls={false}
      footer={
        <Button
          kind="danger"
          label={t('home.deleted.eraseAll')}
          onPress={() => erase(deleted, t('home.deleted.eraseAllTitle', { count: deleted.length }))}
        />
      }
    >
      <CardList
        sections={[{ key: 'deleted', data: latestFirst }]}
        header={
          <Text color="muted" align="center">
            {t('home.deleted.hint')}
          </Text>
        }
        renderRow={(document) => (
          <DeletedRow
            document={document}
            onErase={() =>
              erase([document], t('home.deleted.eraseTitle', { title: document.title }))
            }
          />
        )}
      />
    </Screen>
  );
}

function DeletedRow({
  document,
  onErase,
}: {
  document: Document;
  onErase: () => unknown;
}): ReactNode {
  const vault = useVault();
  const today = useToday();
  const toast = useToast();
  const { id, title, deletedAt } = document;
  const count = deletedAt ? daysLeftToBringBack(deletedAt, today) : 0;

  async function restore(): Promise<void> {
    await bringBack(vault, [id]);
    toast(t('home.deleted.broughtBack', { title }));
  }

  return (
    <View role="group" aria-label={title} style={styles.row}>
      <Thumbnail document={document} />
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="row" numberOfLines={2}>
            {title}
          </Text>
          <Text color="muted">
            {count > 0 ? t('home.deleted.daysLeft', { count }) : t('home.deleted.lastDay')}
          </Text>
        </View>
        <View style={styles.actions}>
          <Button kind="text" label={t('home.deleted.bringBack')} onPress={restore} />
          <IconButton
            icon={Trash}
            color="muted"
            label={t('home.deleted.erase')}
            onPress={onErase}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.m,
    paddingVertical: 9,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 2 },
  actions: { flexDirection: 'row' },
});
