import type {Weather, WindSector} from './records';
import {WIND_SECTORS} from './stands';

export const SECTOR_DEGREES = 360 / WIND_SECTORS.length;
// Below this speed the air is calm, and its direction has no meaning.
const MIN_WIND_SPEED_MS = 0.25;

export type WindRating = 'good' | 'marginal' | 'poor';

/** `windFromDeg` is from 0 to 360. North is [337.5, 22.5). */
export function getWindSector(windFromDeg: number): WindSector {
  return WIND_SECTORS[
    Math.round(windFromDeg / SECTOR_DEGREES) % WIND_SECTORS.length
  ];
}

export function getSectorDegrees(sector: WindSector): number {
  return WIND_SECTORS.indexOf(sector) * SECTOR_DEGREES;
}

/** Returns null for missing weather, an unknown direction and calm air. */
export function getWindFromDeg(
  weather?: Pick<Weather, 'windFromDeg' | 'windSpeedMs'> | null,
): number | null {
  const isCalm = (weather?.windSpeedMs ?? Infinity) < MIN_WIND_SPEED_MS;
  return isCalm ? null : (weather?.windFromDeg ?? null);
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
