import Bell from 'iconsax-react-nativejs/dist/cjs/Notification';
import Setting from 'iconsax-react-nativejs/dist/cjs/Setting2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {useNotifications} from '../../hooks/useNotifications';
import type {ScreenProps} from '../../navigation/stack';
import {NotificationList} from './components/NotificationList';

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'notifications'});
  const query = useNotifications();
  const hasNotifications = Boolean(query.data?.pages[0].notifications.length);
  const openSettings = (): void => navigation.navigate('Account');

  return (
    <Screen
      title={t('title')}
      isScrollable={!hasNotifications}
      action={
        <IconButton
          glyph={Setting}
          label={t('settings')}
          variant="outlined"
          onPress={openSettings}
        />
      }>
      <QueryState query={query}>
        {({pages}) =>
          hasNotifications ? (
            <NotificationList pages={pages} query={query} />
          ) : (
            <EmptyState
              glyph={Bell}
              title={t('empty.title')}
              message={t('empty.message')}>
              <Button label={t('empty.action')} onPress={openSettings} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
