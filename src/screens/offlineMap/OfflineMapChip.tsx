import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingChip} from '../../components/FloatingChip';
import {useOfflineMapState} from '../../hooks/useOfflineMap';
import {isUnfinished, STATUS_STYLES} from './statusStyles';

export function OfflineMapChip(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'offlineMap.chip'});
  const navigation = useNavigation();
  const {status, percent} = useOfflineMapState();
  return (
    isUnfinished(status) && (
      <FloatingChip
        glyph={STATUS_STYLES[status].glyph}
        label={t(status, {percent})}
        color={status === 'downloading' ? 'foreground' : 'warning'}
        onPress={() => navigation.navigate('OfflineMap')}
      />
    )
  );
}
