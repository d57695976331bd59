import {DateTime} from 'luxon';
import {groupBy} from './collections';
import type {HuntLog} from './records';
import {addDays, DAY_MS, DAYS_PER_WEEK, getInstantMs} from './slots';

const WEEK_MS = DAYS_PER_WEEK * DAY_MS;
// Covers any UTC offset, and a hunt that ends on the next day.
const WEEK_MARGIN_MS = 2 * DAY_MS;

type WallClockParser = (date: string, time: string) => number;

function parseAsUtc(date: string, time: string): number {
  return Date.parse(`${date}T${time}:00Z`);
}

function getDurationMs(
  {date, startTime, endTime}: HuntLog,
  parseWallClock: WallClockParser,
): number {
  const endDate = endTime < startTime ? addDays(date, 1) : date;
  // A `startTime` inside the hour that daylight saving skips can map past the end.
  return Math.max(
    parseWallClock(endDate, endTime) - parseWallClock(date, startTime),
    0,
  );
}

function hasOffsetChange(weekIndex: number, timezone: string): boolean {
  const [startOffset, endOffset] = [
    weekIndex * WEEK_MS - WEEK_MARGIN_MS,
    (weekIndex + 1) * WEEK_MS + WEEK_MARGIN_MS,
  ].map(timeMs => DateTime.fromMillis(timeMs, {zone: timezone}).offset);
  return startOffset !== endOffset;
}

/**
 * Returns the total elapsed time. A timezone lookup is slow on Hermes, so a log needs one only in a
 * week when the UTC offset changes.
 */
export function sumHuntDurationsMs(
  logs: readonly HuntLog[],
  timezone: string,
): number {
  const logsByWeek = groupBy(logs, log =>
    Math.floor(Date.parse(log.date) / WEEK_MS),
  );
  let totalMs = 0;
  for (const [weekIndex, weekLogs] of logsByWeek) {
    const parseWallClock: WallClockParser = hasOffsetChange(weekIndex, timezone)
      ? (date, time) => getInstantMs(date, time, timezone)
      : parseAsUtc;
    for (const log of weekLogs) {
      totalMs += getDurationMs(log, parseWallClock);
    }
  }
  return totalMs;
}
