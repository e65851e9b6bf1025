import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { categoryName, joinFacts, t } from '@/language';
import { categoryWithId } from '@/model/category';
import type { Document } from '@/model/document';
import { Screen, space, Text, useLayout } from '@/ui';
import { CalendarOffer } from '../reminders/CalendarOffer';
import { ExpiryBadge } from '../shared/ExpiryBadge';
import { useSnapshot, useVault } from '../shared/vaultContext';
import { forgetTypedPasswords } from '../viewer/useViewedFiles';
import { DatesCard } from './DatesCard';
import { DeleteButton } from './DeleteButton';
import { DocumentPages } from './DocumentPages';
import { EarlierVersions } from './EarlierVersions';
import { FieldsCard, fieldsOf } from './FieldsCard';
import { MainActions } from './MainActions';
import { MissingDocument } from './MissingDocument';
import { MoreActions, QuietNotice } from './MoreActions';
import { RemindersCard } from './RemindersCard';

/** The window's width from which pages and fields fit side by side, next to the other panes. */
const SIDE_BY_SIDE_FROM = { tabs: Infinity, rail: 848, panes: 1240 };

export function DocumentDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const vault = useVault();
  const document = useSnapshot((snapshot) => snapshot.byId.get(id));
  const sideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM[useLayout()];
  useEffect(() => () => forgetTypedPasswords(vault), [vault, id]);

  if (!document || document.deletedAt) return <MissingDocument deletedId={document?.id} />;
  const Arrangement = sideBySide ? SideBySide : OneColumn;
  return <Arrangement key={id} document={document} />;
}

function OneColumn({ document }: { document: Document }): ReactNode {
  return (
    <Screen
      leave={useLayout() === 'panes' ? undefined : 'back'}
      actions={<RareActions document={document} />}
      footer={<MainActions document={document} />}
    >
      <DocumentPages peek document={document} pages={document.pages} />
      <View style={[styles.line, styles.titleBlock]}>
        <View style={styles.shrinks}>
          <Text variant="heading" level={1}>
            {document.title}
          </Text>
          <Facts document={document} />
        </View>
        <View>
          <ExpiryBadge document={document} />
        </View>
      </View>
      <QuietNotice document={document} />
      <DatesCard document={document} />
      <FieldsCard fields={fieldsOf(document)} />
      <RemindersCard document={document} columns={4} />
      <CalendarOffer document={document} />
      <EarlierVersions document={document} folds />
    </Screen>
  );
}

function SideBySide({ document }: { document: Document }): ReactNode {
  const fields = fieldsOf(document);
  const hasPages = document.pages.length > 0;
  return (
    <Screen wide>
      <View style={styles.header}>
        <View style={[styles.line, styles.titleAndActions]}>
          <Text variant="title" level={1} style={styles.shrinks}>
            {document.title}
          </Text>
          <View style={styles.actions}>
            <MainActions document={document} compact />
            <RareActions document={document} />
          </View>
        </View>
        <View style={styles.line}>
          <ExpiryBadge document={document} />
          <Facts document={document} />
        </View>
      </View>
      <QuietNotice document={document} />
      <DatesCard document={document} />
      <View style={[styles.columns, hasPages && styles.grows]}>
        <DocumentPages document={document} pages={document.pages} style={styles.pages} />
        {(fields.length > 0 || !!document.versions?.length) && (
          <View style={styles.side}>
            <FieldsCard fields={fields} style={styles.grows} />
            <EarlierVersions document={document} />
          </View>
        )}
      </View>
      <RemindersCard document={document} columns={7} />
      <CalendarOffer document={document} />
    </Screen>
  );
}

function RareActions({ document }: { document: Document }): ReactNode {
  return (
    <>
      <MoreActions document={document} />
      <DeleteButton document={document} />
    </>
  );
}

function Facts({ document }: { document: Document }): ReactNode {
  const category = useSnapshot(({ categories }) => categoryWithId(categories, document.categoryId));
  const pinned = document.pinned && t('home.pinned');
  return (
    <Text color="muted" style={styles.shrinks}>
      {joinFacts(categoryName(category), document.belongsTo, pinned)}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  titleBlock: { justifyContent: 'space-between', rowGap: space.xs, padding: space.xs },
  header: { gap: 2, paddingTop: space.m, paddingBottom: space.s },
  // Where both don't fit, the buttons go above, so that the title stays with its badge.
  titleAndActions: { flexWrap: 'wrap-reverse', rowGap: space.s, columnGap: space.s },
  actions: { flexDirection: 'row', flexShrink: 1, marginLeft: 'auto', marginRight: -space.s },
  columns: { flexDirection: 'row', gap: space.m },
  pages: { flex: 3 },
  side: { flex: 2, maxWidth: 360, gap: space.m },
  grows: { flexGrow: 1 },
  shrinks: { flexShrink: 1 },
});
