import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import type {CheckIn, Coordinates} from '../domain/records';
import {serializeInstant, type DateSlot} from '../domain/slots';
import type {LocationProvider} from '../platform/device';
import {buildUpdatedAt} from '../sync/operations';
import {useAdapters, useSyncEngine} from './contexts';
import {useOwnCheckIns, useUnresolvedCheckIns} from './useCheckIns';

// Leaves time for the permission check within the 3 s by which a fix may delay a check-in.
const POSITION_TIMEOUT_MS = 2000;

interface CheckInRequest extends DateSlot {
  standId: string;
  /** Null leaves the expected check-out time to the server. */
  chosenCheckOutMs: number | null;
}

function waitForPosition(
  location: LocationProvider,
): Promise<Coordinates | null> {
  return new Promise(resolve => {
    // Timers stop in the background, so locking the phone would postpone the check-in.
    const subscription = AppState.addEventListener('change', () =>
      resolve(null),
    );
    location.getCurrentPosition(POSITION_TIMEOUT_MS).then(result => {
      subscription.remove();
      resolve(result.status === 'located' ? result.position : null);
    });
  });
}

export function useStartCheckIn(
  onSuccess: () => void,
): UseMutationResult<void, Error, CheckInRequest> {
  const engine = useSyncEngine();
  const {location} = useAdapters();
  const previousCheckIn = useOwnCheckIns().at(-1);
  return useMutation({
    mutationFn: async ({chosenCheckOutMs, ...standSlot}) => {
      const payload = {
        ...standSlot,
        id: generateUuid(),
        bookingId: generateUuid(),
        startedAt: buildUpdatedAt(
          engine.getTimeMs(),
          previousCheckIn?.startedAt,
        ),
        expectedCheckOutAt:
          chosenCheckOutMs === null ? null : serializeInstant(chosenCheckOutMs),
        ...(await waitForPosition(location)),
      };
      await engine.enqueueOperations([{type: 'checkIn.start', payload}]);
    },
    onSuccess,
  });
}

/** Ends all check-ins of the given `userId`, because each would otherwise go overdue. */
export function useEndCheckIns(
  onSuccess?: () => void,
): UseMutationResult<void, Error, string> {
  const engine = useSyncEngine();
  const checkIns = useUnresolvedCheckIns();
  return useMutation({
    mutationFn: userId => {
      const endedAt = serializeInstant(engine.getTimeMs());
      return engine.enqueueOperations(
        checkIns
          .filter(checkIn => checkIn.userId === userId)
          .map(({id}) => ({type: 'checkIn.end', payload: {id, endedAt}})),
      );
    },
    // Success unmounts the caller, so a callback passed to `mutate` would not run.
    onSuccess,
  });
}

/** Sets the expected check-out time of `checkIn`, and of the user's others that are due earlier. */
export function useExtendCheckIn(
  checkIn: CheckIn,
  onSuccess?: () => void,
): UseMutationResult<void, Error, number> {
  const engine = useSyncEngine();
  const ownCheckIns = useOwnCheckIns();
  return useMutation({
    mutationFn: timeMs =>
      engine.enqueueOperations(
        ownCheckIns
          .filter(
            ({id, expectedCheckOutAt}) =>
              id === checkIn.id || Date.parse(expectedCheckOutAt) < timeMs,
          )
          .map(({id}) => ({
            type: 'checkIn.extend',
            payload: {id, expectedCheckOutAt: serializeInstant(timeMs)},
          })),
      ),
    onSuccess,
  });
}
