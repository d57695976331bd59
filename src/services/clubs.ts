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

export async function updateClub(
  client: ApiClient,
  clubId: string,
  request: Schemas['ClubUpdateRequest'],
): Promise<Club> {
  return (await client.patch(`/clubs/${clubId}`, request)).data;
}

/** The server compares `name` with the club's name, as confirmation. */
export async function deleteClub(
  client: ApiClient,
  clubId: string,
  name: string,
): Promise<void> {
  await client.delete(`/clubs/${clubId}`, {params: {name}});
}

export async function saveBoundary(
  client: ApiClient,
  clubId: string,
  ring: Coordinates[],
): Promise<Boundary> {
  return (await client.put(`/clubs/${clubId}/boundary`, {ring})).data;
}
