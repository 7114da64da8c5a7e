import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Draws its children just after the first frame, so that the top of a screen shows sooner. */
export function BelowFold({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
