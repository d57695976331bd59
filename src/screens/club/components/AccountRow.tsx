import {useNavigation} from '@react-navigation/native';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {useCurrentUser} from '../../../hooks/contexts';

export function AccountRow(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'club'});
  const navigation = useNavigation();
  const {email} = useCurrentUser();
  return (
    <ListRow
      title={t('account')}
      subtitle={email ?? undefined}
      aria-label={t('account')}
      leading={<Avatar glyph={User} />}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
