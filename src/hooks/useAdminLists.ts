/** A club's invites and join requests, which only admins read and the replica does not hold. */

import {useIsFocused} from '@react-navigation/native';
import {
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {ApiClient} from '../services/client';
import {listActiveInvites, type Invite} from '../services/invites';
import {
  listPendingJoinRequests,
  type JoinRequest,
} from '../services/joinRequests';
import {useApiClient, useSyncEngine} from './contexts';
import {useCachedQuery} from './useCachedQuery';
import {useClubRequest} from './useClubMutations';
import {useIsAdmin} from './useClubRecords';
import {usePullListener} from './usePullListener';

const ADMIN_LISTS_QUERY_KEY = ['adminLists'];

function useAdminList<Row>(
  name: string,
  listRows: (client: ApiClient, clubId: string) => Promise<Row[]>,
): UseQueryResult<Row[]> {
  const client = useApiClient();
  const engine = useSyncEngine();
  const isFocused = useIsFocused();
  const enabled = useIsAdmin() && isFocused;
  const query = useCachedQuery(engine.storage, {
    queryKey: [...ADMIN_LISTS_QUERY_KEY, engine.scope.clubId, name],
    queryFn: () => listRows(client, engine.scope.clubId),
    enabled,
  });

  // A new request or invite increments the club's version, so the live connection starts a sync.
  const {refetch} = query;
  usePullListener(useCallback(() => enabled && refetch(), [enabled, refetch]));
  return query;
}

export function usePendingJoinRequests(): UseQueryResult<JoinRequest[]> {
  return useAdminList('joinRequests', listPendingJoinRequests);
}

export function useActiveInvites(): UseQueryResult<Invite[]> {
  return useAdminList('invites', listActiveInvites);
}

/** A club request that changes these lists. A failure also refetches: another admin may have acted first. */
export function useAdminListRequest<Input>(
  sendRequest: (
    client: ApiClient,
    clubId: string,
    input: Input,
  ) => Promise<void>,
  meta?: {hasInlineError: boolean},
): UseMutationResult<void, Error, Input> {
  const queryClient = useQueryClient();
  return useClubRequest(
    (client, clubId, input: Input) =>
      sendRequest(client, clubId, input).finally(() => {
        queryClient.invalidateQueries({queryKey: ADMIN_LISTS_QUERY_KEY});
      }),
    meta,
  );
}
