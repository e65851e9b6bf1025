import type { PropsWithChildren, ReactNode } from 'react';

import type { KeysAndWheelProps } from '@/model/ports/sharing';

/** React Native reports neither keys nor a wheel. */
export function KeysAndWheel({ children }: PropsWithChildren<KeysAndWheelProps>): ReactNode {
  return children;
}
