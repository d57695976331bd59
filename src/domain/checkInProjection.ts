/** Predicts the server's periodic job: the noon move, automatic closing and expiry. */

import {getDefaultCheckOutMs} from './checkOutTimes';
import {groupBy, memoizeByIdentity} from './collections';
import type {Booking, CheckIn, ClubRecords} from './records';
import {DAY_MS, getSlotEndMs, serializeInstant} from './slots';

const MAX_UNRESOLVED_AGE_MS = 7 * DAY_MS;

type ProjectionTables = Pick<ClubRecords, 'bookings' | 'club' | 'stands'>;

type CheckInStart = Pick<
  CheckIn,
  'date' | 'slot' | 'standId' | 'startedAt' | 'userId'
>;

const groupByUserId = memoizeByIdentity((bookings: Booking[]) =>
  groupBy(bookings, booking => booking.userId),
);

function findAfternoonBooking(
  {date, standId, userId}: CheckInStart,
  bookings: Booking[],
): Booking | undefined {
  return groupByUserId(bookings)
    .get(userId)
    ?.find(
      booking =>
        booking.standId === standId &&
        booking.date === date &&
        booking.slot === 'pm',
    );
}

/** Returns the time that the server assigns to a check-in whose hunter chose none. */
export function predictCheckOutMs(
  checkIn: CheckInStart,
  {bookings, club, stands}: ProjectionTables,
): number {
  const stand = stands.find(({id}) => id === checkIn.standId);
  if (!stand) {
    return getSlotEndMs(checkIn, club.timezone);
  }
  return getDefaultCheckOutMs(
    {
      stand,
      date: checkIn.date,
      startedAtMs: Date.parse(checkIn.startedAt),
      includesAfternoon:
        checkIn.slot === 'pm' ||
        findAfternoonBooking(checkIn, bookings) !== undefined,
    },
    club.timezone,
  );
}

function willMoveAtNoon(checkIn: CheckIn, bookings: Booking[]): boolean {
  const booking =
    checkIn.slot === 'am' && findAfternoonBooking(checkIn, bookings);
  if (!booking) {
    return false;
  }
  // A pending booking counts only if it precedes the check-in in the outbox.
  return (
    !booking.isPending ||
    Date.parse(booking.createdAt) <= Date.parse(checkIn.startedAt)
  );
}

function projectNoonMove(
  checkIn: CheckIn,
  tables: ProjectionTables,
  nowMs: number,
): CheckIn {
  const noonMs = Date.parse(checkIn.closesAt);
  const projected = {...checkIn};
  // Applied before noon too, so that no reminder is scheduled for a time that the move replaces.
  if (
    !checkIn.isCheckOutTimeChosen &&
    Date.parse(checkIn.expectedCheckOutAt) === noonMs
  ) {
    projected.expectedCheckOutAt = serializeInstant(
      predictCheckOutMs(checkIn, tables),
    );
  }
  if (nowMs >= noonMs) {
    projected.slot = 'pm';
    projected.closesAt = serializeInstant(
      getSlotEndMs(projected, tables.club.timezone),
    );
  }
  return projected;
}

/** Returns `checkIn` as the server holds it at `nowMs`. */
export function projectCheckIn(
  checkIn: CheckIn,
  tables: ProjectionTables,
  nowMs: number,
): CheckIn {
  if (checkIn.endedAt !== null) {
    return checkIn;
  }
  const projected = willMoveAtNoon(checkIn, tables.bookings)
    ? projectNoonMove(checkIn, tables, nowMs)
    : checkIn;
  return nowMs >= Date.parse(projected.closesAt)
    ? {...projected, endedAt: projected.closesAt}
    : projected;
}

/** Returns the check-ins that are unresolved at `nowMs`, earliest start first. */
export function listUnresolvedCheckIns(
  checkIns: CheckIn[],
  tables: ProjectionTables,
  nowMs: number,
): CheckIn[] {
  return checkIns
    .filter(checkIn => checkIn.checkedOutAt === null)
    .map(checkIn => projectCheckIn(checkIn, tables, nowMs))
    .filter(
      ({endedAt}) =>
        endedAt === null || nowMs - Date.parse(endedAt) < MAX_UNRESOLVED_AGE_MS,
    )
    .sort(
      (first, second) =>
        Date.parse(first.startedAt) - Date.parse(second.startedAt),
    );
}
