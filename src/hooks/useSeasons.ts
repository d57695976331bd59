import {useMemo, useState} from 'react';
import type {HuntLog} from '../domain/records';
import {filterBySeason, getSeason, listSeasons} from '../domain/seasons';
import {useClub} from './useClubRecords';
import {useToday} from './useClubTime';
import {useLogs} from './useLogs';

interface SeasonFilter {
  season: number;
  seasonLogs: HuntLog[];
  selectSeason(season: number): void;
}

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

/** Filters `logs` by the selected season, which defaults to the current one. */
export function useSeasonFilter(
  logs: HuntLog[] | null,
  initialSeason?: number,
): SeasonFilter {
  const [selectedSeason, selectSeason] = useState(initialSeason);
  const currentSeason = useCurrentSeason();
  const {seasonStart} = useClub();
  const season = selectedSeason ?? currentSeason;
  const seasonLogs = useMemo(
    () => filterBySeason(logs ?? [], season, seasonStart),
    [logs, season, seasonStart],
  );
  return {season, seasonLogs, selectSeason};
}
