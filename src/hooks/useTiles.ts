import {useCallback} from 'react';
import {getOrCreate} from '../domain/collections';
import type {Tileset} from '../map/messages';
import {TileCache} from '../map/TileCache';
import {listTilesets} from '../services/tiles';
import {getClubDirectory} from '../sync/storageKeys';
import type {SyncEngine} from '../sync/SyncEngine';
import {useAdapters, useApiClient, useSyncEngine} from './contexts';
import {useCachedQuery} from './useCachedQuery';
import {usePullListener} from './usePullListener';

const cachesByEngine = new WeakMap<SyncEngine, TileCache>();

/** Returns the cache that all maps of the selected club share. */
export function useTileCache(): TileCache {
  const {files} = useAdapters();
  const client = useApiClient();
  const engine = useSyncEngine();
  return getOrCreate(
    cachesByEngine,
    engine,
    () => new TileCache(files, client, getClubDirectory('tiles', engine.scope)),
  );
}

/** Returns undefined until the list has been read from storage or fetched. */
export function useTilesets(): Tileset[] | undefined {
  const client = useApiClient();
  const {scope, storage} = useSyncEngine();
  const {data, isError, refetch} = useCachedQuery(storage, {
    queryKey: ['tilesets', scope.clubId],
    queryFn: () => listTilesets(client),
  });
  usePullListener(useCallback(() => isError && refetch(), [isError, refetch]));
  return data;
}
