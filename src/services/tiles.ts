import type {Schemas} from '../domain/records';
import type {ApiClient} from './client';

export async function listTilesets(
  client: ApiClient,
): Promise<Schemas['Tileset'][]> {
  return (await client.get('/tilesets')).data;
}
