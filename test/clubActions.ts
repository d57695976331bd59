import {screen} from '@testing-library/react-native';
import type {ClubRecords} from '../src/domain/records';
import type {Invite} from '../src/services/invites';
import type {JoinRequest} from '../src/services/joinRequests';
import {startSession} from '../src/store/sessionStore';
import {buildUser} from './builders';
import {CLUB_PATH} from './clubBuilders';
import type {InMemoryApi} from './InMemoryApi';
import {buildErrorHandler} from './networkFaults';
import {createDevice, createSignedInDevice, renderApp} from './renderApp';
import {openTab} from './userActions';

export async function renderClubTab(records: Partial<ClubRecords> = {}) {
  const device = await createClubDevice(records);
  renderApp(device);
  await openTab('Club');
  await screen.findByText('In the club');
  return device;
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
