import type {Forecast, ForecastStep} from '../src/domain/forecast';
import type {HuntLog} from '../src/domain/records';
import {HOUR_MS, serializeInstant} from '../src/domain/slots';
import {buildHuntLog, buildSighting, NOW} from './builders';

/** Returns one log for each of `sightingCounts`. A count of 0 is a hunt without sightings. */
export function buildHunts(
  sightingCounts: number[],
  fields: Partial<HuntLog> = {},
): HuntLog[] {
  return sightingCounts.map(count =>
    buildHuntLog({
      sightings: count > 0 ? [buildSighting({count})] : [],
      ...fields,
    }),
  );
}

/** Returns 36 hourly steps from `NOW`. The default wind is NW at 7 mph. */
export function buildForecast(fields: Partial<ForecastStep> = {}): Forecast {
  return {
    fetchedAt: NOW,
    attribution: 'Test weather',
    steps: Array.from({length: 36}, (_, index) => ({
      time: serializeInstant(Date.parse(NOW) + index * HOUR_MS),
      windFromDeg: 315,
      windSpeedMs: 3.1,
      tempC: 4,
      symbol: 'clear',
      ...fields,
    })),
  };
}
