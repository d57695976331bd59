import {useMemo} from 'react';
import {getCenter} from '../domain/geometry';
import type {Coordinates} from '../domain/records';
import {getSunTimes, type SunTimes} from '../domain/sun';
import {useActiveStands, useClub, useClubRecords} from './useClubRecords';

/** Returns the center of the boundary, else of the stands, else null. */
export function usePropertyCenter(): Coordinates | null {
  const stands = useActiveStands();
  const points = useClubRecords('boundary')?.ring ?? stands;
  return useMemo(
    () => (points.length > 0 ? getCenter(points) : null),
    [points],
  );
}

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
