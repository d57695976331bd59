import {getMonth} from './calendar';
import {groupBy} from './collections';
import type {HuntLog} from './records';
import {filterBySeason} from './seasons';
import {createSpeciesMatcher} from './species';

/** An undefined filter matches every log. */
export interface LogFilters {
  userId?: string;
  standId?: string;
  species?: string;
  season?: number;
}

export type FeedItem =
  | {type: 'month'; key: string; firstDate: string; logCount: number}
  | {type: 'log'; key: string; log: HuntLog; isFirst: boolean; isLast: boolean};

export function sortLogsNewestFirst(logs: readonly HuntLog[]): HuntLog[] {
  return [...logs].sort((first, second) => {
    if (first.date !== second.date) {
      return first.date < second.date ? 1 : -1;
    }
    if (first.startTime !== second.startTime) {
      return first.startTime < second.startTime ? 1 : -1;
    }
    return first.id < second.id ? 1 : -1;
  });
}

/** The species filter matches a log's sightings and its harvests. */
export function filterLogs(
  logs: HuntLog[],
  {userId, standId, species, season}: LogFilters,
  seasonStart: string,
): HuntLog[] {
  const hasSpecies = species ? createSpeciesMatcher(species) : null;
  return (season ? filterBySeason(logs, season, seasonStart) : logs).filter(
    log =>
      (!userId || log.userId === userId) &&
      (!standId || log.standId === standId) &&
      (!hasSpecies ||
        log.sightings.some(hasSpecies) ||
        log.harvests.some(hasSpecies)),
  );
}

/** Puts a header before each month of `sortedLogs`. */
export function buildFeedItems(sortedLogs: HuntLog[]): FeedItem[] {
  return [...groupBy(sortedLogs, log => getMonth(log.date))].flatMap(
    ([month, logs]): FeedItem[] => [
      {
        type: 'month',
        key: month,
        firstDate: `${month}-01`,
        logCount: logs.length,
      },
      ...logs.map((log, index) => ({
        type: 'log' as const,
        key: log.id,
        log,
        isFirst: index === 0,
        isLast: index === logs.length - 1,
      })),
    ],
  );
}
