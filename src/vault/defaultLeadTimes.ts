import type { LeadTimes } from '@/model/document';
import { STANDARD_LEAD_TIMES } from '@/model/leadTimes';
import { sealedValue } from './sealedValue';
import type { Snapshot } from './snapshot';

/** Settings' default reminder offsets. */
export const defaultLeadTimes = sealedValue<LeadTimes>('defaultLeadTimes', STANDARD_LEAD_TIMES);

/** What a new document in this category starts with. */
export function leadTimesFor(snapshot: Snapshot, categoryId: string | undefined): LeadTimes {
  const category = snapshot.categories.find(({ id }) => id === categoryId);
  return category?.leadTimes ?? defaultLeadTimes.read(snapshot);
}
