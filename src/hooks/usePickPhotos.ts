import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import {MAX_PHOTO_BYTE_COUNT} from '../domain/logLimits';
import type {Photo} from '../domain/records';
import type {PhotoSource} from '../platform/files';
import {useAdapters} from './contexts';
import {usePhotoCache} from './usePhotos';

const PICK_MUTATION_KEY = ['pickPhotos'];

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
