import type {WindSector} from './records';
import {WIND_SECTORS} from './stands';

const SECTOR_DEGREES = 360 / WIND_SECTORS.length;

/** `windFromDeg` is from 0 to 360. North is [337.5, 22.5). */
export function getWindSector(windFromDeg: number): WindSector {
  return WIND_SECTORS[
    Math.round(windFromDeg / SECTOR_DEGREES) % WIND_SECTORS.length
  ];
}

export function getSectorDegrees(sector: WindSector): number {
  return WIND_SECTORS.indexOf(sector) * SECTOR_DEGREES;
}
