import {useMemo} from 'react';
import {buildSlotIndex, type SlotIndex} from '../domain/slotStatus';
import {useCurrentUser} from './contexts';
import {useUnresolvedCheckIns} from './useCheckIns';
import {useClubRecords} from './useClubRecords';

export function useSlotIndex(): SlotIndex {
  const bookings = useClubRecords('bookings');
  const checkIns = useUnresolvedCheckIns();
  const userId = useCurrentUser().id;
  return useMemo(
    () => buildSlotIndex(bookings, checkIns, userId),
    [bookings, checkIns, userId],
  );
}
