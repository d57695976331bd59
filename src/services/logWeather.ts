import type {Coordinates, Weather} from '../domain/records';
import type {ApiClient} from './client';

export async function fetchWeather(
  client: ApiClient,
  params: Coordinates & {at: string},
): Promise<Weather> {
  return (await client.get('/weather', {params})).data;
}
