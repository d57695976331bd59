import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ListCard} from '../../../components/Card';
import {Screen} from '../../../components/Screen';
import type {CheckIn} from '../../../domain/records';
import {useCompanionBooking} from '../../../hooks/useCheckIns';
import {useStandsById} from '../../../hooks/useClubRecords';
import {useCurrentSlot} from '../../../hooks/useClubTime';
import {useSlotIndex} from '../../../hooks/useSlotIndex';
import {SightingTally} from '../../logs/SightingTally';
import {NearbyHuntersNotice} from '../NearbyHuntersNotice';
import {StandOccupancyNotice} from '../StandOccupancyNotice';
import {AfternoonNotice} from './AfternoonNotice';
import {CheckOutButton} from './CheckOutButton';
import {CompanionsRow} from './CompanionsRow';
import {OnStandSummary} from './OnStandSummary';
import {ReminderPermissionNotice} from './ReminderPermissionNotice';
import {StandTakenNotice} from './StandTakenNotice';
import {UndeliveredNotice} from './UndeliveredNotice';

export function OnStandView({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn'});
  const navigation = useNavigation();
  const stand = useStandsById().get(checkIn.standId);
  const booking = useCompanionBooking(checkIn);
  const currentSlot = useCurrentSlot();
  const dateSlot = checkIn.endedAt === null ? checkIn : currentSlot;
  const isTaken =
    useSlotIndex().getSlotStatus(checkIn.standId, dateSlot).kind === 'booked';
  const showMap = (): void =>
    navigation.navigate('Tabs', {screen: 'Map'}, {pop: true});

  return (
    <Screen
      title={t('onStandTitle')}
      footer={
        // "Back to map" is last, so that a double tap on the form's button cannot check out.
        <>
          <CheckOutButton checkIn={checkIn} onCheckedOut={showMap} />
          <Button label={t('showMap')} variant="secondary" onPress={showMap} />
        </>
      }>
      <UndeliveredNotice checkIn={checkIn} />
      <OnStandSummary checkIn={checkIn} />
      {stand && checkIn.date === currentSlot.date && (
        <>
          <StandTakenNotice
            standId={stand.id}
            dateSlot={dateSlot}
            advice={t('taken.takeCare')}
          />
          {!isTaken && (
            <StandOccupancyNotice
              stand={stand}
              dateSlot={dateSlot}
              excludedUserId={checkIn.userId}
            />
          )}
          <AfternoonNotice checkIn={checkIn} />
          <NearbyHuntersNotice stand={stand} dateSlot={dateSlot} />
        </>
      )}
      <ReminderPermissionNotice />
      <SightingTally checkIn={checkIn} />
      {booking && (
        <ListCard>
          <CompanionsRow booking={booking} />
        </ListCard>
      )}
    </Screen>
  );
}
