import {useMemo} from 'react';
import {useActiveStands} from '../hooks/useClubRecords';
import type {MapPin} from './messages';

/** Returns the club's stands as landmarks, for a map on which they cannot be booked. */
export function useMutedPins(excludedStandId?: string): MapPin[] {
  const stands = useActiveStands();
  return useMemo(
    () =>
      stands
        .filter(({id}) => id !== excludedStandId)
        .map(({id, name, lat, lng}) => ({
          id,
          lat,
          lng,
          label: name,
          accessibilityLabel: name,
          status: 'free',
          isMuted: true,
          isInert: true,
        })),
    [stands, excludedStandId],
  );
}
