import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {getCheckInTimes} from '../domain/huntTimes';
import type {LogDraft} from '../domain/logDrafts';
import type {CheckIn, Sighting} from '../domain/records';
import {serializeInstant} from '../domain/slots';
import type {Operation} from '../services/sync';
import {getLogDrafts} from '../sync/logStorage';
import {keepRejectedSave, updateCheckInDraft} from '../sync/logWrites';
import {useSyncEngine} from './contexts';
import {useClub} from './useClubRecords';
import {usePhotoCache} from './usePhotos';
import {useStoredList} from './useStoredList';

/** Returns the user's drafts in this club, or null while they load from storage. */
export function useLogDrafts(): LogDraft[] | null {
  return useStoredList(getLogDrafts(useSyncEngine()));
}

export function useStoreDraft(): UseMutationResult<void, Error, LogDraft> {
  const engine = useSyncEngine();
  return useMutation({
    mutationFn: draft =>
      getLogDrafts(engine).saveRows([
        {...draft, editedAt: serializeInstant(engine.getTimeMs())},
      ]),
  });
}

export function useDiscardDraft(): UseMutationResult<void, Error, LogDraft> {
  const engine = useSyncEngine();
  const cache = usePhotoCache();
  return useMutation({
    mutationFn: async ({id, addedPhotos}) => {
      await getLogDrafts(engine).removeRows([id]);
      await cache.removePhotos(addedPhotos.map(photo => photo.id));
    },
  });
}

/** Changes the sightings in the draft of `checkIn`'s hunt, and extends the hunt to the present. */
export function useUpdateTally(
  checkIn: CheckIn,
): UseMutationResult<void, Error, (sightings: Sighting[]) => Sighting[]> {
  const engine = useSyncEngine();
  const {timezone} = useClub();
  return useMutation({
    mutationFn: updateSightings =>
      updateCheckInDraft(engine, checkIn, timezone, draft => ({
        ...draft,
        sightings: updateSightings(draft.sightings),
        endTime: getCheckInTimes(checkIn, {nowMs: engine.getTimeMs(), timezone})
          .endTime,
      })),
  });
}

/** The mutation returns the id of the draft. */
export function useKeepRejectedSave(
  operation: Extract<Operation, {type: 'log.save'}>,
  errorCode: string,
): UseMutationResult<string, Error, void> {
  const engine = useSyncEngine();
  return useMutation({
    mutationFn: () => keepRejectedSave(engine, operation, errorCode),
  });
}
