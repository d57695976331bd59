import type {HuntLog} from '../domain/records';
import {useSyncEngine} from './contexts';
import {useClubRecords, useSyncState} from './useClubRecords';
import {useBackgroundTask} from './useStartupTask';

/**
 * Returns the club's logs in no particular order, or null while they load from storage. Calling it
 * starts that load, so nothing that renders with the map at launch may call it.
 */
export function useLogs(): HuntLog[] | null {
  useBackgroundTask(useSyncEngine().loadLogs);
  const logs = useClubRecords('logs');
  return useSyncState(state => state.areLogsLoaded) ? logs : null;
}
