import {
  Children,
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** The ranks of the notices that have something to say. */
const createQueue = (): StoreApi<number[]> => createStore<number[]>(() => []);

const TurnContext = createContext({ queue: createQueue(), rank: 0 });

/** Of the quiet notices inside it, only the first child's are drawn. Warnings always are. */
export function NoticeQueue({ children }: { children: ReactNode }): ReactNode {
  const [queue] = useState(createQueue);
  return Children.map(children, (child, rank) => (
    <TurnContext value={{ queue, rank }}>{child}</TurnContext>
  ));
}

export function useMustWait(quiet: boolean): boolean {
  const { queue, rank } = useContext(TurnContext);
  useLayoutEffect(() => {
    if (!quiet) return undefined;
    queue.setState((ranks) => [...ranks, rank], true);
    return () =>
      queue.setState((ranks) => ranks.filter((_, at) => at !== ranks.indexOf(rank)), true);
  }, [queue, rank, quiet]);
  return useStore(queue, (ranks) => quiet && ranks.some((other) => other < rank));
}
