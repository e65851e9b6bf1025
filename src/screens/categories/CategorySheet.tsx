import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Files from 'lucide-react-native/icons/files';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { categoryName, errorMessage, formatNumber, t } from '@/language';
import type { Category } from '@/model/category';
import type { LeadTimes } from '@/model/document';
import { Card, ListRow, Sheet, SwitchRow, Text, useConfirm, useToast } from '@/ui';
import { deleteCategory, setCategoryLeadTimes } from '@/vault/categories';
import { defaultLeadTimes } from '@/vault/defaultLeadTimes';
import { UNFILTERED, useChangeHome } from '../home/homeState';
import { LeadTimePicker } from '../shared/LeadTimePicker';
import { useSnapshot, useVault } from '../shared/vaultContext';
import { NameDialog } from './NameDialog';

interface CategorySheetProps {
  category: Category;
  count: number;
  onClose(): void;
}

export function CategorySheet({ category, count, onClose }: CategorySheetProps): ReactNode {
  const vault = useVault();
  const toast = useToast();
  const confirm = useConfirm();
  const changeHome = useChangeHome();
  const [renaming, setRenaming] = useState(false);
  // Ahead of the vault, or a second tap during the write would undo the first.
  const [leadTimes, setLeadTimes] = useState(category.leadTimes);
  const vaultLeadTimes = useSnapshot(defaultLeadTimes.read);
  const name = categoryName(category);

  function changeLeadTimes(chosen: LeadTimes | undefined): void {
    setLeadTimes(chosen);
    setCategoryLeadTimes(vault, category.id, chosen).catch((error: unknown) => {
      setLeadTimes(category.leadTimes);
      toast(errorMessage(error));
    });
  }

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
      <Card rows>
        <SwitchRow
          icon={Bell}
          title={t('categories.ownReminders')}
          subtitle={t('categories.ownRemindersHint')}
          value={!!leadTimes}
          onChange={(own) => changeLeadTimes(own ? vaultLeadTimes : undefined)}
        />
      </Card>
      {leadTimes && (
        <LeadTimePicker
          label={t('categories.remindBefore')}
          value={leadTimes}
          onChange={changeLeadTimes}
        />
      )}
      {category.isSystem && (
        <Text variant="label" color="muted" align="center">
          {t('categories.otherStays')}
        </Text>
      )}
      {renaming && <NameDialog category={category} onClose={onClose} />}
    </Sheet>
  );
}
