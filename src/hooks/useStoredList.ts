import {useStore} from 'zustand';
import type {StoredList} from '../sync/StoredList';
import {useStartupTask} from './useStartupTask';

/** Returns the rows of `list`, or null while they load from storage. */
export function useStoredList<Row extends {id: string}>(
  list: StoredList<Row>,
): Row[] | null {
  useStartupTask(list.loadRows);
  return useStore(list.store, state => state.rows);
}
