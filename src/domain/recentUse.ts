import type {HuntLog} from './records';
import {addDays, countDaysBetween} from './slots';

export const RECENT_DAY_COUNT = 14;

export interface RecentUse {
  /** Null for a stand without a log. */
  daysSinceLastHunt: number | null;
  /** The hunts of the last `RECENT_DAY_COUNT` days, today included. */
  recentHuntCount: number;
}

export function findLastHuntDate(logs: readonly HuntLog[]): string | null {
  return logs.reduce<string | null>(
    (lastDate, {date}) => (lastDate && lastDate > date ? lastDate : date),
    null,
  );
}

export function getRecentUse(
  standLogs: readonly HuntLog[],
  today: string,
): RecentUse {
  const lastDate = findLastHuntDate(standLogs);
  const cutoffDate = addDays(today, -RECENT_DAY_COUNT);
  return {
    // A change of the club's timezone can leave `lastDate` after `today`.
    daysSinceLastHunt: lastDate
      ? Math.max(countDaysBetween(lastDate, today), 0)
      : null,
    recentHuntCount: standLogs.filter(log => log.date > cutoffDate).length,
  };
}
