import {screen, waitFor} from '@testing-library/react-native';
import {
  buildCheckIn,
  buildClub,
  buildMember,
  OTHER_USER_ID,
} from '../../../test/builders';
import {createClubDevice} from '../../../test/clubActions';
import {
  buildInvite,
  buildJoinRequest,
  CLUB_PATH,
  INVITE_URL,
} from '../../../test/clubBuilders';
import {reconnectNetwork} from '../../../test/networkActions';
import {buildErrorHandler} from '../../../test/networkFaults';
import {renderApp} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';

const REQUEST_PATH = `${CLUB_PATH}/join-requests/request-1`;
const MEMBER_PATH = `${CLUB_PATH}/members/${OTHER_USER_ID}`;

/** The club has one join request, from Casey Brooks, and one active link. */
async function renderMembers(records: Partial<ClubRecords> = {}) {
  const device = await createClubDevice(records);
  device.joinRequests.push(buildJoinRequest());
  device.invites.push(buildInvite());
  renderApp(device);
  await openTab('Club');
  await pressButton(/Members/);
  await screen.findByText('Asked 20 minutes ago');
  return device;
}

test.each([
  [false, '2/5'],
  [true, 'Unlimited'],
])('with unlocked=%s the counter reads %s', async (unlocked, expectedText) => {
  await renderMembers({club: buildClub({unlocked})});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Invite shares a new link', async () => {
  const {api, adapters} = await renderMembers();
  api.routes[`POST ${CLUB_PATH}/invites`] = buildInvite;

  await pressButton('Invite');

  await waitFor(() =>
    expect(adapters.shareSheet.sharedTexts).toEqual([
      `Join Creek Lease on Standboard: ${INVITE_URL}`,
    ]),
  );
});

test('a revoked link leaves the list', async () => {
  const {api, invites} = await renderMembers();
  api.routes[`DELETE ${CLUB_PATH}/invites/invite-1`] = () => invites.pop();

  await pressButton('Revoke link …5abc');
  await pressButton('Revoke link');

  await waitFor(() => expect(screen.queryByText('Active links')).toBeNull());
});

test('an approved request leaves the queue', async () => {
  const {api, joinRequests} = await renderMembers();
  api.routes[`POST ${REQUEST_PATH}/approve`] = () => joinRequests.pop();

  await pressButton('Approve Casey Brooks');

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test('a denied request leaves the queue', async () => {
  const {api, joinRequests} = await renderMembers();
  api.routes[`POST ${REQUEST_PATH}/deny`] = () => joinRequests.pop();

  await pressButton('Deny Casey Brooks');
  await pressButton('Deny request');

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test.each([
  ['owner', 'Unlock club'],
  ['admin', 'Approve Casey Brooks'],
] as const)(
  'the cap blocks an %s, who is left with "%s"',
  async (role, name) => {
    const {api} = await renderMembers({role});
    api.routes[`POST ${REQUEST_PATH}/approve`] = buildErrorHandler(
      409,
      'club_full',
    );

    await pressButton('Approve Casey Brooks');

    expect(
      await screen.findByText(
        'Club is full — the owner can unlock unlimited members',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  },
);

test('a member can be made an admin', async () => {
  const {api} = await renderMembers();
  api.routes[`PATCH ${MEMBER_PATH}`] = ({data}) => {
    const [owner, member] = api.records.members;
    api.records.members = [owner, {...member, ...JSON.parse(data)}];
  };

  await pressButton(/Dale Walker/);
  await pressButton(/Make admin/);

  expect(await screen.findByText('Admin')).toBeOnTheScreen();
});

test('an admin is asked before demoting themselves', async () => {
  await renderMembers({role: 'admin', members: [buildMember({role: 'admin'})]});
  await pressButton(/Sam Hollis/);

  await pressButton(/Make member/);

  expect(await screen.findByText('Stop being an admin?')).toBeOnTheScreen();
});

test('an admin cannot demote or remove the owner', async () => {
  await renderMembers({
    role: 'admin',
    members: [
      buildMember({role: 'admin'}),
      buildMember({userId: OTHER_USER_ID, displayName: 'Dale', role: 'owner'}),
    ],
  });

  await pressButton(/Dale/);

  await screen.findByText('Season summary');
  expect(screen.queryByText(/^Make|^Remove/)).toBeNull();
});

test('removal first asks about an unresolved check-in', async () => {
  const {api} = await renderMembers({
    checkIns: [buildCheckIn({userId: OTHER_USER_ID})],
  });
  api.routes[`DELETE ${MEMBER_PATH}`] = () => undefined;
  await pressButton(/Dale Walker/);
  await pressButton('Remove from club');
  await screen.findByText(/^They haven't checked out of Pine Ridge/);

  await pressButton("Yes, they're back");
  await pressButton('Remove member');

  expect(await screen.findByText('Dale Walker was removed')).toBeOnTheScreen();
});

test('the newest request is listed first', async () => {
  const device = await renderMembers();
  device.joinRequests.push(
    buildJoinRequest({id: 'request-2', displayName: 'Jo Turner'}),
  );

  await reconnectNetwork(device);

  await screen.findByText('Jo Turner');
  expect(
    screen.getAllByRole('button', {name: /^Approve/})[0],
  ).toHaveAccessibleName('Approve Jo Turner');
});

test('offline, the last queue is shown under a notice', async () => {
  const device = await renderMembers();
  device.api.isUnavailable = true;

  await reconnectNetwork(device);

  expect(await screen.findByText(/need signal/)).toBeOnTheScreen();
  expect(screen.getByText('Casey Brooks')).toBeOnTheScreen();
});
