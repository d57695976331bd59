/** The invitee's side of the invite flow. */

import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {ApiClient} from '../services/client';
import {fetchInviteStatus, type InviteStatus} from '../services/invites';
import {listOwnJoinRequests, type JoinRequest} from '../services/joinRequests';
import {useApiClient, useSyncManager} from './contexts';
import {useCachedQuery} from './useCachedQuery';
import {CLUBS_QUERY_KEY} from './useClubs';

export function useOwnJoinRequests(): UseQueryResult<JoinRequest[]> {
  const client = useApiClient();
  return useCachedQuery(useSyncManager().storage, {
    queryKey: [...CLUBS_QUERY_KEY, 'joinRequests'],
    queryFn: () => listOwnJoinRequests(client),
  });
}

export function useInviteStatus(token: string): UseQueryResult<InviteStatus> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...CLUBS_QUERY_KEY, 'inviteStatus', token],
    queryFn: () => fetchInviteStatus(client, token),
    gcTime: 0,
  });
}

/** Sends or cancels a request. A failure also refetches: an admin may have acted first. */
export function useOwnJoinRequestMutation(
  sendRequest: (client: ApiClient) => Promise<JoinRequest>,
): UseMutationResult<JoinRequest, Error, void> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendRequest(client),
    onSettled: () => queryClient.invalidateQueries({queryKey: CLUBS_QUERY_KEY}),
  });
}
