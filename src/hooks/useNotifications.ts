import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryPersister,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  fetchNotificationPage,
  markNotificationsRead,
  type MarkReadRequest,
  type NotificationPage,
} from '../services/notifications';
import {useApiClient, useSyncManager} from './contexts';
import {getPersister} from './useCachedQuery';

const NOTIFICATIONS_QUERY_KEY = ['notifications'];
// A phone without pushes learns of a notification only by polling.
const POLL_INTERVAL_MS = 30_000;

type Cursor = NotificationPage['nextCursor'];
type NotificationPages = InfiniteData<NotificationPage>;
export type NotificationsQuery = UseInfiniteQueryResult<NotificationPages>;

function useNotificationPages(): NotificationsQuery {
  const client = useApiClient();
  const {persisterFn} = getPersister(useSyncManager().storage);
  return useInfiniteQuery({
    queryKey: NOTIFICATIONS_QUERY_KEY,
    queryFn: ({pageParam}) => fetchNotificationPage(client, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    refetchInterval: POLL_INTERVAL_MS,
    // The persister supports infinite queries, but its type omits `pageParam`.
    persister: persisterFn as QueryPersister<
      NotificationPage,
      string[],
      Cursor
    >,
  });
}

export function useUnreadNotificationCount(): number {
  return useNotificationPages().data?.pages[0].unreadCount ?? 0;
}

/** Drops the older pages on unmount, because each poll refetches every loaded page. */
export function useNotifications(): NotificationsQuery {
  const queryClient = useQueryClient();
  useEffect(
    () => () => {
      queryClient.setQueryData<NotificationPages>(
        NOTIFICATIONS_QUERY_KEY,
        data => data && {pages: [data.pages[0]], pageParams: [null]},
      );
    },
    [queryClient],
  );
  return useNotificationPages();
}

export function useMarkNotificationsRead(
  options?: Pick<UseMutationOptions, 'meta' | 'networkMode'>,
): UseMutationResult<void, Error, MarkReadRequest> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request => markNotificationsRead(client, request),
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: NOTIFICATIONS_QUERY_KEY}),
    ...options,
  });
}

/** The request waits for the radio, and a failure only leaves the notification unread. */
export function useMarkOpenedNotificationRead(): (id: number) => void {
  const {mutate} = useMarkNotificationsRead({
    networkMode: 'online',
    meta: {hasInlineError: true},
  });
  return id => mutate({ids: [id]});
}
