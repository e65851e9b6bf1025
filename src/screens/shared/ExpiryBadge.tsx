import { memo, type ReactNode } from 'react';
import { badgeText, t } from '@/language';
import type { Document } from '@/model/document';
import { currentTerm, expiryStatus, type Dated } from '@/model/expiry';
import { Badge } from '@/ui';
import { useToday } from './vaultContext';

export const ExpiryBadge = memo(function ExpiryBadge({
  document,
}: {
  document: Dated & Pick<Document, 'archivedAt'>;
}): ReactNode {
  const today = useToday();
  if (document.archivedAt) return <Badge label={t('home.archived')} />;
  const term = currentTerm(document, today);
  if (!term) return null;
  const status = expiryStatus(term.expiry, today);
  return <Badge tone={status} label={badgeText(status, term.expiry, today)} />;
});
