import type {ReactNode} from 'react';

export function OfflineMapChip(): ReactNode {
  return null;
}
