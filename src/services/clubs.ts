import type {
  Boundary,
  Club,
  ClubSummary,
  Coordinates,
  Schemas,
} from '../domain/records';
import type {ApiClient} from './client';

export async function listClubs(client: ApiClient): Promise<ClubSummary[]> {
  return (await client.get('/clubs')).data;
}

export async function createClub(
  client: ApiClient,
  request: Schemas['ClubCreateRequest'],
): Promise<Club> {
  return (await client.post('/clubs', request)).data;
}

export async function saveBoundary(
  client: ApiClient,
  clubId: string,
  ring: Coordinates[],
): Promise<Boundary> {
  return (await client.put(`/clubs/${clubId}/boundary`, {ring})).data;
}
