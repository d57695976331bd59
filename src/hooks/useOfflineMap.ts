import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {useStore} from 'zustand';
import {getOrCreate} from '../domain/collections';
import {
  OfflineDownloader,
  type OfflineMapState,
} from '../map/OfflineDownloader';
import {buildOfflinePlan} from '../map/offlinePlan';
import type {TileCache} from '../map/TileCache';
import {useAdapters, useSyncEngine} from './contexts';
import {useActiveStands, useClubRecords} from './useClubRecords';
import {usePullListener} from './usePullListener';
import {useTileCache, useTilesets} from './useTiles';

const downloadersByCache = new WeakMap<TileCache, OfflineDownloader>();

function useDownloader(): OfflineDownloader {
  const {files} = useAdapters();
  const {storage} = useSyncEngine();
  const cache = useTileCache();
  return getOrCreate(
    downloadersByCache,
    cache,
    () => new OfflineDownloader(cache, files, storage),
  );
}

/** Keeps the selected club's imagery downloaded. One component calls it while the club is open. */
export function useOfflineMapDownload(): void {
  const downloader = useDownloader();
  const ring = useClubRecords('boundary')?.ring ?? null;
  const stands = useActiveStands();
  const tilesets = useTilesets();

  useEffect(() => {
    if (tilesets) {
      downloader.startDownload(buildOfflinePlan(ring, stands, tilesets));
    }
  }, [downloader, ring, stands, tilesets]);
  useEffect(() => () => downloader.stopDownload(), [downloader]);
  usePullListener(useCallback(() => downloader.resumeDownload(), [downloader]));
}

export function useOfflineMapState(): OfflineMapState {
  return useStore(useDownloader().store);
}

export function useRemoveOfflineMap(): UseMutationResult<void, Error, void> {
  const downloader = useDownloader();
  return useMutation({mutationFn: () => downloader.removeDownload()});
}

/** Downloads a removed map again, or retries a paused download at once. */
export function useRestoreOfflineMap(): UseMutationResult<void, Error, void> {
  const engine = useSyncEngine();
  const downloader = useDownloader();
  return useMutation({
    mutationFn: async () => {
      // A successful sync also fetches a tileset list that has never loaded.
      await Promise.all([downloader.restoreDownload(), engine.sync()]);
    },
  });
}
