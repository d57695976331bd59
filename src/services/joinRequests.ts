import type {Schemas} from '../domain/records';
import type {ApiClient} from './client';

export type JoinRequest = Schemas['JoinRequestResponse'];

export interface JoinRequestDecision {
  requestId: string;
  action: 'approve' | 'deny';
}

export async function createJoinRequest(
  client: ApiClient,
  token: string,
): Promise<JoinRequest> {
  return (await client.post(`/invites/${token}/join-requests`)).data;
}

export async function listOwnJoinRequests(
  client: ApiClient,
): Promise<JoinRequest[]> {
  return (await client.get('/me/join-requests')).data;
}

export async function cancelJoinRequest(
  client: ApiClient,
  requestId: string,
): Promise<JoinRequest> {
  return (await client.post(`/me/join-requests/${requestId}/cancel`)).data;
}

export async function listPendingJoinRequests(
  client: ApiClient,
  clubId: string,
): Promise<JoinRequest[]> {
  return (await client.get(`/clubs/${clubId}/join-requests`)).data;
}

export async function decideJoinRequest(
  client: ApiClient,
  clubId: string,
  {requestId, action}: JoinRequestDecision,
): Promise<void> {
  await client.post(`/clubs/${clubId}/join-requests/${requestId}/${action}`);
}
