import Copy from 'lucide-react-native/icons/copy';
import { useMemo, useState, type ReactNode } from 'react';
import { t } from '@/language';
import type { Draft } from '@/model/draft';
import { findTwins } from '@/model/twins';
import { Notice } from '@/ui';
import { useVault } from '../../shared/vaultContext';

/** Points out a file that the vault or this draft holds already. The owner may still keep it. */
export function TwinNotices({ draft: { pages, inheritedPageIds } }: { draft: Draft }): ReactNode {
  // As they were before Save, after which each page would be its own twin.
  const [documents] = useState(useVault().snapshot.getState().documents);
  const messages = useMemo(() => {
    const added = pages.filter(({ id }) => !inheritedPageIds?.includes(id));
    const inVault = [...findTwins(added, documents).values()].map(({ title }) =>
      t('editor.pages.twin', { title }),
    );
    const repeated = added.flatMap((page) => {
      const first = pages.findIndex(({ sha256 }) => sha256 === page.sha256) + 1;
      const number = pages.indexOf(page) + 1;
      return first < number ? t('editor.pages.repeated', { number, first }) : [];
    });
    return [...new Set(inVault), ...repeated.slice(0, 1)];
  }, [pages, inheritedPageIds, documents]);

  return messages.map((message) => (
    <Notice key={message} tone="soon" icon={Copy} message={message} />
  ));
}
