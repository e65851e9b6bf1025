import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { categoryName, t } from '@/language';
import { Button, Card, Emblem, ListRow, Screen } from '@/ui';
import { Shelves } from '../home/Shelves';
import { categoryIcon } from '../shared/categoryIcon';
import { useCategoryCounts } from '../shared/useCategoryCounts';
import { CategorySheet } from './CategorySheet';
import { NameDialog } from './NameDialog';

export function CategoriesScreen(): ReactNode {
  const tallies = useCategoryCounts();
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const open = tallies.find(({ category }) => category.id === openId);

  return (
    <Screen large title={t('categories.title')}>
      <Card rows>
        {tallies.map(({ category, count }) => (
          <ListRow
            key={category.id}
            leading={<Emblem icon={categoryIcon(category)} size={38} />}
            title={categoryName(category)}
            value={t('common.documents', { count })}
            onPress={() => setOpenId(category.id)}
          />
        ))}
      </Card>
      <Button
        kind="accent"
        icon={Plus}
        label={t('categories.add')}
        onPress={() => setAdding(true)}
      />
      <Shelves />
      {adding && <NameDialog onClose={() => setAdding(false)} />}
      {open && <CategorySheet {...open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
