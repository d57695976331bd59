import {useMemo} from 'react';
import {getSunTimes, type SunTimes} from '../domain/sun';
import {useClub} from './useClubRecords';
import {usePropertyCenter} from './usePropertyCenter';

/** Both instants are null for a club without a position. */
export function useSunTimes(date: string): SunTimes {
  const center = usePropertyCenter();
  const {timezone} = useClub();
  return useMemo(
    () =>
      center
        ? getSunTimes(date, center, timezone)
        : {sunriseMs: null, sunsetMs: null},
    [date, center, timezone],
  );
}
