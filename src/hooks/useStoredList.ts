import type {StoredList} from '../sync/StoredList';
import {useScreenStore} from './useScreenStore';
import {useBackgroundTask} from './useStartupTask';

/** Returns the rows of `list`, or null while they load from storage. */
export function useStoredList<Row extends {id: string}>(
  list: StoredList<Row>,
): Row[] | null {
  useBackgroundTask(list.loadRows);
  return useScreenStore(list.store, state => state.rows);
}
