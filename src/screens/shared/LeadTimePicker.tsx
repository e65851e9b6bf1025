import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { formatLeadTime, t } from '@/language';
import type { Period } from '@/model/calendar';
import type { LeadTimes } from '@/model/document';
import { periodOf, type TypedPeriod } from '@/model/form/typedPeriod';
import { leadPeriods, leadTimesOf, STANDARD_LEAD_TIMES } from '@/model/leadTimes';
import { leadTimesSchema } from '@/model/schemas';
import { Button, Chip, ChipRow, Sheet, useAction, useToast } from '@/ui';
import { PeriodField } from './PeriodField';

const COMMON: Period[] = [
  { count: 0, unit: 'day' },
  { count: 2, unit: 'week' },
  { count: 2, unit: 'month' },
  { count: 3, unit: 'month' },
  { count: 6, unit: 'month' },
];

interface LeadTimePickerProps {
  /** The group's accessible name. */
  label: string;
  value: LeadTimes;
  /** Shown after 30, 7 and 1 day, whether chosen or not. */
  offered?: Period[];
  onChange(value: LeadTimes): unknown;
}

const keyOf = ({ count, unit }: Period): string => `${count} ${unit}`;

/** A toggle for each lead time, and a way to add any other. */
export function LeadTimePicker({
  label,
  value,
  offered = [],
  onChange,
}: LeadTimePickerProps): ReactNode {
  const toast = useToast();
  const [adding, setAdding] = useState(false);
  // A chip that is turned off keeps its place, so that a slip of the thumb can be undone.
  const [kept, setKept] = useState(() => leadPeriods(STANDARD_LEAD_TIMES));
  const chosen = leadPeriods(value);
  const shown = new Map([...kept, ...offered, ...chosen].map((each) => [keyOf(each), each]));
  const isChosen = (period: Period): boolean => chosen.map(keyOf).includes(keyOf(period));

  function choose(periods: Period[]): unknown {
    setAdding(false);
    setKept([...shown.values()]);
    const next = leadTimesOf(periods);
    return isAllowed(next) ? onChange(next) : toast(t('editor.leadTimes.tooMany'));
  }

  return (
    <>
      <ChipRow label={label}>
        {[...shown].map(([key, period]) => (
          <Chip
            key={key}
            role="checkbox"
            label={formatLeadTime(period)}
            selected={isChosen(period)}
            onPress={() =>
              choose(
                isChosen(period)
                  ? chosen.filter((other) => keyOf(other) !== key)
                  : [...chosen, period],
              )
            }
          />
        ))}
        <Chip
          iconOnly
          icon={Plus}
          label={t('editor.leadTimes.add')}
          onPress={() => setAdding(true)}
        />
      </ChipRow>
      {adding && (
        <NewLeadTime
          common={COMMON.filter((period) => !isChosen(period))}
          onAdd={(period) => choose([...chosen, period])}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

function isAllowed(leadTimes: LeadTimes): boolean {
  return !leadTimesSchema.validate(leadTimes).error;
}

interface NewLeadTimeProps {
  common: Period[];
  onAdd(period: Period): unknown;
  onClose(): void;
}

function NewLeadTime({ common, onAdd, onClose }: NewLeadTimeProps): ReactNode {
  const [typed, setTyped] = useState<TypedPeriod>({ count: '', unit: 'day' });
  const [refused, setRefused] = useState<TypedPeriod>();
  const [addTyped] = useAction(() => {
    const period = periodOf(typed);
    return period && isAllowed(leadTimesOf([period])) ? onAdd(period) : setRefused(typed);
  });

  return (
    <Sheet
      title={t('editor.leadTimes.add')}
      onClose={onClose}
      footer={<Button kind="accent" label={t('common.add')} onPress={addTyped} />}
    >
      <ChipRow label={t('editor.leadTimes.common')}>
        {common.map((period) => (
          <Chip key={keyOf(period)} label={formatLeadTime(period)} onPress={() => onAdd(period)} />
        ))}
      </ChipRow>
      <PeriodField
        label={t('editor.leadTimes.howLong')}
        units={['day', 'week', 'month']}
        value={typed}
        error={typed === refused ? t('editor.leadTimes.outOfRange') : undefined}
        onChange={setTyped}
        onSubmitEditing={addTyped}
      />
    </Sheet>
  );
}
