import {DateTime} from 'luxon';
import {getMoonIllumination, getTimes} from 'suncalc';
import type {Coordinates} from './records';
import {getInstantMs} from './slots';

const MOON_PHASE_NAMES = [
  'new',
  'waxingCrescent',
  'firstQuarter',
  'waxingGibbous',
  'full',
  'waningGibbous',
  'lastQuarter',
  'waningCrescent',
] as const;

/** An instant is null on a date when the sun does not rise, or does not set. */
export interface SunTimes {
  sunriseMs: number | null;
  sunsetMs: number | null;
}

export interface MoonPhase {
  name: (typeof MOON_PHASE_NAMES)[number];
  illuminatedFraction: number;
  isWaxing: boolean;
}

/** `date` is on the wall clock of `timezone`. */
export function getSunTimes(
  date: string,
  {lat, lng}: Coordinates,
  timezone: string,
): SunTimes {
  const noon = DateTime.fromISO(`${date}T12:00`, {zone: timezone});
  const {sunrise, sunset} = getTimes(noon.toJSDate(), lat, lng, 0, noon.offset);
  return {
    sunriseMs: sunrise?.getTime() ?? null,
    sunsetMs: sunset?.getTime() ?? null,
  };
}

/** Returns the phase at noon of `date`. */
export function getMoonPhase(date: string, timezone: string): MoonPhase {
  const {phase, fraction, waxing} = getMoonIllumination(
    new Date(getInstantMs(date, '12:00', timezone)),
  );
  const phaseCount = MOON_PHASE_NAMES.length;
  return {
    name: MOON_PHASE_NAMES[Math.round(phase * phaseCount) % phaseCount],
    illuminatedFraction: fraction,
    isWaxing: waxing,
  };
}
