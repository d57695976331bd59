import {useFocusEffect} from '@react-navigation/native';
import {
  focusManager,
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import {notifySuccess} from '../components/Toast';
import type {Club, ClubSummary, Schemas} from '../domain/records';
import type {ApiClient} from '../services/client';
import {createClub, listClubs} from '../services/clubs';
import {useApiClient, useSyncEngine, useSyncManager} from './contexts';
import {useCachedQuery} from './useCachedQuery';

/** Also the key prefix of the user's join requests and invite statuses, which change with the clubs. */
export const CLUBS_QUERY_KEY = ['clubs'];

const POLL_INTERVAL_MS = 10_000;

export function useClubs(): UseQueryResult<ClubSummary[]> {
  const client = useApiClient();
  return useCachedQuery(useSyncManager().storage, {
    queryKey: CLUBS_QUERY_KEY,
    queryFn: () => listClubs(client),
  });
}

/** Polls while the screen is visible, because a user outside a club has no live connection to it. */
export function useClubsPolling(): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      function refetchClubs(): void {
        queryClient.invalidateQueries(
          {queryKey: CLUBS_QUERY_KEY},
          {cancelRefetch: false},
        );
      }
      refetchClubs();
      const timer = setInterval(
        () => focusManager.isFocused() && refetchClubs(),
        POLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, [queryClient]),
  );
}

export function useCreateClub(): UseMutationResult<
  Club,
  Error,
  Schemas['ClubCreateRequest']
> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request => createClub(client, request),
    onSuccess: () => queryClient.invalidateQueries({queryKey: CLUBS_QUERY_KEY}),
  });
}

/** Leaves or deletes the selected club, which unmounts the calling screen. */
export function useExitClub<Input = void>(
  sendRequest: (
    client: ApiClient,
    clubId: string,
    input: Input,
  ) => Promise<void>,
  successMessage: string,
): UseMutationResult<void, Error, Input> {
  const client = useApiClient();
  const manager = useSyncManager();
  const engine = useSyncEngine();
  const {clubId} = engine.scope;
  return useMutation({
    mutationFn: input =>
      manager.exitClub(clubId, async () => {
        // The outbox is erased with the club, so it is sent first.
        await engine.sync();
        await sendRequest(client, clubId, input);
      }),
    onSuccess: () => notifySuccess(successMessage),
    meta: {hasInlineError: true},
  });
}
