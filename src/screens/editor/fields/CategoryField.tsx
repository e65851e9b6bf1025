import { useState, type ReactNode } from 'react';
import { categoryName, t } from '@/language';
import { Chip, ChipRow } from '@/ui';
import { useSnapshot } from '../../shared/vaultContext';
import { Labelled } from './Labelled';
import type { Fields } from './useFields';

/** So many chips show on the line before it is scrolled. */
const IN_SIGHT = 3;

interface CategoryFieldProps {
  form: Fields;
  /** On one line, where room is short. */
  scrolls: boolean;
}

export function CategoryField({ form, scrolls }: CategoryFieldProps): ReactNode {
  const categories = useSnapshot((snapshot) => snapshot.categories);
  const chosenId = form.values.categoryId;
  // A choice that was not tapped on the line moves to its front, so that it is never out of sight.
  const [line, setLine] = useState({ frontId: chosenId, chosenId });
  if (chosenId !== line.chosenId) setLine({ frontId: chosenId, chosenId });
  const front = categories.slice(IN_SIGHT).filter(({ id }) => scrolls && id === line.frontId);

  function choose(categoryId: string): void {
    if (scrolls) setLine({ ...line, chosenId: categoryId });
    form.change({ categoryId });
  }

  return (
    <Labelled label={t('editor.field.category')} error={form.input('categoryId').error}>
      <ChipRow role="radiogroup" label={t('editor.field.category')} scrolls={scrolls}>
        {[...new Set([...front, ...categories])].map((category) => (
          <Chip
            key={category.id}
            role="radio"
            label={categoryName(category)}
            selected={category.id === chosenId}
            onPress={() => choose(category.id)}
          />
        ))}
      </ChipRow>
    </Labelled>
  );
}
