import type {CheckIn, HuntLog, Slot} from './records';
import {getInstantMs, getWallClock, HOUR_MS} from './slots';

export type HuntTimes = Pick<
  HuntLog,
  'date' | 'slot' | 'startTime' | 'endTime'
>;

export interface ClubTime {
  nowMs: number;
  timezone: string;
}

const TYPICAL_TIMES = {
  am: {startTime: '06:00', endTime: '10:00'},
  pm: {startTime: '15:00', endTime: '18:00'},
};
const SLOT_START_TIMES = {am: '00:00', pm: '12:00'};
// A check-in that lasts longer is assumed to lack its check-out.
const MAX_CHECK_IN_DURATION_MS = 18 * HOUR_MS;

/** Returns the slot's typical hours, moved so that a slot in progress ends by `nowMs`. */
export function getTypicalTimes(
  date: string,
  slot: Slot,
  {nowMs, timezone}: ClubTime,
): HuntTimes {
  const {startTime, endTime} = TYPICAL_TIMES[slot];
  const slotStartMs = getInstantMs(date, SLOT_START_TIMES[slot], timezone);
  const now = getWallClock(nowMs, timezone);
  if (date !== now.date || nowMs < slotStartMs || now.time >= endTime) {
    return {date, slot, startTime, endTime};
  }
  const earlyStartMs = Math.max(slotStartMs, nowMs - HOUR_MS);
  return {
    date,
    slot,
    startTime:
      startTime < now.time
        ? startTime
        : getWallClock(earlyStartMs, timezone).time,
    endTime: now.time,
  };
}

export function getDefaultHuntTimes(clubTime: ClubTime): HuntTimes {
  const {date, time} = getWallClock(clubTime.nowMs, clubTime.timezone);
  const slot = time > TYPICAL_TIMES.pm.startTime ? 'pm' : 'am';
  return getTypicalTimes(date, slot, clubTime);
}

/** Returns the slot in which the hunt began: an all-day check-in moves to the afternoon at noon. */
export function getStartSlot(
  {slot, startedAt}: CheckIn,
  timezone: string,
): Slot {
  const {time} = getWallClock(Date.parse(startedAt), timezone);
  return canStartSlot(slot, time) ? slot : 'am';
}

export function getCheckInTimes(
  checkIn: CheckIn,
  {nowMs, timezone}: ClubTime,
): HuntTimes {
  const {date, startedAt, checkedOutAt, closesAt} = checkIn;
  const startMs = Date.parse(startedAt);
  const returnMs = checkedOutAt ? Date.parse(checkedOutAt) : nowMs;
  const endMs =
    returnMs - startMs > MAX_CHECK_IN_DURATION_MS
      ? Date.parse(closesAt)
      : Math.max(returnMs, startMs);
  return {
    date,
    slot: getStartSlot(checkIn, timezone),
    startTime: getWallClock(startMs, timezone).time,
    endTime: getWallClock(endMs, timezone).time,
  };
}

/** An afternoon hunt can begin at 11:00, like its check-in. */
function canStartSlot(slot: Slot, startTime: string): boolean {
  return slot === 'am' ? startTime < '12:00' : startTime >= '11:00';
}

/** Returns the fields that change with the slot: times that contradict it are replaced. */
export function changeSlot(
  {date, startTime}: HuntTimes,
  slot: Slot,
  clubTime: ClubTime,
): Partial<HuntTimes> {
  return canStartSlot(slot, startTime)
    ? {slot}
    : getTypicalTimes(date, slot, clubTime);
}

/** Returns the fields that change with the start time: a slot that contradicts it is replaced. */
export function changeStartTime(
  {slot}: HuntTimes,
  startTime: string,
): Partial<HuntTimes> {
  const otherSlot = slot === 'am' ? 'pm' : 'am';
  return {startTime, slot: canStartSlot(slot, startTime) ? slot : otherSlot};
}

export function startsInFuture(
  {date, startTime}: Pick<HuntTimes, 'date' | 'startTime'>,
  {nowMs, timezone}: ClubTime,
): boolean {
  return getInstantMs(date, startTime, timezone) > nowMs;
}
