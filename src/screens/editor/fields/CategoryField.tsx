import type { ReactNode } from 'react';
import { categoryName, t } from '@/language';
import { Chip, ChipRow } from '@/ui';
import { useSnapshot } from '../../shared/vaultContext';
import { Labelled } from './Labelled';
import type { Fields } from './useFields';

export function CategoryField({ form }: { form: Fields }): ReactNode {
  const categories = useSnapshot((snapshot) => snapshot.categories);
  return (
    <Labelled label={t('editor.field.category')} error={form.input('categoryId').error}>
      {/* They wrap, so that a suggested category is never chosen out of sight. */}
      <ChipRow role="radiogroup" label={t('editor.field.category')}>
        {categories.map((category) => (
          <Chip
            key={category.id}
            role="radio"
            label={categoryName(category)}
            selected={category.id === form.values.categoryId}
            onPress={() => form.change({ categoryId: category.id })}
          />
        ))}
      </ChipRow>
    </Labelled>
  );
}
