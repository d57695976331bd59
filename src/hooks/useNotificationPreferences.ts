import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchNotificationPreferences,
  updateNotificationPreferences,
  type NotificationPreferences,
  type PreferenceUpdate,
} from '../services/notifications';
import {useApiClient, useSyncManager} from './contexts';
import {getPersister, useCachedQuery} from './useCachedQuery';

const PREFERENCES_QUERY_KEY = ['notificationPreferences'];

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
  const client = useApiClient();
  return useCachedQuery(useSyncManager().storage, {
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: () => fetchNotificationPreferences(client),
  });
}

export function useUpdateNotificationPreferences(): UseMutationResult<
  NotificationPreferences,
  Error,
  PreferenceUpdate
> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const persister = getPersister(useSyncManager().storage);
  return useMutation({
    // Each response holds all preferences, so the requests run one at a time.
    scope: {id: 'notificationPreferences'},
    mutationFn: update => updateNotificationPreferences(client, update),
    onSuccess: async preferences => {
      await queryClient.cancelQueries({queryKey: PREFERENCES_QUERY_KEY});
      queryClient.setQueryData(PREFERENCES_QUERY_KEY, preferences);
      await persister.persistQueryByKey(PREFERENCES_QUERY_KEY, queryClient);
    },
  });
}
