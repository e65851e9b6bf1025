import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { categoryName, t } from '@/language';
import { Chip, ChipRow } from '@/ui';
import { useSnapshot } from '../shared/vaultContext';
import { useChangeHome, useHome } from './homeState';

export function CategoryChips(): ReactNode {
  const categories = useSnapshot((snapshot) => snapshot.categories);
  const chosenId = useHome((home) => home.categoryId);
  const changeHome = useChangeHome();
  return (
    <ChipRow scrolls role="radiogroup" label={t('home.filter.byCategory')}>
      {[undefined, ...categories].map((category) => (
        <Chip
          solid
          key={category?.id ?? ''}
          role="radio"
          label={category ? categoryName(category) : t('home.filter.all')}
          selected={category?.id === chosenId}
          onPress={() => changeHome({ categoryId: category?.id })}
        />
      ))}
    </ChipRow>
  );
}

/** Keeps in view the filters that were set in the sheet. */
export function ActiveFilters(): ReactNode {
  const belongsTo = useHome((home) => home.belongsTo);
  const subset = useHome((home) => home.subset);
  const changeHome = useChangeHome();
  if (!belongsTo && !subset) return null;

  const chip = (name: string, onPress: () => void): ReactNode => (
    <Chip
      solid
      selected
      icon={X}
      label={name}
      aria-label={t('home.filter.remove', { name })}
      onPress={onPress}
    />
  );
  return (
    <ChipRow label={t('home.filter.active')}>
      {belongsTo !== undefined && chip(belongsTo, () => changeHome({ belongsTo: undefined }))}
      {subset && chip(t(`home.${subset}`), () => changeHome({ subset: undefined }))}
    </ChipRow>
  );
}
