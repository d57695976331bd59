import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LinkButton} from '../../../components/LinkButton';
import {Notice} from '../../../components/Notice';
import {SectionHeader} from '../../../components/SectionHeader';
import {useMarkNotificationsRead} from '../../../hooks/useNotifications';
import type {NotificationPage} from '../../../services/notifications';

export function NotificationListHeader({
  firstPage: {notifications, unreadCount},
  isOutdated,
}: {
  firstPage: NotificationPage;
  isOutdated: boolean;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'notifications'});
  const markRead = useMarkNotificationsRead();
  return (
    <View className="gap-3 px-gutter pb-3 pt-2">
      {isOutdated && <Notice glyph={CloudCross} message={t('offline')} />}
      {unreadCount > 0 ? (
        <SectionHeader title={t('unreadCount', {total: unreadCount})}>
          <LinkButton
            label={t('markAllRead')}
            isDisabled={markRead.isPending}
            onPress={() => markRead.mutate({throughId: notifications[0].id})}
          />
        </SectionHeader>
      ) : (
        <SectionHeader title={t('allRead')} />
      )}
    </View>
  );
}
