/** Converts between the stored units (°C, m/s, hPa, kg) and a club's units. */

import type {Units} from './records';

export type Quantity = 'temperature' | 'windSpeed' | 'pressure' | 'weight';

interface Conversion {
  factor: number;
  offset: number;
  decimalPlaces: number;
}

const CONVERSIONS: Record<Units, Record<Quantity, Conversion>> = {
  imperial: {
    temperature: {factor: 9 / 5, offset: 32, decimalPlaces: 0},
    windSpeed: {factor: 1 / 0.44704, offset: 0, decimalPlaces: 0},
    pressure: {factor: 1 / 33.8639, offset: 0, decimalPlaces: 2},
    weight: {factor: 1 / 0.45359237, offset: 0, decimalPlaces: 2},
  },
  metric: {
    temperature: {factor: 1, offset: 0, decimalPlaces: 0},
    windSpeed: {factor: 3.6, offset: 0, decimalPlaces: 0},
    pressure: {factor: 1, offset: 0, decimalPlaces: 0},
    weight: {factor: 1, offset: 0, decimalPlaces: 2},
  },
};

export function convertToClubUnits(
  quantity: Quantity,
  storedValue: number,
  units: Units,
): number {
  const {factor, offset} = CONVERSIONS[units][quantity];
  return storedValue * factor + offset;
}

export function convertToStoredUnits(
  quantity: Quantity,
  clubValue: number,
  units: Units,
): number {
  const {factor, offset} = CONVERSIONS[units][quantity];
  return (clubValue - offset) / factor;
}

/** Converts `storedValue` and rounds it to the precision that is shown. */
export function getDisplayValue(
  quantity: Quantity,
  storedValue: number,
  units: Units,
): number {
  const {decimalPlaces} = CONVERSIONS[units][quantity];
  return Number(
    convertToClubUnits(quantity, storedValue, units).toFixed(decimalPlaces),
  );
}
