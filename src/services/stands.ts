import type {Stand} from '../domain/records';
import type {ApiClient} from './client';

export async function archiveStand(
  client: ApiClient,
  clubId: string,
  standId: string,
): Promise<Stand> {
  return (await client.post(`/clubs/${clubId}/stands/${standId}/archive`)).data;
}

export async function restoreStand(
  client: ApiClient,
  clubId: string,
  standId: string,
): Promise<Stand> {
  return (await client.post(`/clubs/${clubId}/stands/${standId}/restore`)).data;
}
