import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { categoryName, formatNumber, t } from '@/language';
import type { Category } from '@/model/category';
import { Card, ListRow, Sheet, Text, useConfirm } from '@/ui';
import { deleteCategory } from '@/vault/categories';
import { UNFILTERED, useChangeHome } from '../home/homeState';
import { useVault } from '../shared/vaultContext';
import { NameDialog } from './NameDialog';

interface CategorySheetProps {
  category: Category;
  count: number;
  onClose(): void;
}

export function CategorySheet({ category, count, onClose }: CategorySheetProps): ReactNode {
  const vault = useVault();
  const confirm = useConfirm();
  const changeHome = useChangeHome();
  const [renaming, setRenaming] = useState(false);
  const name = categoryName(category);

  function showDocuments(): void {
    changeHome({ ...UNFILTERED, categoryId: category.id });
    onClose();
    router.navigate('/');
  }

  async function remove(): Promise<void> {
    // Archived documents move too, so this can be more than `count`.
    const moving = vault.snapshot
      .getState()
      .documents.filter(({ categoryId }) => categoryId === category.id).length;
    const confirmed = await confirm({
      title: t('categories.deleteTitle', { name }),
      message:
        moving > 0 ? t('categories.deleteMoves', { count: moving }) : t('categories.deleteEmpty'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) await deleteCategory(vault, category.id);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Card rows>
        <ListRow
          icon={Files}
          title={t('categories.show')}
          value={formatNumber(count)}
          onPress={showDocuments}
        />
        {!category.isSystem && (
          <ListRow
            icon={Pencil}
            title={t('categories.rename')}
            trailing={null}
            onPress={() => setRenaming(true)}
          />
        )}
        {!category.isSystem && (
          <ListRow
            danger
            icon={Trash}
            title={t('common.delete')}
            trailing={null}
            onPress={remove}
          />
        )}
      </Card>
      {category.isSystem && (
        <Text variant="label" color="muted" align="center">
          {t('categories.otherStays')}
        </Text>
      )}
      {renaming && <NameDialog category={category} onClose={onClose} />}
    </Sheet>
  );
}
