import {
  useIsMutating,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {MAX_PHOTO_BYTE_COUNT} from '../domain/logs';
import type {Photo} from '../domain/records';
import type {PhotoSource} from '../platform/files';
import {PhotoCache, type PhotoSize} from '../sync/PhotoCache';
import type {SyncEngine} from '../sync/SyncEngine';
import {useAdapters, useApiClient, useSyncEngine} from './contexts';
import {usePullListener} from './useTiles';

const PICK_MUTATION_KEY = ['pickPhotos'];

const cachesByEngine = new WeakMap<SyncEngine, PhotoCache>();

export function usePhotoCache(): PhotoCache {
  const engine = useSyncEngine();
  const client = useApiClient();
  const {files} = useAdapters();
  const cache =
    cachesByEngine.get(engine) ?? new PhotoCache(engine, client, files);
  cachesByEngine.set(engine, cache);
  return cache;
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

export function useIsPickingPhotos(): boolean {
  return useIsMutating({mutationKey: PICK_MUTATION_KEY}) > 0;
}

interface PickResult {
  photos: Photo[];
  failure?: 'denied' | 'unavailable' | 'unreadable' | 'tooLarge';
}

/** Opens the camera or the library, and stores the photos that the user picks. */
export function usePickPhotos(): UseMutationResult<
  PickResult,
  Error,
  {source: PhotoSource; maxCount: number}
> {
  const {photoPicker} = useAdapters();
  const cache = usePhotoCache();
  return useMutation({
    mutationKey: PICK_MUTATION_KEY,
    mutationFn: async ({source, maxCount}): Promise<PickResult> => {
      const result = await photoPicker
        .pickPhotos(source, maxCount)
        .catch(() => ({status: 'unreadable'}) as const);
      if (result.status !== 'picked') {
        const {status} = result;
        return {
          photos: [],
          failure: status === 'cancelled' ? undefined : status,
        };
      }
      const photos = await Promise.all(
        result.photos
          .filter(photo => photo.byteCount <= MAX_PHOTO_BYTE_COUNT)
          .map(photo => cache.importPhoto(photo)),
      );
      const isComplete = photos.length === result.photos.length;
      return {photos, failure: isComplete ? undefined : 'tooLarge'};
    },
  });
}
