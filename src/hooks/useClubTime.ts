import {useCallback, useMemo} from 'react';
import type {ClubTime} from '../domain/huntTimes';
import {
  getSlotAt,
  hasSlotEnded,
  MINUTE_MS,
  type DateSlot,
} from '../domain/slots';
import {useSlotStore} from '../store/slotStore';
import {useSyncEngine} from './contexts';
import {useClub} from './useClubRecords';
import {useScreenSnapshot, useScreenStore} from './useScreenStore';

const TICK_INTERVAL_MS = 2000;

/** Returns the corrected time, rounded down to the minute. Stamp writes with `engine.getTimeMs`. */
export function useCurrentTimeMs(): number {
  const engine = useSyncEngine();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, TICK_INTERVAL_MS);
      const unsubscribe = engine.store.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [engine],
  );
  return useScreenSnapshot(
    subscribe,
    () => Math.floor(engine.getTimeMs() / MINUTE_MS) * MINUTE_MS,
  );
}

export function useCurrentSlot(): DateSlot {
  const nowMs = useCurrentTimeMs();
  const {timezone} = useClub();
  const {date, slot} = useMemo(
    () => getSlotAt(nowMs, timezone),
    [nowMs, timezone],
  );
  return useMemo(() => ({date, slot}), [date, slot]);
}

export function useToday(): string {
  return useCurrentSlot().date;
}

/** Returns the slot that the map shows. It is never a slot that has ended. */
export function useSelectedSlot(): DateSlot {
  const currentSlot = useCurrentSlot();
  const selectedSlot = useScreenStore(useSlotStore, state => state.dateSlot);
  return selectedSlot && !hasSlotEnded(selectedSlot, currentSlot)
    ? selectedSlot
    : currentSlot;
}

export function useClubTime(): ClubTime {
  return {nowMs: useCurrentTimeMs(), timezone: useClub().timezone};
}
