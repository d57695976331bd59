import {useQuery} from '@tanstack/react-query';
import type {LogDraft} from '../domain/logDrafts';
import type {Weather} from '../domain/records';
import {getInstantMs, serializeInstant} from '../domain/slots';
import {
  applyWeatherEdits,
  hasSameWeatherKey,
  selectSourceWeather,
} from '../domain/weather';
import {hasErrorCode} from '../services/errors';
import {fetchWeather} from '../services/weather';
import {useApiClient} from './contexts';
import {useClub, useStandsById} from './useClubRecords';
import {useLog} from './useLogIndexes';

const RETRY_INTERVAL_MS = 30_000;

export interface DraftWeather {
  /** The source's values with the user's edits applied. */
  weather: Weather | null;
  isFetching: boolean;
  isConfigured: boolean;
  refreshWeather(): Promise<unknown>;
}

/** Fetches the weather at the draft's stand and start time, unless its saved log has that. */
export function useDraftWeather(draft: LogDraft): DraftWeather {
  const client = useApiClient();
  const stand = useStandsById().get(draft.standId);
  const log = useLog(draft.id);
  const storedWeather =
    log?.weather?.sourceTime && hasSameWeatherKey(log, draft)
      ? log.weather
      : null;
  const at = serializeInstant(
    getInstantMs(draft.date, draft.startTime, useClub().timezone),
  );
  const params = stand && {lat: stand.lat, lng: stand.lng, at};

  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['weather', params],
    queryFn: () => (params ? fetchWeather(client, params) : null),
    enabled: params !== undefined && storedWeather === null,
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: query => (query.state.data ? false : RETRY_INTERVAL_MS),
  });

  return {
    weather: applyWeatherEdits(
      selectSourceWeather(storedWeather, data ?? null),
      draft.weatherEdits,
    ),
    isFetching,
    isConfigured: !hasErrorCode(error, 'weather_not_configured'),
    refreshWeather: () => refetch({throwOnError: true}),
  };
}
