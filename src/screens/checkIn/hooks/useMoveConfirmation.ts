import {useTranslation} from 'react-i18next';
import {requestConfirmation} from '../../../components/Confirmation';
import {getCheckInStatus} from '../../../domain/checkIns';
import type {Stand} from '../../../domain/records';
import type {DateSlot} from '../../../domain/slots';
import {useOwnCheckIns} from '../../../hooks/useCheckIns';
import {useStandNames} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';
import {useSlotIndex} from '../../../hooks/useSlotIndex';
import {formatSlotPhrase} from '../../../i18n/dates';

/** Returns a function that asks first if a check-in would end another or replace a booking. */
export function useMoveConfirmation(
  dateSlot: DateSlot,
): (stand: Stand) => Promise<boolean> {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.move'});
  const getStandName = useStandNames();
  const nowMs = useCurrentTimeMs();
  const booking = useSlotIndex().findOwnBooking(dateSlot);
  const checkIn = useOwnCheckIns()
    .filter(row => getCheckInStatus(row, nowMs) !== 'neverCheckedOut')
    .at(-1);

  return async stand => {
    const consequences = [
      checkIn &&
        checkIn.standId !== stand.id &&
        t('endsCheckIn', {stand: getStandName(checkIn.standId)}),
      booking &&
        booking.standId !== stand.id &&
        t('freesBooking', {
          stand: getStandName(booking.standId),
          when: formatSlotPhrase(dateSlot, dateSlot.date),
        }),
    ].filter(Boolean);
    return (
      consequences.length === 0 ||
      requestConfirmation({
        title: t('title', {stand: stand.name}),
        message: consequences.join(' '),
        confirmLabel: t('confirm'),
        isDestructive: false,
      })
    );
  };
}
