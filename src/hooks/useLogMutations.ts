import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {LogDraft} from '../domain/logDrafts';
import type {Weather} from '../domain/records';
import {deleteLog, saveLog} from '../sync/logWrites';
import {useSyncEngine} from './contexts';
import {usePhotoCache} from './usePhotos';

export function useSaveLog(): UseMutationResult<
  void,
  Error,
  {draft: LogDraft; weather: Weather | null}
> {
  const engine = useSyncEngine();
  const cache = usePhotoCache();
  return useMutation({
    mutationFn: async ({draft, weather}) => {
      await saveLog(engine, draft, weather);
      await cache.removePhotos(draft.removedPhotoIds);
    },
  });
}

export function useDeleteLog(): UseMutationResult<void, Error, string> {
  const engine = useSyncEngine();
  const cache = usePhotoCache();
  return useMutation({
    mutationFn: async logId =>
      cache.removePhotos(await deleteLog(engine, logId)),
  });
}
