import type {ClubSummary} from '../src/domain/records';
import type {Invite} from '../src/services/invites';
import type {JoinRequest} from '../src/services/joinRequests';
import {CLUB_ID} from './builders';

export const CLUB_PATH = `/clubs/${CLUB_ID}`;
export const INVITE_TOKEN = 'Zk3_a9-QwErTy012345abc';
export const INVITE_URL = `https://club.example.com/join/${INVITE_TOKEN}`;

export function buildClubSummary(
  fields: Partial<ClubSummary> = {},
): ClubSummary {
  return {
    id: CLUB_ID,
    name: 'Creek Lease',
    role: 'owner',
    memberCount: 2,
    ...fields,
  };
}

export function buildInvite(): Invite {
  return {
    id: 'invite-1',
    token: INVITE_TOKEN,
    url: INVITE_URL,
    expiresAt: '2026-11-28T12:00:00.000Z',
  };
}

export function buildJoinRequest(
  fields: Partial<JoinRequest> = {},
): JoinRequest {
  return {
    id: 'request-1',
    clubId: CLUB_ID,
    clubName: 'Creek Lease',
    userId: 'user-9',
    displayName: 'Casey Brooks',
    status: 'pending',
    createdAt: '2026-11-14T11:40:00.000Z',
    decidedAt: null,
    ...fields,
  };
}
