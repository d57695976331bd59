import {useMemo} from 'react';
import type {CheckIn} from '../domain/records';
import {useClubRecords} from './useClubRecords';

/** Returns the check-ins whose hunter has not been confirmed back. */
export function useUnresolvedCheckIns(): CheckIn[] {
  const checkIns = useClubRecords('checkIns');
  return useMemo(
    () => checkIns.filter(checkIn => checkIn.checkedOutAt === null),
    [checkIns],
  );
}
