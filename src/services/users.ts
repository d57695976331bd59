import type {Schemas, User} from '../domain/records';
import type {ApiClient} from './client';

export async function fetchCurrentUser(
  client: ApiClient,
  signal: AbortSignal,
): Promise<User> {
  return (await client.get('/me', {signal})).data;
}

export async function updateCurrentUser(
  client: ApiClient,
  request: Schemas['UserUpdateRequest'],
): Promise<User> {
  return (await client.patch('/me', request)).data;
}

export async function deleteCurrentUser(client: ApiClient): Promise<void> {
  await client.delete('/me');
}
