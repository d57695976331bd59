/** The expected check-out time. The defaults equal the server's, so that they hold offline. */

import type {Coordinates} from './records';
import {DAY_MS, getSlotEndMs, HOUR_MS, MINUTE_MS} from './slots';
import {getSunTimes} from './sun';

const SUNSET_MARGIN_MS = HOUR_MS;
const MAX_LEAD_TIME_MS = DAY_MS;
const STEP_MS = 15 * MINUTE_MS;

interface PlannedHunt {
  stand: Coordinates;
  date: string;
  startedAtMs: number;
  /** True for the PM slot, and for the AM slot of a hunter who holds the stand all day. */
  includesAfternoon: boolean;
}

export function getDefaultCheckOutMs(
  {stand, date, startedAtMs, includesAfternoon}: PlannedHunt,
  timezone: string,
): number {
  const noonMs = getSlotEndMs({date, slot: 'am'}, timezone);
  if (!includesAfternoon) {
    return noonMs;
  }
  const slotEndMs = getSlotEndMs({date, slot: 'pm'}, timezone);
  const {sunsetMs} = getSunTimes(date, stand, timezone);
  if (sunsetMs === null) {
    return slotEndMs;
  }
  const afterSunsetMs =
    Math.floor((sunsetMs + SUNSET_MARGIN_MS) / MINUTE_MS) * MINUTE_MS;
  return afterSunsetMs > Math.max(startedAtMs, noonMs)
    ? afterSunsetMs
    : slotEndMs;
}

export function isValidCheckOutTime(timeMs: number, nowMs: number): boolean {
  return timeMs > nowMs && timeMs < nowMs + MAX_LEAD_TIME_MS;
}

export function getNextQuarterHourMs(timeMs: number): number {
  return (Math.floor(timeMs / STEP_MS) + 1) * STEP_MS;
}

export function getPreviousQuarterHourMs(timeMs: number): number {
  return (Math.ceil(timeMs / STEP_MS) - 1) * STEP_MS;
}

export function roundToQuarterHour(timeMs: number): number {
  return Math.round(timeMs / STEP_MS) * STEP_MS;
}
