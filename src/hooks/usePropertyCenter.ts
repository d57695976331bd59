import {useMemo} from 'react';
import {getCenter} from '../domain/geometry';
import type {Coordinates} from '../domain/records';
import {useActiveStands, useClubRecords} from './useClubRecords';

/** Returns the center of the boundary, else of the stands, else null. */
export function usePropertyCenter(): Coordinates | null {
  const stands = useActiveStands();
  const points = useClubRecords('boundary')?.ring ?? stands;
  return useMemo(
    () => (points.length > 0 ? getCenter(points) : null),
    [points],
  );
}
