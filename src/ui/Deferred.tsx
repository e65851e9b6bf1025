import { useDeferredValue, type ReactNode } from 'react';

/**
 * While `when` is true, renders changes of `children` after urgent updates, in interruptible slices.
 * The focused text input must not be among them, because its value cannot lag.
 */
export function Deferred({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  const deferredChildren = useDeferredValue(children);
  return when ? deferredChildren : children;
}
