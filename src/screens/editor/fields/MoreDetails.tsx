import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, joinFacts, t } from '@/language';
import { fold } from '@/model/fold';
import { Card, Chip, ChipRow, Icon, ListRow, space, TextField } from '@/ui';
import { PeriodField } from '../../shared/PeriodField';
import { useSnapshot } from '../../shared/vaultContext';
import { ExtraDetails } from './ExtraDetails';
import { TermFields } from './TermFields';
import type { Fields } from './useFields';

const NOTICE_UNITS = ['day', 'week', 'month'] as const;

interface MoreDetailsProps {
  form: Fields;
  open: boolean;
  /** What stands higher up in this form, and so is left out here. */
  elsewhere: { number: boolean; term: boolean };
  onToggle(): void;
}

export function MoreDetails({ form, open, elsewhere, onToggle }: MoreDetailsProps): ReactNode {
  const { belongsTo, number, issuer, renewsItself } = form.fields;
  const actBy = form.term?.actBy && t('editor.more.actBy', { date: formatDate(form.term.actBy) });
  // What was read into folded fields is seen here without unfolding them.
  const summary = joinFacts(
    belongsTo,
    !elsewhere.number && number,
    issuer,
    actBy,
    renewsItself && t('editor.field.renewsItself'),
  );

  return (
    <>
      <Card rows>
        <ListRow
          title={t('editor.more.title')}
          subtitle={open ? undefined : summary || t('editor.more.contents')}
          aria-expanded={open}
          trailing={<Icon icon={open ? ChevronUp : ChevronDown} color="muted" />}
          onPress={onToggle}
        />
      </Card>
      {open && (
        <>
          <OwnerField form={form} />
          {!elsewhere.number && <NumberField form={form} />}
          <TextField {...form.text('issuer')} autoCapitalize="words" />
          <TextField {...form.text('notes')} multiline />
          <PeriodField
            {...form.input('noticePeriod')}
            label={t('editor.field.noticePeriod')}
            hint={actBy || t('editor.more.noticeHint')}
            units={NOTICE_UNITS}
            value={form.values.noticePeriod}
            onChange={(noticePeriod) => form.change({ noticePeriod })}
          />
          {!elsewhere.term && <TermFields form={form} />}
          <ExtraDetails form={form} />
        </>
      )}
    </>
  );
}

export function NumberField({ form }: { form: Fields }): ReactNode {
  return <TextField {...form.text('number')} autoCapitalize="characters" autoCorrect={false} />;
}

const MOST_NAMES_OFFERED = 8;

function OwnerField({ form }: { form: Fields }): ReactNode {
  const documents = useSnapshot((snapshot) => snapshot.documents);
  const used = useMemo(
    () => [...new Set(documents.flatMap(({ belongsTo }) => belongsTo ?? []))],
    [documents],
  );
  const typed = form.values.belongsTo.trim();
  const offered = used
    .filter((name) => name !== typed && fold(name).includes(fold(typed)))
    .slice(0, MOST_NAMES_OFFERED);

  return (
    <TextField {...form.text('belongsTo')} placeholder={t('editor.more.ownerExamples')}>
      {offered.length > 0 && (
        <View style={styles.names}>
          <ChipRow label={t('editor.more.usedNames')}>
            {offered.map((belongsTo) => (
              <Chip key={belongsTo} label={belongsTo} onPress={() => form.change({ belongsTo })} />
            ))}
          </ChipRow>
        </View>
      )}
    </TextField>
  );
}

const styles = StyleSheet.create({
  names: { paddingHorizontal: space.m, paddingBottom: space.xs },
});
