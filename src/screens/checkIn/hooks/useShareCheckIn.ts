import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {formatCoordinates} from '../../../domain/coordinates';
import type {CheckIn} from '../../../domain/records';
import {useAdapters} from '../../../hooks/contexts';
import {useCompanionBooking} from '../../../hooks/useCheckIns';
import {
  useClub,
  useMemberNames,
  useStandNames,
  useStandsById,
} from '../../../hooks/useClubRecords';
import {useInstantText} from '../../../hooks/useInstantText';

function useCheckInMessage(checkIn: CheckIn): string {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.message'});
  const formatTime = useInstantText();
  const stand = useStandsById().get(checkIn.standId);
  const companions = useCompanionBooking(checkIn)?.companions ?? [];
  const names = {
    name: useMemberNames()(checkIn.userId),
    stand: useStandNames()(checkIn.standId),
    club: useClub().name,
  };

  if (checkIn.checkedOutAt) {
    return t('checkedOut', {...names, time: formatTime(checkIn.checkedOutAt)});
  }
  return [
    t('checkedIn', {...names, time: formatTime(checkIn.startedAt)}),
    companions.length > 0 && t('companions', {names: companions.join(', ')}),
    t('expected', {time: formatTime(checkIn.expectedCheckOutAt)}),
    stand && t('position', {coordinates: formatCoordinates(stand)}),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns a function that opens the share sheet with a message about `checkIn`. */
export function useShareCheckIn(checkIn: CheckIn): () => void {
  const {shareSheet} = useAdapters();
  const message = useCheckInMessage(checkIn);
  return useMutation({mutationFn: () => shareSheet.shareText(message)}).mutate;
}
