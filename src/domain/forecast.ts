import type {Schemas} from './records';
import {
  getInstantMs,
  getSlotAt,
  HOUR_MS,
  isSameSlot,
  MINUTE_MS,
  type DateSlot,
} from './slots';
import type {SunTimes} from './sun';

const MAX_STEP_DISTANCE_MS = 90 * MINUTE_MS;
const FALLBACK_TIMES = {am: '08:00', pm: '16:00'};

export type Forecast = Schemas['Forecast'];
export type ForecastStep = Schemas['ForecastStep'];

/** Returns the instant that represents a slot: an hour after sunrise, or an hour before sunset. */
export function getSlotReferenceMs(
  dateSlot: DateSlot,
  {sunriseMs, sunsetMs}: SunTimes,
  timezone: string,
): number {
  const {date, slot} = dateSlot;
  const timeMs =
    slot === 'am'
      ? sunriseMs && sunriseMs + HOUR_MS
      : sunsetMs && sunsetMs - HOUR_MS;
  // At high latitudes the event can be missing, or fall outside the slot.
  return timeMs && isSameSlot(getSlotAt(timeMs, timezone), dateSlot)
    ? timeMs
    : getInstantMs(date, FALLBACK_TIMES[slot], timezone);
}

function getStepDistanceMs(step: ForecastStep, timeMs: number): number {
  return Math.abs(Date.parse(step.time) - timeMs);
}

export function listStepsAround(
  steps: readonly ForecastStep[],
  timeMs: number,
  maxDistanceMs: number,
): ForecastStep[] {
  return steps.filter(step => getStepDistanceMs(step, timeMs) <= maxDistanceMs);
}

/** Returns undefined if no step is within 90 minutes of `timeMs`. */
export function findNearestStep(
  steps: readonly ForecastStep[],
  timeMs: number,
): ForecastStep | undefined {
  return listStepsAround(steps, timeMs, MAX_STEP_DISTANCE_MS).sort(
    (first, second) =>
      getStepDistanceMs(first, timeMs) - getStepDistanceMs(second, timeMs),
  )[0];
}
