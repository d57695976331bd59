import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {StandGlyph} from '../../../components/glyphs';
import {useIsAdmin} from '../../../hooks/useClubRecords';

export function NoStandsState(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'bookings.noStands'});
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  return (
    <EmptyState
      glyph={StandGlyph}
      title={t('title')}
      message={t(isAdmin ? 'adminMessage' : 'memberMessage')}>
      {isAdmin ? (
        <Button
          label={t('addStand')}
          onPress={() => navigation.navigate('StandEditor')}
        />
      ) : (
        <Button
          label={t('showAdmins')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Club'})}
        />
      )}
    </EmptyState>
  );
}
