import {replaceEqualDeep} from '@tanstack/react-query';
import {useMemo, useRef} from 'react';
import {listUnresolvedCheckIns} from '../domain/checkInProjection';
import {
  findCompanionBooking,
  getHeadCount,
  listCheckInSlots,
} from '../domain/checkIns';
import type {Booking, CheckIn, Slot} from '../domain/records';
import {useCurrentUser} from './contexts';
import {useClub, useClubRecords, useIsOffline} from './useClubRecords';
import {useCurrentTimeMs} from './useClubTime';
import {PENDING_DISPLAY_DELAY_MS, useDelayedFlag} from './useDelayedFlag';

/**
 * Returns the check-ins whose hunter has not been confirmed back, as the server holds them now.
 * The result keeps its identity until its content changes.
 */
export function useUnresolvedCheckIns(): CheckIn[] {
  const checkIns = useClubRecords('checkIns');
  const bookings = useClubRecords('bookings');
  const stands = useClubRecords('stands');
  const club = useClub();
  const nowMs = useCurrentTimeMs();
  const resultRef = useRef<CheckIn[]>([]);
  return useMemo(() => {
    resultRef.current = replaceEqualDeep(
      resultRef.current,
      listUnresolvedCheckIns(checkIns, {bookings, club, stands}, nowMs),
    );
    return resultRef.current;
  }, [bookings, checkIns, club, nowMs, stands]);
}

/** The last one is current. There are several only after a late check-in was rejected. */
export function useOwnCheckIns(): CheckIn[] {
  const userId = useCurrentUser().id;
  return useUnresolvedCheckIns().filter(checkIn => checkIn.userId === userId);
}

/** Returns the user's check-in that has the earliest expected check-out time. */
export function useNextDueCheckIn(): CheckIn | undefined {
  return useOwnCheckIns()
    .sort(
      (first, second) =>
        Date.parse(second.expectedCheckOutAt) -
        Date.parse(first.expectedCheckOutAt),
    )
    .at(-1);
}

/** Returns the user's check-in whose check-out is still in the outbox. */
export function usePendingCheckOut(): CheckIn | undefined {
  const userId = useCurrentUser().id;
  return useClubRecords('checkIns')
    .filter(row => row.userId === userId && row.isPending && row.checkedOutAt)
    .at(-1);
}

/** Returns the number of people who are out, companions included. */
export function useHeadCount(): number {
  const checkIns = useUnresolvedCheckIns();
  const bookings = useClubRecords('bookings');
  const {timezone} = useClub();
  return useMemo(
    () => getHeadCount(checkIns, bookings, timezone),
    [bookings, checkIns, timezone],
  );
}

export function useCompanionBooking(checkIn: CheckIn): Booking | undefined {
  const bookings = useClubRecords('bookings');
  return findCompanionBooking(checkIn, bookings, useClub().timezone);
}

export function useCheckInSlots(): Slot[] {
  return listCheckInSlots(useCurrentTimeMs(), useClub().timezone);
}

/** True while a change to `checkIn` is pending on a connection that has failed or is slow. */
export function useIsUndelivered(checkIn: CheckIn | undefined): boolean {
  const isPending = checkIn?.isPending ?? false;
  const isDelayed = useDelayedFlag(isPending, PENDING_DISPLAY_DELAY_MS);
  const isOffline = useIsOffline();
  return isPending && (isOffline || isDelayed);
}
