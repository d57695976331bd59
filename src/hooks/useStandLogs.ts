import {useMemo} from 'react';
import {groupBy, memoizeByIdentity} from '../domain/collections';
import {countHunts, type HuntCounts} from '../domain/huntCounts';
import {getRecentUse, type RecentUse} from '../domain/recentUse';
import type {HuntLog} from '../domain/records';
import {filterBySeason, getSeason} from '../domain/seasons';
import {useClub} from './useClubRecords';
import {useToday} from './useClubTime';
import {useLogs} from './useLogs';

interface StandActivity extends RecentUse {
  seasonCounts: HuntCounts;
}

const groupByStandId = memoizeByIdentity((logs: HuntLog[]) =>
  groupBy(logs, log => log.standId),
);

/** Returns null while the logs load. All callers share one index. */
export function useLogsByStandId(): Map<string, HuntLog[]> | null {
  const logs = useLogs();
  return logs && groupByStandId(logs);
}

/** Returns null while the logs load. */
export function useStandActivity(standId: string): StandActivity | null {
  const logsByStandId = useLogsByStandId();
  const today = useToday();
  const {seasonStart} = useClub();
  return useMemo(() => {
    if (!logsByStandId) {
      return null;
    }
    const logs = logsByStandId.get(standId) ?? [];
    const season = getSeason(today, seasonStart);
    return {
      ...getRecentUse(logs, today),
      seasonCounts: countHunts(filterBySeason(logs, season, seasonStart)),
    };
  }, [logsByStandId, standId, today, seasonStart]);
}
