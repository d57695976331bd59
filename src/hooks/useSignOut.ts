import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Adapters} from '../platform/adapters';
import {deleteCurrentUser} from '../services/users';
import {endSession} from '../store/sessionStore';
import type {SyncManager} from '../sync/SyncManager';
import {useAdapters, useApiClient, useSyncManager} from './contexts';

/** The session ends last, so that an interrupted erase can be repeated. */
async function eraseSession(
  adapters: Adapters,
  manager: SyncManager,
): Promise<void> {
  await manager.eraseUserData();
  await adapters.reminders.cancelAllReminders();
  await endSession(adapters);
}

/** Needs no connection: the sign-in screen revokes the tokens afterwards. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();
  const manager = useSyncManager();
  return useMutation({mutationFn: () => eraseSession(adapters, manager)});
}

/** `onDeleted` runs after the calling screen has unmounted with the session. */
export function useDeleteAccount(
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();
  const client = useApiClient();
  const manager = useSyncManager();
  return useMutation({
    mutationFn: async () => {
      await deleteCurrentUser(client);
      await eraseSession(adapters, manager);
    },
    onSuccess: onDeleted,
  });
}
