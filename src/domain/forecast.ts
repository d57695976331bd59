import type {Schemas, WindSector} from './records';
import {
  getInstantMs,
  getSlotAt,
  HOUR_MS,
  isSameSlot,
  MINUTE_MS,
  type DateSlot,
} from './slots';
import {WIND_SECTORS} from './stands';
import type {SunTimes} from './sun';
import {getWindSector} from './wind';

const MAX_STEP_DISTANCE_MS = 90 * MINUTE_MS;
const FALLBACK_TIMES = {am: '08:00', pm: '16:00'};
// Below this speed the air is calm, and its direction has no meaning.
const MIN_WIND_SPEED_MS = 0.25;

export type Forecast = Schemas['Forecast'];
export type ForecastStep = Schemas['ForecastStep'];
export type WindRating = 'good' | 'marginal' | 'poor';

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

/** Returns null for a missing step, an unknown direction and calm air. */
export function getWindFromDeg(step: ForecastStep | undefined): number | null {
  const isCalm = (step?.windSpeedMs ?? Infinity) < MIN_WIND_SPEED_MS;
  return isCalm ? null : (step?.windFromDeg ?? null);
}

/** A wind from a preferred sector is good, and one from an adjacent sector is marginal. */
export function rateWind(
  preferredSectors: readonly WindSector[],
  windFromDeg: number | null,
): WindRating | null {
  if (windFromDeg === null || preferredSectors.length === 0) {
    return null;
  }
  const sector = getWindSector(windFromDeg);
  if (preferredSectors.includes(sector)) {
    return 'good';
  }
  const isAdjacent = preferredSectors.some(preferredSector => {
    const indexDistance = Math.abs(
      WIND_SECTORS.indexOf(preferredSector) - WIND_SECTORS.indexOf(sector),
    );
    return indexDistance === 1 || indexDistance === WIND_SECTORS.length - 1;
  });
  return isAdjacent ? 'marginal' : 'poor';
}
