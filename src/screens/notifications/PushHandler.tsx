import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {useStore} from 'zustand';
import {useAdapters, useSyncManager} from '../../hooks/contexts';
import {useMarkOpenedNotificationRead} from '../../hooks/useNotifications';
import {useOwnJoinRequests} from '../../hooks/useOwnJoinRequests';
import {usePushRegistration} from '../../hooks/usePushRegistration';
import {openNotificationTarget} from '../../navigation/notificationTargets';
import type {PushData} from '../../platform/notifications';
import {pushDataSchema} from '../../validation/pushData';

/** The permission prompt waits until the user has opened a club or asked to join one. */
function useExpectsNotifications(): boolean {
  const clubIds = useStore(useSyncManager().store, state => state.clubIds);
  const {data: joinRequests = []} = useOwnJoinRequests();
  return clubIds.length > 0 || joinRequests.length > 0;
}

export function PushHandler(): ReactNode {
  const {push} = useAdapters();
  const manager = useSyncManager();
  const queryClient = useQueryClient();
  const markNotificationRead = useMarkOpenedNotificationRead();
  usePushRegistration(useExpectsNotifications());

  const refreshData = useEffectEvent(async (data: PushData) => {
    const {target, clubId = target?.clubId} = pushDataSchema.parse(data);
    await Promise.all([
      clubId && manager.getEngine(clubId).sync(),
      queryClient.invalidateQueries(),
    ]);
  });

  const handleTap = useEffectEvent((data: PushData) => {
    const {target, notificationId} = pushDataSchema.parse(data);
    refreshData(data);
    if (target) {
      openNotificationTarget(target);
    }
    if (notificationId) {
      markNotificationRead(notificationId);
    }
  });

  useEffect(() => push.onReceive(data => refreshData(data)), [push]);
  useEffect(() => push.onOpen(data => handleTap(data)), [push]);
  return null;
}
