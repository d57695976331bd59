import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useShallow} from 'zustand/react/shallow';
import {isRejected, isUnsent, type OutboxEntry} from '../sync/Outbox';
import {useSyncEngine} from './contexts';
import {useSyncState} from './useClubRecords';
import {useInstantText} from './useInstantText';

export function useUnsentEntries(): OutboxEntry[] {
  return useSyncState(useShallow(state => state.outbox.filter(isUnsent)));
}

export function useRejectedEntries(): OutboxEntry[] {
  return useSyncState(useShallow(state => state.outbox.filter(isRejected)));
}

export function useDismissRejections(): UseMutationResult<
  void,
  Error,
  OutboxEntry[]
> {
  const engine = useSyncEngine();
  return useMutation({
    mutationFn: entries =>
      engine.dismissRejections(entries.map(entry => entry.id)),
  });
}

/** Returns the time of the last successful pull: "4:48 AM", or "Nov 13, 4:48 AM". */
export function useLastSyncText(): string {
  const syncedAtMs = useSyncState(state => state.syncedAtMs);
  return useInstantText()(syncedAtMs ?? 0);
}
