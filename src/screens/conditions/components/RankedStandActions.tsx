import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LinkButton} from '../../../components/LinkButton';
import type {Stand} from '../../../domain/records';
import type {DateSlot} from '../../../domain/slots';
import {NearbyHuntersNotice} from '../../checkIn/NearbyHuntersNotice';
import {StandOccupancyNotice} from '../../checkIn/StandOccupancyNotice';
import {BookingPanel} from '../../standSheet/components/BookingPanel';

interface RankedStandActionsProps {
  stand: Stand;
  dateSlot: DateSlot;
  onLeave(): void;
}

export function RankedStandActions({
  stand,
  dateSlot,
  onLeave,
}: RankedStandActionsProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'bestBets'});
  const navigation = useNavigation();
  function showOnMap(): void {
    onLeave();
    navigation.navigate(
      'Tabs',
      {screen: 'Map', params: {standId: stand.id}},
      {pop: true},
    );
  }
  return (
    <>
      <StandOccupancyNotice stand={stand} dateSlot={dateSlot} />
      <NearbyHuntersNotice stand={stand} dateSlot={dateSlot} />
      <BookingPanel stand={stand} />
      <View className="-my-2">
        <LinkButton label={t('showOnMap')} onPress={showOnMap} />
      </View>
    </>
  );
}
