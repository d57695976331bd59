import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';
import {getOrCreate} from '../domain/collections';
import {PhotoCache, type PhotoSize} from '../sync/PhotoCache';
import type {SyncEngine} from '../sync/SyncEngine';
import {useAdapters, useApiClient, useSyncEngine} from './contexts';
import {usePullListener} from './usePullListener';

const cachesByEngine = new WeakMap<SyncEngine, PhotoCache>();

export function usePhotoCache(): PhotoCache {
  const engine = useSyncEngine();
  const client = useApiClient();
  const {files} = useAdapters();
  return getOrCreate(
    cachesByEngine,
    engine,
    () => new PhotoCache(engine, client, files),
  );
}

export function usePhotoUri(
  photoId: string,
  size: PhotoSize,
): UseQueryResult<string> {
  const cache = usePhotoCache();
  const query = useQuery({
    queryKey: ['photo', photoId, size],
    queryFn: ({signal}) => cache.loadUri(photoId, size, signal),
    staleTime: Infinity,
    // The file can be evicted, so its URI is kept only while the photo is on screen.
    gcTime: 0,
  });
  const {isError, refetch} = query;
  usePullListener(useCallback(() => isError && refetch(), [isError, refetch]));
  return query;
}
