import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Club} from '../domain/records';
import type {Operation} from '../services/sync';
import {countUnsentLogWork, type UnsentLogWork} from '../sync/logStorage';
import {isUnsent} from '../sync/Outbox';
import type {SyncEngine} from '../sync/SyncEngine';
import {useSyncManager} from './contexts';

// Syncs and uploads continue while the result is on screen.
const REFRESH_INTERVAL_MS = 1000;

/** What erasing one club from the phone would lose or leave open. */
export interface UnfinishedWork extends UnsentLogWork {
  club: Club;
  isCheckedIn: boolean;
  unsentOperationTypes: Operation['type'][];
}

async function findUnfinishedWork(
  engine: SyncEngine,
): Promise<UnfinishedWork | null> {
  await engine.load();
  const {photoCount, draftCount} = await countUnsentLogWork(engine);
  const {records, outbox} = engine.store.getState();
  if (!records) {
    return null;
  }
  const unsentOperationTypes = outbox
    .filter(isUnsent)
    .map(entry => entry.operation.type);
  const isCheckedIn = records.checkIns.some(
    ({userId, checkedOutAt}) =>
      userId === engine.scope.userId && checkedOutAt === null,
  );
  return isCheckedIn ||
    unsentOperationTypes.length + photoCount + draftCount > 0
    ? {
        club: records.club,
        isCheckedIn,
        unsentOperationTypes,
        photoCount,
        draftCount,
      }
    : null;
}

/** Returns one entry for each club on the phone that has unfinished work. It makes no request. */
export function useUnfinishedWork(): UseQueryResult<UnfinishedWork[]> {
  const manager = useSyncManager();
  return useQuery({
    queryKey: ['unfinishedWork'],
    queryFn: async () =>
      (await Promise.all(manager.listEngines().map(findUnfinishedWork))).filter(
        work => work !== null,
      ),
    gcTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
