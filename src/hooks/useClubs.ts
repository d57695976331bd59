import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Club, ClubSummary, Schemas} from '../domain/records';
import {createClub, listClubs} from '../services/clubs';
import {useApiClient, useSyncManager} from './contexts';
import {useCachedQuery} from './useCachedQuery';

export const CLUBS_QUERY_KEY = ['clubs'];

export function useClubs(): UseQueryResult<ClubSummary[]> {
  const client = useApiClient();
  return useCachedQuery(useSyncManager().storage, {
    queryKey: CLUBS_QUERY_KEY,
    queryFn: () => listClubs(client),
  });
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
