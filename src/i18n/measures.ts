import {t} from 'i18next';
import {METERS_PER_YARD} from '../domain/geometry';
import type {Units} from '../domain/records';

const SQUARE_METERS_PER_ACRE = 4840 * METERS_PER_YARD ** 2;
const SQUARE_METERS_PER_HECTARE = 10_000;

/** Formats whole yards or whole meters: "120 yd", "110 m". */
export function formatDistance(meters: number, units: Units): string {
  const distance = units === 'imperial' ? meters / METERS_PER_YARD : meters;
  return t(`measures.distance.${units}`, {distance: Math.round(distance)});
}

/** Formats acres or hectares, with one decimal below 100. */
export function formatArea(squareMeters: number, units: Units): string {
  const area =
    squareMeters /
    (units === 'imperial' ? SQUARE_METERS_PER_ACRE : SQUARE_METERS_PER_HECTARE);
  return t(`measures.area.${units}`, {
    count: Number(area.toFixed(area < 100 ? 1 : 0)),
  });
}
