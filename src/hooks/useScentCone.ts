import {useMemo} from 'react';
import {getWindFromDeg} from '../domain/forecast';
import type {Stand} from '../domain/records';
import type {DateSlot} from '../domain/slots';
import type {ScentCone} from '../map/messages';
import {useSlotForecast} from './useForecast';

export function useScentCone(
  stand: Stand | undefined,
  dateSlot: DateSlot,
): ScentCone | null {
  const windFromDeg = getWindFromDeg(useSlotForecast(dateSlot));
  return useMemo(
    () =>
      stand && windFromDeg !== null
        ? {origin: {lat: stand.lat, lng: stand.lng}, windFromDeg}
        : null,
    [stand, windFromDeg],
  );
}
