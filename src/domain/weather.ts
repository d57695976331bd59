import type {HuntLog, Weather} from './records';

export const WEATHER_SYMBOLS = [
  'clear',
  'partly_cloudy',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'showers',
  'thunderstorm',
  'snow',
  'snow_showers',
] as const;

export type WeatherSymbol = (typeof WEATHER_SYMBOLS)[number];

/** The API accepts any text as a symbol. */
export function parseWeatherSymbol(
  symbol: string | null | undefined,
): WeatherSymbol | undefined {
  return WEATHER_SYMBOLS.find(knownSymbol => knownSymbol === symbol);
}

export type WeatherField = NonNullable<Weather['editedFields']>[number];

/** The values that a user typed. Null is a value that the user cleared. */
export type WeatherEdits = Pick<Weather, WeatherField>;

type WeatherKey = Pick<HuntLog, 'standId' | 'date' | 'startTime'>;

export function hasSameWeatherKey(
  first: WeatherKey,
  second: WeatherKey,
): boolean {
  return (
    first.standId === second.standId &&
    first.date === second.date &&
    first.startTime === second.startTime
  );
}

export function getWeatherEdits(weather: Weather | null): WeatherEdits {
  return Object.fromEntries(
    weather?.editedFields?.map(field => [field, weather[field] ?? null]) ?? [],
  );
}

export function applyWeatherEdits(
  weather: Weather | null,
  edits: WeatherEdits,
): Weather | null {
  const editedFields = Object.keys(edits) as WeatherField[];
  return editedFields.length > 0
    ? {...weather, ...edits, editedFields}
    : weather;
}

/** An approximation describes the time of its fetch, so it never replaces `stored`. */
export function selectSourceWeather(
  stored: Weather | null,
  fetched: Weather | null,
): Weather | null {
  return !fetched || (stored && fetched.approximate) ? stored : fetched;
}

/** Returns the weather that the server stores when `incoming` is saved over `stored`. */
export function resolveWeather(
  incoming: Weather | null,
  stored: Weather | null,
  hasKeyChanged: boolean,
): Weather | null {
  const edits = {...getWeatherEdits(stored), ...getWeatherEdits(incoming)};
  const weather = applyWeatherEdits(incoming ?? stored, edits);
  const unrefreshed = applyWeatherEdits(stored, edits);
  const fields = Object.keys({...weather, ...unrefreshed}) as (keyof Weather)[];
  const isRefreshed = fields.some(
    field =>
      field !== 'editedFields' &&
      (weather?.[field] ?? null) !== (unrefreshed?.[field] ?? null),
  );
  return hasKeyChanged && !isRefreshed
    ? applyWeatherEdits(null, edits)
    : weather;
}
