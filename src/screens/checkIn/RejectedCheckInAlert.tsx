import {useNavigation} from '@react-navigation/native';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {hasSlotEnded} from '../../domain/slots';
import {useOwnCheckIns} from '../../hooks/useCheckIns';
import {useStandNames} from '../../hooks/useClubRecords';
import {useCurrentSlot} from '../../hooks/useClubTime';
import {FreeStandOffers} from '../bookings/FreeStandOffers';
import {RejectionSheet, type RejectionAlertProps} from '../sync/RejectionSheet';
import {StandTakenNotice} from './components/StandTakenNotice';

const UNAVAILABLE_STAND_CODES = ['stand_archived', 'stand_taken'];

export function RejectedCheckInAlert({
  operation,
  ...sheetProps
}: RejectionAlertProps<'checkIn.start'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn'});
  const navigation = useNavigation();
  const getStandName = useStandNames();
  // The server stores a rejected check-in that arrived late, because the hunter may be there.
  const checkIn = useOwnCheckIns().at(-1);
  const {payload} = operation;
  const isSlotOver = hasSlotEnded(payload, useCurrentSlot());

  function openCheckIn(standId: string): void {
    sheetProps.onDismiss();
    navigation.navigate('CheckIn', {standId, slot: payload.slot});
  }

  return (
    <RejectionSheet operations={[operation]} {...sheetProps}>
      {!isSlotOver && (
        <StandTakenNotice
          standId={payload.standId}
          dateSlot={payload}
          advice={t('taken.takeCare')}
        />
      )}
      <Notice
        glyph={People}
        message={
          checkIn
            ? t('rejected.stillListed', {stand: getStandName(checkIn.standId)})
            : t('rejected.notCheckedIn')
        }
      />
      {UNAVAILABLE_STAND_CODES.includes(sheetProps.errorCode) && (
        <FreeStandOffers
          date={payload.date}
          slot={payload.slot}
          onBooked={openCheckIn}
        />
      )}
    </RejectionSheet>
  );
}
