import {t} from 'i18next';
import type {Units, Weather} from '../domain/records';
import {getDisplayValue} from '../domain/units';
import {parseWeatherSymbol} from '../domain/weather';
import {getWindSector} from '../domain/wind';
import {formatQuantity} from './units';

/** "Partly cloudy", or null for a missing or unknown symbol. */
export function formatWeatherSymbol(symbol: Weather['symbol']): string | null {
  const knownSymbol = parseWeatherSymbol(symbol);
  return knownSymbol ? t(`weather.symbols.${knownSymbol}`) : null;
}

/** "NW 7 mph", whichever half is known, "Calm", or null. */
export function formatWind(
  {
    windFromDeg = null,
    windSpeedMs = null,
  }: Pick<Weather, 'windFromDeg' | 'windSpeedMs'>,
  units: Units,
): string | null {
  const sector = windFromDeg === null ? null : getWindSector(windFromDeg);
  if (windSpeedMs === null) {
    return sector;
  }
  if (getDisplayValue('windSpeed', windSpeedMs, units) === 0) {
    return t('weather.calm');
  }
  const speed = formatQuantity('windSpeed', windSpeedMs, units);
  return sector ? `${sector} ${speed}` : speed;
}
