/** Fills in a new log from the hunter's own records, so that most logs need no typing. */

import {indexById} from './collections';
import {getDefaultHuntTimes, getTypicalTimes, type ClubTime} from './huntTimes';
import {
  buildCheckInDraft,
  buildEmptyDraft,
  findCheckInDraft,
  findCheckInLog,
  type LogDraft,
} from './logDrafts';
import type {Booking, CheckIn, ClubRecords, HuntLog, Stand} from './records';
import {addDays, getWallClock, isSameSlot, type DateSlot} from './slots';

export interface HunterRecords extends Pick<
  ClubRecords,
  'checkIns' | 'bookings' | 'logs'
> {
  userId: string;
  drafts: LogDraft[];
  activeStands: Stand[];
}

export interface NewLogParams {
  standId?: string;
  checkInId?: string;
}

function findUnloggedCheckIn(
  {userId, checkIns, logs}: HunterRecords,
  {nowMs, timezone}: ClubTime,
  standId: string | undefined,
): CheckIn | undefined {
  const yesterday = addDays(getWallClock(nowMs, timezone).date, -1);
  return checkIns
    .filter(
      checkIn =>
        checkIn.userId === userId &&
        checkIn.date >= yesterday &&
        (!standId || checkIn.standId === standId) &&
        !findCheckInLog(checkIn, logs, timezone),
    )
    .sort(
      (first, second) =>
        Date.parse(first.startedAt) - Date.parse(second.startedAt),
    )
    .at(-1);
}

/** Returns the user's booking for the slot, else for that morning, unless that hunt has a log. */
function findUnloggedBooking(
  {userId, bookings, logs}: HunterRecords,
  {date, slot}: DateSlot,
  standId: string | undefined,
): Booking | undefined {
  const candidates = bookings.filter(
    booking =>
      booking.userId === userId &&
      booking.date === date &&
      (!standId || booking.standId === standId) &&
      !logs.some(log => log.userId === userId && isSameSlot(log, booking)),
  );
  return (
    candidates.find(booking => booking.slot === slot) ??
    candidates.find(booking => booking.slot === 'am')
  );
}

/** Prefers the latest unlogged check-in since yesterday, then today's unlogged booking. */
export function buildNewDraft(
  id: string,
  {standId, checkInId}: NewLogParams,
  records: HunterRecords,
  clubTime: ClubTime,
): LogDraft {
  const {checkIns, drafts, logs, activeStands} = records;
  const defaultTimes = getDefaultHuntTimes(clubTime);
  const checkIn =
    checkIns.find(candidate => candidate.id === checkInId) ??
    findUnloggedCheckIn(records, clubTime, standId);
  if (checkIn) {
    return (
      findCheckInDraft(checkIn, drafts, logs, clubTime.timezone) ??
      buildCheckInDraft(id, checkIn, clubTime)
    );
  }
  const booking = findUnloggedBooking(records, defaultTimes, standId);
  if (booking) {
    const times = getTypicalTimes(booking.date, booking.slot, clubTime);
    return buildEmptyDraft(id, booking.standId, times);
  }
  const soleStandId = activeStands.length === 1 ? activeStands[0].id : '';
  return buildEmptyDraft(id, standId ?? soleStandId, defaultTimes);
}

/** The stands that `userId` hunted most recently come first. The others keep their order. */
export function sortStandsByLastHunt(
  stands: Stand[],
  sortedLogs: HuntLog[],
  userId: string,
): Stand[] {
  const standsById = indexById(stands);
  const huntedStands = sortedLogs
    .filter(log => log.userId === userId)
    .flatMap(log => standsById.get(log.standId) ?? []);
  return [...new Set([...huntedStands, ...stands])];
}
