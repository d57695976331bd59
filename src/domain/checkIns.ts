import type {Booking, CheckIn, Slot} from './records';
import {
  getSlotAt,
  getWallClock,
  hasSlotEnded,
  isSameSlot,
  MINUTE_MS,
  SLOTS,
  type DateSlot,
} from './slots';

export const ALERT_DELAY_MS = 30 * MINUTE_MS;
const UNDELIVERED_REMINDER_DELAY_MS = 15 * MINUTE_MS;
const EARLIEST_AFTERNOON_CHECK_IN_TIME = '11:00';

export type CheckInStatus = 'onStand' | 'due' | 'overdue' | 'neverCheckedOut';

export function isDue(checkIn: CheckIn, nowMs: number): boolean {
  return nowMs >= Date.parse(checkIn.expectedCheckOutAt);
}

export function isOverdue(checkIn: CheckIn, nowMs: number): boolean {
  return isDue(checkIn, nowMs - ALERT_DELAY_MS);
}

/** `checkIn` is unresolved. A closed one is `onStand` until its expected check-out time. */
export function getCheckInStatus(
  checkIn: CheckIn,
  nowMs: number,
): CheckInStatus {
  if (!isDue(checkIn, nowMs)) {
    return 'onStand';
  }
  if (checkIn.endedAt !== null) {
    return 'neverCheckedOut';
  }
  return isOverdue(checkIn, nowMs) ? 'overdue' : 'due';
}

/**
 * Returns when to remind the hunter. A resolved `checkIn` has its check-out in the outbox, which is
 * not sent in the background, so its reminder allows time to reach signal.
 */
export function getReminderTimeMs(checkIn: CheckIn): number {
  const dueAtMs = Date.parse(checkIn.expectedCheckOutAt);
  return checkIn.checkedOutAt === null
    ? dueAtMs
    : Math.max(
        dueAtMs,
        Date.parse(checkIn.checkedOutAt) + UNDELIVERED_REMINDER_DELAY_MS,
      );
}

/** Returns the elapsed part of the planned time on stand, from 0 to 1. */
export function getElapsedFraction(checkIn: CheckIn, nowMs: number): number {
  const startedAtMs = Date.parse(checkIn.startedAt);
  const plannedMs = Date.parse(checkIn.expectedCheckOutAt) - startedAtMs;
  return isDue(checkIn, nowMs)
    ? 1
    : Math.max(0, nowMs - startedAtMs) / plannedMs;
}

/** Returns today's slots that accept a check-in, the current slot first. */
export function listCheckInSlots(nowMs: number, timezone: string): Slot[] {
  const {slot} = getSlotAt(nowMs, timezone);
  return slot === 'am' &&
    getWallClock(nowMs, timezone).time >= EARLIEST_AFTERNOON_CHECK_IN_TIME
    ? ['am', 'pm']
    : [slot];
}

/** Returns the booking that names the hunter's companions. */
export function findCompanionBooking(
  checkIn: CheckIn,
  bookings: Booking[],
  timezone: string,
): Booking | undefined {
  const findBooking = (dateSlot: DateSlot): Booking | undefined =>
    bookings.find(
      booking =>
        booking.userId === checkIn.userId && isSameSlot(booking, dateSlot),
    );
  // Companions named only for the morning are still out after the noon move.
  const candidates = [
    findBooking(checkIn),
    findBooking(getSlotAt(Date.parse(checkIn.startedAt), timezone)),
  ];
  return (
    candidates.find(booking => booking?.companions.length) ?? candidates[0]
  );
}

export function countHunters(checkIns: CheckIn[]): number {
  return new Set(checkIns.map(checkIn => checkIn.userId)).size;
}

/** Counts each hunter once, with the companions of the hunter's last entry in `checkIns`. */
export function getHeadCount(
  checkIns: CheckIn[],
  bookings: Booking[],
  timezone: string,
): number {
  const checkInsByUserId = new Map(checkIns.map(row => [row.userId, row]));
  const companions = [...checkInsByUserId.values()].flatMap(
    checkIn =>
      findCompanionBooking(checkIn, bookings, timezone)?.companions ?? [],
  );
  return checkInsByUserId.size + companions.length;
}

/** Returns each member's next booking of today for which the member has not checked in. */
export function listBookingsWithoutCheckIn(
  bookings: Booking[],
  checkIns: CheckIn[],
  currentSlot: DateSlot,
): Booking[] {
  const todaysCheckIns = checkIns.filter(({date}) => date === currentSlot.date);
  const hasCheckIn = ({slot, userId}: Booking): boolean =>
    todaysCheckIns.some(
      checkIn =>
        checkIn.userId === userId &&
        (checkIn.slot === slot || checkIn.checkedOutAt === null),
    );
  return SLOTS.map(slot => ({date: currentSlot.date, slot}))
    .filter(dateSlot => !hasSlotEnded(dateSlot, currentSlot))
    .flatMap(dateSlot => bookings.filter(row => isSameSlot(row, dateSlot)))
    .filter(booking => !hasCheckIn(booking))
    .filter(
      (booking, _, rows) =>
        booking === rows.find(row => row.userId === booking.userId),
    );
}
