import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlotStatus} from '../domain/slotStatus';
import {useMemberNames} from './useClubRecords';

/** Returns a formatter for accessibility labels: "free", "booked by Dale Walker", "yours". */
export function useSlotStatusText(): (status: SlotStatus) => string {
  const {t} = useTranslation('translation', {keyPrefix: 'slotStatus'});
  const getMemberName = useMemberNames();
  return useCallback(
    ({kind, holderId, openCheckIn, isPending}) =>
      [
        t(kind, {name: getMemberName(holderId)}),
        openCheckIn && t('checkedIn'),
        isPending && t('pending'),
      ]
        .filter(Boolean)
        .join(', '),
    [getMemberName, t],
  );
}
