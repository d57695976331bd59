import type {ReactNode} from 'react';

export function PendingPhotosCard(): ReactNode {
  return null;
}
