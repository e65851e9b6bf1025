import type { ReactNode } from 'react';
import { t } from '@/language';
import { endOfTerm, type FormValues } from '@/model/form/values';
import { Card, SwitchRow } from '@/ui';
import { DateField } from '../../shared/DateField';
import { PeriodField } from '../../shared/PeriodField';
import { useToday } from '../../shared/vaultContext';
import type { Fields } from './useFields';

const TERM_UNITS = ['day', 'month', 'year'] as const;

interface TermFieldsProps {
  form: Fields;
  /** They stand beside the expiry and fill it in. Elsewhere it would change out of sight. */
  setsExpiry?: boolean;
}

export function TermFields({ form, setsExpiry }: TermFieldsProps): ReactNode {
  const today = useToday();
  const { startDate, term, renewsItself } = form.values;

  function change(entry: Partial<Pick<FormValues, 'startDate' | 'term'>>): void {
    const both = { startDate, term, ...entry };
    form.change({ ...both, ...(setsExpiry && { expiryDate: endOfTerm(both, today) }) });
  }

  return (
    <>
      <DateField
        {...form.input('startDate')}
        label={t('editor.field.startDate')}
        calendarLabel={t('editor.date.startCalendar')}
        value={startDate}
        onChange={(typed) => change({ startDate: typed })}
      />
      <PeriodField
        {...form.input('term')}
        label={t('editor.field.term')}
        units={TERM_UNITS}
        value={term}
        onChange={(typed) => change({ term: typed })}
      />
      <Card rows>
        <SwitchRow
          title={t('editor.field.renewsItself')}
          subtitle={t('editor.more.renewsHint')}
          value={renewsItself}
          onChange={(renews) => form.change({ renewsItself: renews })}
        />
      </Card>
    </>
  );
}
