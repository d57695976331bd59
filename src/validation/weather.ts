import {z} from 'zod';
import type {Units, Weather} from '../domain/records';
import {
  convertToClubUnits,
  convertToStoredUnits,
  getDisplayValue,
  type Quantity,
} from '../domain/units';
import type {WeatherEdits} from '../domain/weather';
import {buildOptionalNumberField} from './numberField';

/** Each text field is named after its stored field, but holds a value in the club's units. */
interface WeatherValues {
  symbol: string | null;
  windFromDeg: number | null;
  tempC: string;
  windSpeedMs: string;
  pressureHpa: string;
  humidityPct: string;
  cloudPct: string;
}

export function buildWeatherValues(
  weather: Weather,
  units: Units,
): WeatherValues {
  const formatValue = (
    quantity: Quantity,
    value: number | null = null,
  ): string =>
    value === null ? '' : String(getDisplayValue(quantity, value, units));
  return {
    symbol: weather.symbol ?? null,
    windFromDeg: weather.windFromDeg ?? null,
    tempC: formatValue('temperature', weather.tempC),
    windSpeedMs: formatValue('windSpeed', weather.windSpeedMs),
    pressureHpa: formatValue('pressure', weather.pressureHpa),
    humidityPct: String(weather.humidityPct ?? ''),
    cloudPct: String(weather.cloudPct ?? ''),
  };
}

export function buildWeatherSchema(
  units: Units,
): z.ZodType<Required<WeatherEdits>, WeatherValues> {
  /** `min` and `max` are the API's limits, in stored units. */
  const buildQuantityField = (
    quantity: Quantity,
    min: number,
    max: number,
  ): z.ZodType<number | null, string> =>
    buildOptionalNumberField({
      min: Math.ceil(convertToClubUnits(quantity, min, units)),
      max: Math.floor(convertToClubUnits(quantity, max, units)),
    }).transform(value =>
      value === null ? null : convertToStoredUnits(quantity, value, units),
    );
  const percentageField = buildOptionalNumberField({min: 0, max: 100});

  return z.object({
    symbol: z.string().nullable(),
    windFromDeg: z.number().nullable(),
    tempC: buildQuantityField('temperature', -100, 70),
    windSpeedMs: buildQuantityField('windSpeed', 0, 120),
    pressureHpa: buildQuantityField('pressure', 300, 1200),
    humidityPct: percentageField,
    cloudPct: percentageField,
  });
}
