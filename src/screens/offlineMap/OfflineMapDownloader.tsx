import type {ReactNode} from 'react';

export function OfflineMapDownloader(): ReactNode {
  return null;
}
