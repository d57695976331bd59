import Logout from 'iconsax-react-nativejs/dist/cjs/LogoutCurve';
import Moon from 'iconsax-react-nativejs/dist/cjs/Moon';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {SwitchRow} from '../../components/SwitchRow';
import {useCurrentUser} from '../../hooks/contexts';
import {useRefreshCurrentUser} from '../../hooks/useRefreshCurrentUser';
import type {ScreenProps} from '../../navigation/stack';
import {toggleNightMode, useThemeStore} from '../../store/themeStore';
import {NotificationSettings} from './components/NotificationSettings';
import {SignOutSheet} from './components/SignOutSheet';

export function AccountScreen({navigation}: ScreenProps<'Account'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'account'});
  const {displayName, email} = useCurrentUser();
  const isNightMode = useThemeStore(state => state.isNightMode);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const name = displayName ?? '';
  useRefreshCurrentUser();

  return (
    <Screen title={t('title')}>
      <ListCard>
        <ListRow
          title={name}
          subtitle={email ?? t('appleAccount')}
          leading={<Avatar name={name} tone="accent" />}
          accessibilityHint={t('changeName')}
          onPress={() => navigation.navigate('DisplayNameEditor')}
        />
        <SwitchRow
          title={t('nightMode.title')}
          subtitle={t('nightMode.explanation')}
          leading={<Avatar glyph={Moon} />}
          value={isNightMode}
          onChange={toggleNightMode}
        />
      </ListCard>
      <NotificationSettings />
      <ListCard>
        <ListRow
          title={t('signOut.action')}
          leading={<Avatar glyph={Logout} />}
          onPress={() => setIsSignOutOpen(true)}
        />
        <ListRow
          title={t('deletion.title')}
          titleColor="danger"
          leading={<Avatar glyph={Trash} tone="danger" />}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </ListCard>
      {isSignOutOpen && (
        <SignOutSheet onClose={() => setIsSignOutOpen(false)} />
      )}
    </Screen>
  );
}
