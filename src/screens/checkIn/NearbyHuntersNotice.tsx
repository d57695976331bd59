import Radar from 'iconsax-react-nativejs/dist/cjs/Radar2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {listNearbyHunters, type Occupant} from '../../domain/nearbyHunters';
import type {Stand} from '../../domain/records';
import {isSameSlot, type DateSlot} from '../../domain/slots';
import {useCurrentUser} from '../../hooks/contexts';
import {useUnresolvedCheckIns} from '../../hooks/useCheckIns';
import {
  useClub,
  useClubRecords,
  useMemberNames,
} from '../../hooks/useClubRecords';
import {useCurrentSlot} from '../../hooks/useClubTime';
import {useSlotIndex} from '../../hooks/useSlotIndex';
import {formatDistance} from '../../i18n/measures';

function useOccupants(
  dateSlot: DateSlot,
): (standId: string) => Occupant | undefined {
  const userId = useCurrentUser().id;
  const slotIndex = useSlotIndex();
  const checkIns = useUnresolvedCheckIns();
  const isCurrentSlot = isSameSlot(dateSlot, useCurrentSlot());

  return standId => {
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
  };
}

export function NearbyHuntersNotice({
  stand,
  dateSlot,
}: {
  stand: Stand;
  dateSlot: DateSlot;
}): ReactNode {
  const {t} = useTranslation();
  const {units} = useClub();
  const getMemberName = useMemberNames();
  const stands = useClubRecords('stands');
  const lines = listNearbyHunters(stand, stands, useOccupants(dateSlot)).map(
    hunter =>
      t(`nearby.${hunter.presence}`, {
        name: getMemberName(hunter.userId),
        stand: hunter.stand.name,
        direction: t(`directions.${hunter.direction}`),
        distance: formatDistance(hunter.distanceMeters, units),
      }),
  );

  return (
    lines.length > 0 && (
      <Notice
        glyph={Radar}
        title={t('nearby.title', {count: lines.length})}
        message={lines.join('\n')}
      />
    )
  );
}
