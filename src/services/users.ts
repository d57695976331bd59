import type {Schemas, User} from '../domain/records';
import type {ApiClient} from './client';

export async function updateCurrentUser(
  client: ApiClient,
  request: Schemas['UserUpdateRequest'],
): Promise<User> {
  return (await client.patch('/me', request)).data;
}
