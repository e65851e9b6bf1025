import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatDate, formatPeriod, joinFacts, t } from '@/language';
import type { DocumentFields } from '@/model/document';
import { Card, IconButton, space, Text, useToast } from '@/ui';
import { useDevice } from '../shared/vaultContext';

interface Field {
  label: string;
  value: string;
  /** A `fact` is never typed into a form elsewhere, so it has no copy button. */
  kind: 'value' | 'prose' | 'fact';
}

/** Those that are filled in. */
export function fieldsOf(filled: Partial<DocumentFields>): Field[] {
  const { number, issuer, details = [], startDate, term, renewsItself, notes } = filled;
  const field = (kind: Field['kind'], label: string, value?: string): Field[] =>
    value ? [{ kind, label, value }] : [];
  const renews = renewsItself && t('detail.fields.renewsItself');
  return [
    ...field('value', t('detail.fields.number'), number),
    ...field('value', t('detail.fields.issuer'), issuer),
    ...details.flatMap(({ label, value }) => field('value', label, value)),
    ...field('fact', t('detail.fields.start'), startDate && formatDate(startDate)),
    ...field('fact', t('detail.fields.term'), term && joinFacts(formatPeriod(term), renews)),
    ...field('prose', t('detail.fields.notes'), notes),
  ];
}

interface FieldsCardProps {
  fields: Field[];
  style?: StyleProp<ViewStyle>;
}

export function FieldsCard({ fields, style }: FieldsCardProps): ReactNode {
  const device = useDevice();
  const toast = useToast();
  if (fields.length === 0) return null;

  async function copy(value: string): Promise<void> {
    await device.copyText(value);
    toast(t('detail.fields.copied'));
  }

  return (
    <Card rows style={style}>
      {fields.map(({ label, value, kind }, index) => (
        <View key={index} style={[styles.row, kind === 'prose' && styles.fromTop]}>
          <View style={styles.words}>
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Text selectable variant={kind === 'prose' ? 'body' : 'value'}>
              {value}
            </Text>
          </View>
          {kind !== 'fact' && (
            <IconButton
              icon={Copy}
              color="accent"
              label={t('detail.fields.copy', { label })}
              onPress={() => copy(value)}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.l, paddingRight: space.xs },
  fromTop: { alignItems: 'flex-start' },
  words: { flex: 1, paddingVertical: 10 },
});
