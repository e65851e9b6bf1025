import { usePathname } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileLock from 'lucide-react-native/icons/file-lock';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { categoryName, t } from '@/language';
import type { Category } from '@/model/category';
import {
  Button,
  Card,
  Icon,
  ListRow,
  radius,
  Sheet,
  space,
  LiveText,
  Text,
  TOUCH_TARGET,
  Touchable,
  useConfirm,
  useDismissKey,
  useToast,
  type Glyph,
} from '@/ui';
import { bringBack, deleteDocuments, moveDocuments, setArchived } from '@/vault/documents';
import { SendEncrypted } from '../backup/SendEncrypted';
import { openShare } from '../share/openShare';
import { categoryIcon } from '../shared/categoryIcon';
import { useSnapshot, useVault } from '../shared/vaultContext';
import { useChangeHome, useHome } from './homeState';
import { useHomeSections } from './useHomeSections';

/** What can be done with the ticked documents. */
export function SelectionBar(): ReactNode {
  const vault = useVault();
  const toast = useToast();
  const confirm = useConfirm();
  const changeHome = useChangeHome();
  const selection = useHome((home) => home.selection);
  const documents = useSnapshot((snapshot) => snapshot.documents).filter(({ id }) =>
    selection?.has(id),
  );
  const { listed } = useHomeSections();
  const [moving, setMoving] = useState(false);
  const [sending, setSending] = useState(false);
  const finish = useCallback(() => changeHome({ selection: undefined }), [changeHome]);
  useDismissKey(usePathname() === '/' ? finish : undefined);

  const ids = documents.map(({ id }) => id);
  const count = ids.length;
  const archiving = count === 0 || documents.some((document) => !document.archivedAt);

  function selectAll(): void {
    changeHome({ selection: new Set([...ids, ...listed.map(({ id }) => id)]) });
  }

  function share(): void {
    finish();
    openShare(ids);
  }

  async function move(category: Category): Promise<void> {
    await moveDocuments(vault, ids, category.id);
    finish();
    toast(t('home.select.moved', { count, category: categoryName(category) }));
  }

  async function archive(): Promise<void> {
    await setArchived(vault, ids, archiving);
    finish();
    toast(t(archiving ? 'home.select.archived' : 'home.select.unarchived', { count }));
  }

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t('home.select.deleteTitle', { count }),
      message: t('home.select.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!confirmed) return;
    await deleteDocuments(vault, ids);
    finish();
    toast(t('home.select.deleted', { count }), {
      label: t('common.undo'),
      onPress: () => bringBack(vault, ids),
    });
  }

  const tool = (icon: Glyph, label: string, onPress: () => unknown): ReactNode => (
    <Touchable disabled={count === 0} onPress={onPress} style={styles.tool}>
      <Icon icon={icon} size={22} color="accent" />
      <Text variant="label">{label}</Text>
    </Touchable>
  );

  return (
    <Card style={styles.bar}>
      <View style={styles.summary}>
        <LiveText weight="semibold">{t('home.select.count', { count })}</LiveText>
        <Button kind="text" label={t('home.select.all')} onPress={selectAll} />
      </View>
      <ScrollView horizontal contentContainerStyle={styles.tools}>
        {tool(FolderInput, t('home.select.move'), () => setMoving(true))}
        {archiving
          ? tool(Archive, t('home.select.archive'), archive)
          : tool(ArchiveRestore, t('home.select.unarchive'), archive)}
        {tool(Share, t('common.share'), share)}
        {tool(FileLock, t('backup.send.title'), () => setSending(true))}
        {tool(Trash, t('common.delete'), remove)}
      </ScrollView>
      {sending && <SendEncrypted ids={ids} onClose={() => setSending(false)} />}
      {moving && <MoveSheet onChoose={move} onClose={() => setMoving(false)} />}
    </Card>
  );
}

interface MoveSheetProps {
  onChoose(category: Category): unknown;
  onClose(): void;
}

function MoveSheet({ onChoose, onClose }: MoveSheetProps): ReactNode {
  const categories = useSnapshot((snapshot) => snapshot.categories);
  return (
    <Sheet title={t('home.select.moveTo')} onClose={onClose}>
      <Card rows>
        {categories.map((category) => (
          <ListRow
            key={category.id}
            icon={categoryIcon(category)}
            title={categoryName(category)}
            trailing={null}
            onPress={() => onChoose(category)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, padding: space.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.m,
  },
  // With large text they scroll. In several rows they would leave the list no room.
  tools: { flexGrow: 1 },
  tool: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radius.search,
  },
});
