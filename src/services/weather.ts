import type {Forecast} from '../domain/forecast';
import type {Coordinates, Weather} from '../domain/records';
import type {ApiClient} from './client';

export async function fetchForecast(
  client: ApiClient,
  {lat, lng}: Coordinates,
): Promise<Forecast> {
  return (await client.get('/weather/forecast', {params: {lat, lng}})).data;
}

export async function fetchWeather(
  client: ApiClient,
  params: Coordinates & {at: string},
): Promise<Weather> {
  return (await client.get('/weather', {params})).data;
}
