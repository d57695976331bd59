import {useEffect, useState, type ReactNode} from 'react';
import type {CheckIn} from '../../../domain/records';
import {useIsUndelivered} from '../../../hooks/useCheckIns';
import {useClubRecords} from '../../../hooks/useClubRecords';
import {
  setFollowUpCheckIn,
  useCheckInFollowUpStore,
} from '../../../store/checkInFollowUpStore';
import {LogOfferSheet} from '../../logs/LogOfferSheet';
import {UndeliveredSheet} from './UndeliveredSheet';

function closeFollowUp(): void {
  setFollowUpCheckIn(null);
}

function FollowUpSheets({checkIn}: {checkIn: CheckIn}): ReactNode {
  const [isTextOfferClosed, setIsTextOfferClosed] = useState(false);
  const isUndelivered = useIsUndelivered(checkIn);
  const isAwaitingDelivery = checkIn.isPending && !isTextOfferClosed;
  const isCheckedOut = checkIn.checkedOutAt !== null;

  useEffect(() => {
    if (!isAwaitingDelivery && !isCheckedOut) {
      closeFollowUp();
    }
  }, [isAwaitingDelivery, isCheckedOut]);

  if (isAwaitingDelivery) {
    return (
      isUndelivered && (
        <UndeliveredSheet
          checkIn={checkIn}
          onClose={() => setIsTextOfferClosed(true)}
        />
      )
    );
  }
  return (
    isCheckedOut && <LogOfferSheet checkIn={checkIn} onClose={closeFollowUp} />
  );
}

/** Offers a text message if a change has not reached the server, and a log after a check-out. */
export function CheckInFollowUp(): ReactNode {
  const checkInId = useCheckInFollowUpStore(state => state.checkInId);
  const checkIn = useClubRecords('checkIns').find(({id}) => id === checkInId);
  useEffect(() => closeFollowUp, []);
  return checkIn && <FollowUpSheets key={checkIn.id} checkIn={checkIn} />;
}
