import {
  listNearbyHunters,
  type NearbyHunter,
  type Occupant,
} from '../domain/nearbyHunters';
import type {Stand} from '../domain/records';
import {isSameSlot, type DateSlot} from '../domain/slots';
import {useCurrentUser} from './contexts';
import {useUnresolvedCheckIns} from './useCheckIns';
import {useClubRecords} from './useClubRecords';
import {useCurrentSlot} from './useClubTime';
import {useSlotIndex} from './useSlotIndex';

export function useNearbyHunters(
  origin: Stand,
  dateSlot: DateSlot,
): NearbyHunter[] {
  const userId = useCurrentUser().id;
  const stands = useClubRecords('stands');
  const slotIndex = useSlotIndex();
  const checkIns = useUnresolvedCheckIns();
  const isCurrentSlot = isSameSlot(dateSlot, useCurrentSlot());

  function findOccupant(standId: string): Occupant | undefined {
    const {holderId, openCheckIn} = slotIndex.getSlotStatus(standId, dateSlot);
    if (holderId && holderId !== userId) {
      return {userId: holderId, presence: openCheckIn ? 'checkedIn' : 'booked'};
    }
    const checkIn = checkIns.find(
      row => row.standId === standId && row.userId !== userId,
    );
    return checkIn && isCurrentSlot
      ? {userId: checkIn.userId, presence: 'unresolved'}
      : undefined;
  }

  return listNearbyHunters(origin, stands, findOccupant);
}
