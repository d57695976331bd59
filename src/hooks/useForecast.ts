import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  findNearestStep,
  getSlotReferenceMs,
  type Forecast,
  type ForecastStep,
} from '../domain/forecast';
import {MINUTE_MS, type DateSlot} from '../domain/slots';
import {getWindFromDeg} from '../domain/wind';
import {fetchForecast} from '../services/weather';
import {useApiClient, useSyncEngine} from './contexts';
import {useCachedQuery} from './useCachedQuery';
import {useClub} from './useClubRecords';
import {useCurrentTimeMs} from './useClubTime';
import {usePropertyCenter} from './usePropertyCenter';
import {useSunTimes} from './useSunTimes';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

/** Its data is null for a club without a position. */
export function useForecast(): UseQueryResult<Forecast | null> {
  const client = useApiClient();
  const {storage, scope} = useSyncEngine();
  const center = usePropertyCenter();
  return useCachedQuery(storage, {
    // The position is coarse, so that a stand placed offline keeps the stored forecast.
    queryKey: [
      'forecast',
      scope.clubId,
      center?.lat.toFixed(1),
      center?.lng.toFixed(1),
    ],
    queryFn: async () => center && fetchForecast(client, center),
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/** Returns the step at the slot's reference time, or at the present once that has passed. */
export function useSlotForecast(dateSlot: DateSlot): ForecastStep | undefined {
  const {data: forecast} = useForecast();
  const {timezone} = useClub();
  const sunTimes = useSunTimes(dateSlot.date);
  const referenceMs = useMemo(
    () => getSlotReferenceMs(dateSlot, sunTimes, timezone),
    [dateSlot, sunTimes, timezone],
  );
  const timeMs = Math.max(referenceMs, useCurrentTimeMs());
  return useMemo(
    () => findNearestStep(forecast?.steps ?? [], timeMs),
    [forecast, timeMs],
  );
}

/** Returns null beyond the forecast and in calm air. */
export function useWindFromDeg(dateSlot: DateSlot): number | null {
  return getWindFromDeg(useSlotForecast(dateSlot));
}
