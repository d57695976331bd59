import {useNavigation} from '@react-navigation/native';
import Bell from 'iconsax-react-nativejs/dist/cjs/Notification';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useUnreadNotificationCount} from '../../hooks/useNotifications';

const MAX_SHOWN_COUNT = 99;

export function NotificationsButton(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'notifications'});
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        glyph={Bell}
        label={count > 0 ? t('titleWithCount', {total: count}) : t('title')}
        variant="outlined"
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute -right-1 -top-0.5 min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1">
          <AppText
            variant="badge"
            color="on-accent"
            maxFontSizeMultiplier={1.2}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}
