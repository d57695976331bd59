import {useEffect} from 'react';
import {hasSyncFinished} from '../sync/SyncEngine';
import {useSyncEngine} from './contexts';

/** Calls `listener` after each successful pull, which proves that the API is reachable. */
export function usePullListener(listener: () => void): void {
  const {store} = useSyncEngine();
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (hasSyncFinished(state, previousState) && !state.error) {
          listener();
        }
      }),
    [store, listener],
  );
}
