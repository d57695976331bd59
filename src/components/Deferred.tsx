import {useDeferredValue, type PropsWithChildren, type ReactNode} from 'react';

/**
 * Mounts and updates `children` in an interruptible render that follows the parent's. Use it for
 * content below the first screenful.
 */
export function Deferred({children}: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
