import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {groupBy} from '../../../domain/collections';
import {getInitials} from '../../../domain/members';
import type {DateSlot} from '../../../domain/slots';
import {useUnresolvedCheckIns} from '../../../hooks/useCheckIns';
import {useClubRecords, useMemberNames} from '../../../hooks/useClubRecords';
import {useSlotIndex} from '../../../hooks/useSlotIndex';
import {useSlotStatusText} from '../../../hooks/useSlotStatusText';
import type {MapPin} from '../../../map/messages';

/** An archived stand keeps its pin for as long as someone may be on it. */
export function useStandPins(
  dateSlot: DateSlot,
  selectedStandId?: string,
): MapPin[] {
  const {t} = useTranslation();
  const stands = useClubRecords('stands');
  const checkIns = useUnresolvedCheckIns();
  const slotIndex = useSlotIndex();
  const getMemberName = useMemberNames();
  const formatStatus = useSlotStatusText();

  return useMemo(() => {
    const checkInsByStandId = groupBy(checkIns, checkIn => checkIn.standId);
    return stands
      .filter(stand => !stand.archived || checkInsByStandId.has(stand.id))
      .map(({id, name, lat, lng, isPending}): MapPin => {
        const status = slotIndex.getSlotStatus(id, dateSlot);
        const standCheckIns = checkInsByStandId.get(id) ?? [];
        const mayBeOccupied = standCheckIns.some(
          checkIn => checkIn.endedAt !== null,
        );
        return {
          id,
          lat,
          lng,
          label: name,
          accessibilityLabel: [
            name,
            formatStatus(status),
            mayBeOccupied && t('slotStatus.mayBeOccupied'),
          ]
            .filter(Boolean)
            .join(', '),
          status: status.kind,
          initials:
            status.holderId && getInitials(getMemberName(status.holderId)),
          isPending: isPending || status.isPending,
          isPulsing: standCheckIns.some(checkIn => checkIn.endedAt === null),
          isSelected: id === selectedStandId,
          mayBeOccupied,
        };
      });
  }, [
    checkIns,
    dateSlot,
    formatStatus,
    getMemberName,
    selectedStandId,
    slotIndex,
    stands,
    t,
  ]);
}
