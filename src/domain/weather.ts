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
