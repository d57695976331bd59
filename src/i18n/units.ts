import {t} from 'i18next';
import type {Units} from '../domain/records';
import {getDisplayValue, type Quantity} from '../domain/units';

export function getUnitSymbol(quantity: Quantity, units: Units): string {
  return t(`units.symbols.${units}.${quantity}`);
}

/** Formats a stored value in the club's units: "38°F", "7 mph", "30.10 in", "165 lb". */
export function formatQuantity(
  quantity: Quantity,
  storedValue: number,
  units: Units,
): string {
  const value = getDisplayValue(quantity, storedValue, units);
  const isInchesOfMercury = quantity === 'pressure' && units === 'imperial';
  return t(quantity === 'temperature' ? 'units.unspaced' : 'units.spaced', {
    value: isInchesOfMercury ? value.toFixed(2) : String(value),
    unit: getUnitSymbol(quantity, units),
  });
}
