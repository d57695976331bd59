import type {ClubRecords, ClubSummary} from '../src/domain/records';
import {ApiError} from '../src/services/errors';
import type {Invite} from '../src/services/invites';
import type {JoinRequest} from '../src/services/joinRequests';
import {startSession} from '../src/store/sessionStore';
import {buildUser, CLUB_ID} from './builders';
import type {InMemoryApi} from './InMemoryApi';
import {createDevice, createSignedInDevice} from './renderApp';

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

export function buildErrorHandler(status: number, code: string) {
  return () => {
    throw new ApiError(status, code, `code=${code}`);
  };
}

/** Returns a device on which Sam Hollis is signed in and has no club. */
export async function createDeviceWithoutClub() {
  const device = createDevice();
  await startSession(device.adapters, {token: 'token-1', user: buildUser()});
  device.api.routes['GET /clubs'] = () => [];
  device.api.routes['GET /me/join-requests'] = () => [];
  return device;
}

/** Returns a signed-in device whose club has the returned, initially empty, admin lists. */
export async function createClubDevice(records: Partial<ClubRecords> = {}) {
  const device = await createSignedInDevice(records);
  const joinRequests: JoinRequest[] = [];
  const invites: Invite[] = [];
  device.api.routes['GET /clubs'] = () => [];
  device.api.routes[`GET ${CLUB_PATH}/join-requests`] = () => [...joinRequests];
  device.api.routes[`GET ${CLUB_PATH}/invites`] = () => [...invites];
  return {...device, joinRequests, invites};
}

export function revokeClubAccess(api: InMemoryApi) {
  api.routes['GET /changes'] = buildErrorHandler(404, 'not_found');
}
