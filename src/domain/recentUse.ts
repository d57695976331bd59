import type {HuntLog} from './records';
import {addDays, countDaysBetween} from './slots';

export const RECENT_DAY_COUNT = 14;

export interface RecentUse {
  /** Null for a stand without a log. */
  daysSinceLastHunt: number | null;
  /** The hunts of the last `RECENT_DAY_COUNT` days, today included. */
  recentHuntCount: number;
}

export function getRecentUse(
  standLogs: readonly HuntLog[],
  today: string,
): RecentUse {
  if (standLogs.length === 0) {
    return {daysSinceLastHunt: null, recentHuntCount: 0};
  }
  const dates = standLogs.map(log => log.date);
  const lastDate = dates.reduce((max, date) => (date > max ? date : max));
  const cutoffDate = addDays(today, -RECENT_DAY_COUNT);
  return {
    // A change of the club's timezone can leave `lastDate` after `today`.
    daysSinceLastHunt: Math.max(countDaysBetween(lastDate, today), 0),
    recentHuntCount: dates.filter(date => date > cutoffDate).length,
  };
}
