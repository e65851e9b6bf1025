import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import { Button, Screen, space, Text } from '@/ui';
import { openShare } from '../share/openShare';
import { useSnapshot, useToday } from '../shared/vaultContext';
import { DocumentPages } from './DocumentPages';
import { howItEnded } from './EarlierVersions';
import { FieldsCard, fieldsOf } from './FieldsCard';
import { MissingDocument } from './MissingDocument';

export function VersionScreen(): ReactNode {
  const { id, version: versionId } = useLocalSearchParams<{ id: string; version: string }>();
  const today = useToday();
  const document = useSnapshot((snapshot) => snapshot.byId.get(id));
  const version = document?.versions?.find((each) => each.id === versionId);
  if (!document || !version) return <MissingDocument />;

  const hasPages = version.pages.length > 0;
  return (
    <Screen
      title={t('detail.versions.one')}
      leave="back"
      footer={
        hasPages && (
          <Button
            kind="accent"
            icon={Share}
            label={t('common.share')}
            onPress={() => openShare([id], versionId)}
          />
        )
      }
    >
      <View style={styles.title}>
        <Text variant="heading" level={2}>
          {document.title}
        </Text>
        <Text color="muted">{howItEnded(version, today)}</Text>
      </View>
      {hasPages && <DocumentPages document={document} pages={version.pages} style={styles.pages} />}
      <FieldsCard fields={fieldsOf(version)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.xs },
  pages: { flexGrow: 1 },
});
