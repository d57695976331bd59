import {useMemo} from 'react';
import type {Stand} from '../domain/records';
import type {DateSlot} from '../domain/slots';
import type {ScentCone} from '../map/messages';
import {useWindFromDeg} from './useForecast';

export function useScentCone(
  stand: Stand | undefined,
  dateSlot: DateSlot,
): ScentCone | null {
  const windFromDeg = useWindFromDeg(dateSlot);
  return useMemo(
    () =>
      stand && windFromDeg !== null
        ? {origin: {lat: stand.lat, lng: stand.lng}, windFromDeg}
        : null,
    [stand, windFromDeg],
  );
}
