import type { ReactNode } from 'react';
import { t } from '@/language';
import type { Period } from '@/model/calendar';
import { categoryNamed } from '@/model/category';
import { LeadTimePicker } from '../../shared/LeadTimePicker';
import { useSnapshot } from '../../shared/vaultContext';
import { Labelled } from './Labelled';
import type { Fields } from './useFields';

/** Many countries want that much left on a passport. */
const SIX_MONTHS: Period = { count: 6, unit: 'month' };

export function RemindersField({ form }: { form: Fields }): ReactNode {
  const identity = useSnapshot(({ categories }) => categoryNamed(categories, 'Identity'));
  return (
    <Labelled label={t('editor.field.reminders')}>
      <LeadTimePicker
        label={t('editor.field.reminders')}
        value={form.leadTimes}
        offered={identity?.id === form.values.categoryId ? [SIX_MONTHS] : []}
        onChange={(leadTimes) => form.change({ leadTimes })}
      />
    </Labelled>
  );
}
