import { useEffect, useState } from 'react';
import { readLists, type List, type ListReading } from '@/formats/lists';
import { errorMessage } from '@/language';
import { localDate } from '@/model/calendar';
import type { DateOrder } from '@/model/dateSpelling';
import { useDevice } from '../shared/vaultContext';

interface Outcome {
  reading?: ListReading;
  failure?: string;
}

/** The last reading stays on show, and counts as `stale`, until that of a correction is ready. */
export function useListReading(lists: List[], dateOrder?: DateOrder): Outcome & { stale: boolean } {
  const { clock } = useDevice();
  const [last, setLast] = useState<Outcome & { lists?: List[]; dateOrder?: DateOrder }>({});
  useEffect(() => {
    const leaving = new AbortController();
    const { signal } = leaving;
    void readLists(lists, { today: localDate(clock.now()), dateOrder, signal })
      .then(
        (reading) => ({ reading }),
        (error: unknown) => ({ failure: errorMessage(error) }),
      )
      .then((outcome) => signal.aborted || setLast({ ...outcome, lists, dateOrder }));
    return () => leaving.abort();
  }, [clock, lists, dateOrder]);
  return { ...last, stale: last.lists !== lists || last.dateOrder !== dateOrder };
}
