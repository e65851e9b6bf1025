import { daysBetween, localDate } from '@/model/calendar';
import { isInUse } from '@/model/document';
import { currentTerm } from '@/model/expiry';
import { withBackup } from '../backupFile';
import { printDocuments } from '../documents';

const AFTER_EVERY_DATE = 'never';

export function run(
  path: string,
  { within, json }: { within?: number; json?: boolean },
): Promise<void> {
  const today = localDate(new Date());
  return withBackup(path, ({ documents, categories }) => {
    const listed = documents
      .map((document) => ({ document, term: currentTerm(document, today) }))
      .filter(
        ({ document, term }) =>
          within === undefined ||
          (term && isInUse(document) && daysBetween(today, term.actBy ?? term.expiry) <= within),
      )
      .map(({ document, term }) => ({ document, expiry: term?.expiry ?? AFTER_EVERY_DATE }))
      .sort(
        (one, other) =>
          one.expiry.localeCompare(other.expiry) ||
          one.document.title.localeCompare(other.document.title),
      );
    printDocuments({ documents: listed.map(({ document }) => document), categories }, json);
  });
}
