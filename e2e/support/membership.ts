import {createClub} from '../../src/services/clubs';
import {createInvite} from '../../src/services/invites';
import {createJoinRequest} from '../../src/services/joinRequests';
import type {Device} from './Device';
import {CLUB_TIMEZONE, type TestMember, type TestUser} from './TestApi';

/** Returns `user` as the owner of a new club. */
export async function createOwnedClub(
  user: TestUser,
  name: string,
): Promise<TestMember> {
  const club = await createClub(user.client, {name, timezone: CLUB_TIMEZONE});
  return {...user, clubId: club.id};
}

export async function requestToJoin(invitee: TestUser, admin: TestMember) {
  const {token} = await createInvite(admin.client, admin.clubId);
  return createJoinRequest(invitee.client, token);
}

export async function openFromClubTab(device: Device, buttonName: RegExp) {
  await device.openTab('Club');
  await device.getButton(buttonName).click();
}
