import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {CardSegment} from '../../../components/Card';
import {useBottomInset} from '../../../components/insets';
import {notifyFailure} from '../../../components/Toast';
import {VirtualList} from '../../../components/VirtualList';
import {useAdapters, useSyncManager} from '../../../hooks/contexts';
import {
  useMarkOpenedNotificationRead,
  type NotificationsQuery,
} from '../../../hooks/useNotifications';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {openNotificationTarget} from '../../../navigation/notificationTargets';
import type {
  Notification,
  NotificationPage,
} from '../../../services/notifications';
import {NotificationListHeader} from './NotificationListHeader';
import {NotificationRow} from './NotificationRow';

export function NotificationList({
  pages,
  query,
}: {
  pages: NotificationPage[];
  query: NotificationsQuery;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'notifications'});
  const markNotificationRead = useMarkOpenedNotificationRead();
  const paddingBottom = useBottomInset();
  const {clock} = useAdapters();
  // Any club's engine corrects the device's clock by the server's.
  const nowMs = (useSyncManager().listEngines().at(0) ?? clock).getTimeMs();

  function openNotification({id, readAt, target}: Notification): void {
    if (readAt === null) {
      markNotificationRead(id);
    }
    openNotificationTarget(target);
  }

  function fetchOlderPage(): void {
    query
      .fetchNextPage({throwOnError: true})
      .catch(error => notifyFailure(getErrorMessage(error)));
  }

  const notifications = pages.flatMap(page => page.notifications);
  return (
    <VirtualList
      data={notifications}
      keyExtractor={notification => String(notification.id)}
      contentContainerStyle={{paddingBottom}}
      ListHeaderComponent={
        <NotificationListHeader
          firstPage={pages[0]}
          isOutdated={query.isError}
        />
      }
      renderItem={({item, index}) => (
        <View className="px-gutter">
          <CardSegment
            isFirst={index === 0}
            isLast={index === notifications.length - 1}>
            <NotificationRow
              notification={item}
              nowMs={nowMs}
              onPress={() => openNotification(item)}
            />
          </CardSegment>
        </View>
      )}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label={t('showOlder')}
            variant="secondary"
            className="mx-gutter mt-3"
            isLoading={query.isFetchingNextPage}
            onPress={fetchOlderPage}
          />
        ) : null
      }
    />
  );
}
