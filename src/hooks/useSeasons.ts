import {useMemo} from 'react';
import {getSeason, listSeasons} from '../domain/seasons';
import {useClub} from './useClubRecords';
import {useToday} from './useClubTime';
import {useLogs} from './useLogs';

export function useCurrentSeason(): number {
  return getSeason(useToday(), useClub().seasonStart);
}

/** Returns the current season and those that have logs, newest first. It loads the logs. */
export function useSeasons(): number[] {
  const logs = useLogs();
  const today = useToday();
  const {seasonStart} = useClub();
  return useMemo(
    () => listSeasons(logs ?? [], today, seasonStart),
    [logs, today, seasonStart],
  );
}
