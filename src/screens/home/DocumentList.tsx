import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import type { Document } from '@/model/document';
import { Button, Emblem, EmptyState, useAnnouncement } from '@/ui';
import { CardList } from '../shared/CardList';
import { DocumentRow } from '../shared/DocumentRow';
import { openDocument } from '../shared/openDocument';
import { HomeNotices } from './HomeNotices';
import { UNFILTERED, useChangeHome, useHome } from './homeState';
import { Shelves } from './Shelves';
import { useHomeSections, type HomeSections } from './useHomeSections';

interface DocumentListProps {
  openId?: string;
  isSearchFocused: boolean;
}

export function DocumentList(props: DocumentListProps): ReactNode {
  const homeSections = useHomeSections();
  return <HomeList {...props} homeSections={homeSections} />;
}

interface HomeListProps extends DocumentListProps {
  homeSections: HomeSections;
}

/** Memoized, because a keystroke renders `DocumentList` before its results exist. */
const HomeList = memo(function HomeList({
  homeSections,
  openId,
  isSearchFocused,
}: HomeListProps): ReactNode {
  const { sections, subject, narrowed, nothingFound, reasonAt, getExcerpt } = homeSections;
  return (
    <CardList
      sections={sections}
      subject={subject}
      skipOverscan={isSearchFocused}
      renderRow={(document, sectionKey, index) => (
        <HomeRow
          document={document}
          reason={reasonAt(sectionKey, index)}
          excerpt={getExcerpt(document)}
          open={document.id === openId}
          replace={openId !== undefined}
        />
      )}
      header={
        // Hidden but mounted: notices load asynchronously, so remounting them would shift the rows.
        <View style={narrowed && styles.hidden}>
          <HomeNotices />
        </View>
      }
      footer={
        <View style={styles.clearOfAddButton}>
          {nothingFound && subject !== '' ? <NothingFound /> : !narrowed && <Shelves />}
        </View>
      }
    />
  );
});

interface HomeRowProps {
  document: Document;
  reason?: string;
  excerpt?: string;
  open: boolean;
  /** Another document is open beside the list, and gives way to this one. */
  replace: boolean;
}

const HomeRow = memo(function HomeRow({ replace, ...row }: HomeRowProps): ReactNode {
  const { id } = row.document;
  const checked = useHome((home) => home.selection?.has(id));
  const changeHome = useChangeHome();

  function toggle(): void {
    changeHome((home) => {
      const selection = new Set(home.selection);
      if (!selection.delete(id)) selection.add(id);
      return { selection };
    });
  }

  return (
    <DocumentRow
      {...row}
      checked={checked}
      onPress={checked === undefined ? () => openDocument(id, { replace }) : toggle}
      onLongPress={toggle}
    />
  );
});

function NothingFound(): ReactNode {
  const searching = useHome((home) => home.query.trim() !== '');
  const changeHome = useChangeHome();
  const title = t(searching ? 'home.search.nothing' : 'home.filter.nothing');
  useAnnouncement(title);
  return (
    <View aria-live="polite">
      <EmptyState
        picture={<Emblem icon={SearchX} tone="neutral" />}
        title={title}
        message={t(searching ? 'home.search.nothingHint' : 'home.filter.nothingHint')}
      >
        <Button label={t('home.filter.showAll')} onPress={() => changeHome(UNFILTERED)} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  clearOfAddButton: { paddingBottom: 88 },
  hidden: { display: 'none' },
});
