import type {ReactNode} from 'react';
import {useOfflineMapDownload} from '../../hooks/useOfflineMap';

export function OfflineMapDownloader(): ReactNode {
  useOfflineMapDownload();
  return null;
}
