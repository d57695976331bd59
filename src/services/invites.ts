import type {Schemas} from '../domain/records';
import type {ApiClient} from './client';
import {hasErrorCode} from './errors';

const UNUSABLE_INVITE_CODES = [
  'invite_expired',
  'invite_revoked',
  'not_found',
] as const;

export type Invite = Schemas['InviteResponse'];
type UnusableInviteCode = (typeof UNUSABLE_INVITE_CODES)[number];
export type InviteStatus =
  | Schemas['InviteStatusResponse']
  | {status: UnusableInviteCode; clubId?: never; clubName?: never};

export async function createInvite(
  client: ApiClient,
  clubId: string,
): Promise<Invite> {
  return (await client.post(`/clubs/${clubId}/invites`)).data;
}

export async function listActiveInvites(
  client: ApiClient,
  clubId: string,
): Promise<Invite[]> {
  return (await client.get(`/clubs/${clubId}/invites`)).data;
}

export async function revokeInvite(
  client: ApiClient,
  clubId: string,
  inviteId: string,
): Promise<void> {
  await client.delete(`/clubs/${clubId}/invites/${inviteId}`);
}

/** An expired, revoked or unknown `token` is a status, not an error, because a retry cannot fix it. */
export async function fetchInviteStatus(
  client: ApiClient,
  token: string,
): Promise<InviteStatus> {
  try {
    return (await client.get(`/invites/${token}/status`)).data;
  } catch (error) {
    const status = UNUSABLE_INVITE_CODES.find(code =>
      hasErrorCode(error, code),
    );
    if (!status) {
      throw error;
    }
    return {status};
  }
}
