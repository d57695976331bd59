import type {ReactNode} from 'react';

export function CheckInCard({fallback}: {fallback: ReactNode}): ReactNode {
  return fallback;
}
