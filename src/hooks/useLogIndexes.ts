/** Values derived from all of a club's logs. Each is computed once per change, for all callers. */

import {listUsualAnimals, type Animal} from '../domain/animals';
import {indexById, memoizeByIdentity} from '../domain/collections';
import {sortLogsNewestFirst} from '../domain/logs';
import type {HuntLog} from '../domain/records';
import {groupBySpecies} from '../domain/species';
import {listDefaultAnimals} from '../i18n/animals';
import {useLogs} from './useLogs';

const RECENT_LOG_COUNT = 200;
const NO_LOGS: HuntLog[] = [];

const getLogsById = memoizeByIdentity(indexById<HuntLog>);
const getSortedLogs = memoizeByIdentity(sortLogsNewestFirst);
const getUsualAnimals = memoizeByIdentity((logs: HuntLog[]) =>
  listUsualAnimals(
    getSortedLogs(logs)
      .slice(0, RECENT_LOG_COUNT)
      .flatMap(log => log.sightings),
    listDefaultAnimals(),
  ),
);
const getSpeciesNames = memoizeByIdentity((logs: HuntLog[]) =>
  groupBySpecies<Animal>(
    logs.flatMap(log => [...log.sightings, ...log.harvests]),
  ).map(group => group.name),
);

export function useLog(logId: string): HuntLog | undefined {
  return getLogsById(useLogs() ?? NO_LOGS).get(logId);
}

/** Returns the logs newest first, or null while they load from storage. */
export function useSortedLogs(): HuntLog[] | null {
  const logs = useLogs();
  return logs && getSortedLogs(logs);
}

export function useUsualAnimals(): Animal[] {
  return getUsualAnimals(useLogs() ?? NO_LOGS);
}

/** Returns every species that the club has logged, most frequent first. */
export function useLoggedSpecies(): string[] {
  return getSpeciesNames(useLogs() ?? NO_LOGS);
}
