import { useMemo } from 'react';
import { formatNearDate, formatRelative, joinFacts, t } from '@/language';
import { expiringSoon, type Attention } from '@/model/attention';
import type { CalendarDate } from '@/model/calendar';
import type { Document } from '@/model/document';
import { filterDocuments } from '@/model/listFilter';
import type { CardSection } from '../shared/CardList';
import { useSearch } from '../shared/useSearch';
import { useSnapshot, useToday } from '../shared/vaultContext';
import { useHome } from './homeState';

export interface HomeSections {
  sections: CardSection<Document>[];
  listed: readonly Document[];
  /** A search or a subset is listed, in place of Home's usual sections. */
  narrowed: boolean;
  /** Changes with the search and the filters, and is empty without any. */
  subject: string;
  nothingFound: boolean;
  reasonAt(sectionKey: string, index: number): string | undefined;
  getExcerpt(document: Document): string | undefined;
}

export function useHomeSections(): HomeSections {
  const today = useToday();
  const documents = useSnapshot((snapshot) => snapshot.documents);
  const categories = useSnapshot((snapshot) => snapshot.categories);
  const category = useHome((home) => categories.find(({ id }) => id === home.categoryId));
  const belongsTo = useHome((home) => home.belongsTo);
  const subset = useHome((home) => home.subset);
  const found = useSearch(useHome((home) => home.query.trim()));

  // Independent of the query, so that clearing a search does not repeat this pass over the vault.
  const overview = useMemo(() => {
    const filter = { category, belongsTo, subset, searching: false };
    const listed = filterDocuments(documents, categories, filter);
    const featured = subset ? [] : listed;
    return {
      listed,
      pinned: featured.filter((document) => document.pinned),
      soon: expiringSoon(featured, today),
    };
  }, [documents, categories, category, belongsTo, subset, today]);

  return useMemo(() => {
    const searching = found.query !== '';
    const filter = { category, belongsTo, subset, searching };
    const { listed, pinned, soon } = searching
      ? { listed: filterDocuments(found.documents, categories, filter), pinned: [], soon: [] }
      : overview;
    return {
      sections: [
        { key: 'pinned', title: t('home.pinned'), data: pinned },
        { key: 'soon', title: t('home.expiringSoon'), data: soon.map(({ document }) => document) },
        {
          key: 'listed',
          title: searching ? t('home.search.results') : t(`home.${subset ?? 'allDocuments'}`),
          data: listed,
        },
      ],
      listed,
      narrowed: searching || subset !== undefined,
      subject: [found.query, category?.id, belongsTo, subset].join(''),
      nothingFound: listed.length === 0 && !found.searching,
      reasonAt: (sectionKey, index) => {
        const attention = sectionKey === 'soon' ? soon[index] : undefined;
        return attention && reasonText(attention, today);
      },
      getExcerpt: found.getExcerpt,
    };
  }, [overview, found, categories, category, belongsTo, subset, today]);
}

/** A near expiry needs no words beside its badge. */
function reasonText({ reason, date }: Attention, today: CalendarDate): string | undefined {
  if (reason === 'expiry') return undefined;
  const day = { date: formatNearDate(date, today) };
  return reason === 'act-by'
    ? joinFacts(t('home.actBy', day), formatRelative(date, today))
    : t('home.earlyReminder', day);
}
