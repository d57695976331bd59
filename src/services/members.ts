import type {Club, Schemas} from '../domain/records';
import type {ApiClient} from './client';

export type AssignableRole = Schemas['MemberUpdateRequest']['role'];

export async function changeRole(
  client: ApiClient,
  clubId: string,
  {userId, role}: {userId: string; role: AssignableRole},
): Promise<void> {
  await client.patch(`/clubs/${clubId}/members/${userId}`, {role});
}

export async function removeMember(
  client: ApiClient,
  clubId: string,
  userId: string,
): Promise<void> {
  await client.delete(`/clubs/${clubId}/members/${userId}`);
}

export async function leaveClub(
  client: ApiClient,
  clubId: string,
): Promise<void> {
  await client.post(`/clubs/${clubId}/leave`);
}

export async function transferOwnership(
  client: ApiClient,
  clubId: string,
  userId: string,
): Promise<Club> {
  return (await client.post(`/clubs/${clubId}/transfer`, {userId})).data;
}
