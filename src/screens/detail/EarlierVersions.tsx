import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, t } from '@/language';
import { localDate, type CalendarDate } from '@/model/calendar';
import type { Document, EarlierVersion } from '@/model/document';
import { Card, Icon, ListRow, space, Text } from '@/ui';
import { useToday } from '../shared/vaultContext';

const YEARS_NAMED = 2;

interface EarlierVersionsProps {
  document: Document;
  /** Starts as one row, which opens the list. */
  folds?: boolean;
}

export function EarlierVersions({ document, folds }: EarlierVersionsProps): ReactNode {
  const today = useToday();
  const [open, setOpen] = useState(false);
  const { id, versions = [] } = document;
  if (versions.length === 0) return null;

  const [latest, ...older] = versions.map((version) => (
    <ListRow
      key={version.id}
      title={yearOf(version)}
      subtitle={howItEnded(version, today)}
      onPress={() => router.navigate(`/version/${id}?version=${encodeURIComponent(version.id)}`)}
    />
  ));

  if (!folds) {
    return (
      <Card rows>
        <View>
          <Text weight="semibold" level={2} style={styles.heading}>
            {t('detail.versions.title')}
          </Text>
          {latest}
        </View>
        {older}
      </Card>
    );
  }
  const years = [...new Set(versions.map(yearOf))];
  return (
    <Card rows>
      <ListRow
        icon={History}
        title={t('detail.versions.title')}
        value={years.length > YEARS_NAMED ? `${years.at(-1)}–${years[0]}` : years.join(', ')}
        aria-expanded={open}
        trailing={open ? <Icon icon={ChevronDown} color="muted" /> : undefined}
        onPress={() => setOpen(!open)}
      />
      {open && [latest, ...older]}
    </Card>
  );
}

export function howItEnded(version: EarlierVersion, today: CalendarDate): string {
  const date = formatDate(endOf(version));
  if (!version.expiryDate) return t('detail.versions.replaced', { date });
  return t(version.expiryDate < today ? 'detail.versions.ended' : 'detail.versions.ends', { date });
}

function yearOf(version: EarlierVersion): string {
  return formatDate(version.startDate ?? endOf(version), 'year');
}

function endOf({ expiryDate, replacedAt }: EarlierVersion): CalendarDate {
  return expiryDate ?? localDate(new Date(replacedAt));
}

const styles = StyleSheet.create({ heading: { paddingTop: space.m, paddingHorizontal: space.l } });
