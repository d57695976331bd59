import type {Schemas, User} from '../domain/records';
import type {ApiClient} from './client';

export async function updateCurrentUser(
  client: ApiClient,
  request: Schemas['UserUpdateRequest'],
): Promise<User> {
  return (await client.patch('/me', request)).data;
}

export async function deleteCurrentUser(client: ApiClient): Promise<void> {
  await client.delete('/me');
}
