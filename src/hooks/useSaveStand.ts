import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Coordinates} from '../domain/records';
import {buildUpdatedAt} from '../sync/operations';
import type {StandValues} from '../validation/stand';
import {useSyncEngine} from './contexts';
import {useStandsById} from './useClubRecords';

/** Creates or updates the stand through the outbox, so it succeeds without signal. */
export function useSaveStand(
  id: string,
): UseMutationResult<void, Error, StandValues & Coordinates> {
  const engine = useSyncEngine();
  const storedStand = useStandsById().get(id);
  return useMutation({
    mutationFn: ({notes, ...fields}) => {
      const updatedAt = buildUpdatedAt(
        engine.getTimeMs(),
        storedStand?.updatedAt,
      );
      return engine.enqueueOperations([
        {
          type: 'stand.save',
          payload: {...fields, id, notes: notes || null, updatedAt},
        },
      ]);
    },
  });
}
