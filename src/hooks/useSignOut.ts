import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {Adapters} from '../platform/adapters';
import {deleteCurrentUser} from '../services/users';
import {endSession, revokeEndedSession} from '../store/sessionStore';
import type {SyncManager} from '../sync/SyncManager';
import {useAdapters, useApiClient, useSyncManager} from './contexts';

const REVOCATION_RETRY_INTERVAL_MS = 15_000;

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

/** Revokes the token of an ended session: at once, and again until the server responds. */
export function useTokenRevocation(): void {
  const adapters = useAdapters();
  useEffect(() => {
    const attemptRevocation = (): Promise<void> => revokeEndedSession(adapters);
    attemptRevocation();
    const timer = setInterval(
      () => AppState.currentState !== 'background' && attemptRevocation(),
      REVOCATION_RETRY_INTERVAL_MS,
    );
    const unsubscribe = adapters.network.subscribe(attemptRevocation);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [adapters]);
}
