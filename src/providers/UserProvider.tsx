import {useQueryClient} from '@tanstack/react-query';
import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  SyncManagerContext,
  useAdapters,
  useApiClient,
  UserContext,
} from '../hooks/contexts';
import {CLUBS_QUERY_KEY} from '../hooks/useClubs';
import {useStartupTask} from '../hooks/useStartupTask';
import {closeClub} from '../navigation/clubNavigation';
import type {Credentials} from '../services/auth';
import {useClubStore} from '../store/clubStore';
import {persistStore} from '../store/persistStore';
import {getSelectionKey} from '../sync/storageKeys';
import {SyncManager} from '../sync/SyncManager';
import {useForegroundSync} from './useForegroundSync';

export function UserProvider({
  credentials,
  children,
}: PropsWithChildren<{credentials: Credentials}>): ReactNode {
  const adapters = useAdapters();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const userId = credentials.user.id;

  const [manager] = useState(
    () =>
      new SyncManager({
        adapters,
        client,
        credentials,
        onClubRemoved: clubId => {
          closeClub(clubId);
          queryClient.invalidateQueries({queryKey: CLUBS_QUERY_KEY});
        },
      }),
  );
  useForegroundSync(manager);

  const restoreSelectedClub = useCallback(
    () => persistStore(useClubStore, adapters.storage, getSelectionKey(userId)),
    [adapters, userId],
  );
  const isRestored = useStartupTask(restoreSelectedClub);

  return (
    <UserContext value={credentials.user}>
      <SyncManagerContext value={manager}>
        {isRestored && children}
      </SyncManagerContext>
    </UserContext>
  );
}
