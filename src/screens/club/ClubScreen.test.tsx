import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildCheckIn,
  buildHuntLog,
  buildMember,
  CLUB_ID,
  NOW,
  OTHER_USER_ID,
} from '../../../test/builders';
import {
  buildErrorHandler,
  buildJoinRequest,
  CLUB_PATH,
  createClubDevice,
  revokeClubAccess,
} from '../../../test/clubBuilders';
import {renderApp, type TestDevice} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';

const LEAVE_ROUTE = `POST ${CLUB_PATH}/leave`;
const REMOVAL_TITLE = "You're no longer in Creek Lease";

async function renderClubTab(records: Partial<ClubRecords> = {}) {
  const device = await createClubDevice(records);
  renderApp(device);
  await openTab('Club');
  await screen.findByText('In the club');
  return device;
}

async function confirmLeaving() {
  await pressButton('Leave club');
  await screen.findByText('Leave Creek Lease?');
  await pressButton('Leave club');
}

function waitForClubErasure({adapters}: TestDevice) {
  return waitFor(async () =>
    expect(await adapters.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining(`/clubs/${CLUB_ID}/`),
    ),
  );
}

test("the roster counts only this season's hunts", async () => {
  const dates = ['2026-06-30', '2026-07-01', '2026-11-13'];

  await renderClubTab({logs: dates.map(date => buildHuntLog({date}))});

  expect(await screen.findByText('2 hunts')).toBeOnTheScreen();
});

test.each([
  [null, 'On Pine Ridge now'],
  [NOW, 'Not checked out of Pine Ridge'],
])('a check-in with endedAt=%s reads "%s"', async (endedAt, expectedText) => {
  await renderClubTab({
    checkIns: [buildCheckIn({userId: OTHER_USER_ID, endedAt})],
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a roster of 500 is virtualized and can be searched', async () => {
  await renderClubTab({
    members: Array.from({length: 500}, (_, index) =>
      buildMember({userId: `hunter-${index}`, displayName: `Hunter ${index}`}),
    ),
  });
  await screen.findByText('Hunter 0');
  expect(screen.queryByText('Hunter 499')).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Search members'), '499');

  expect(await screen.findByText('Hunter 499')).toBeOnTheScreen();
});

test('the number of waiting requests is refetched after a sync', async () => {
  const {adapters, joinRequests} = await renderClubTab();
  joinRequests.push(buildJoinRequest());

  await act(async () => adapters.network.emitChange(true));

  expect(await screen.findByText('1 request')).toBeOnTheScreen();
});

test('a member has no Members row', async () => {
  await renderClubTab({role: 'member'});

  expect(screen.queryByText('Members')).toBeNull();
});

test('the owner is sent to transfer the club before leaving', async () => {
  await renderClubTab();

  await pressButton('Leave club');
  await pressButton('Open Club settings');

  expect(await screen.findByText('Transfer ownership')).toBeOnTheScreen();
});

test('leaving first asks about an unresolved check-in', async () => {
  await renderClubTab({role: 'member', checkIns: [buildCheckIn()]});

  await pressButton('Leave club');

  expect(await screen.findByText('Are you back safe?')).toBeOnTheScreen();
  expect(screen.queryByText('Leave Creek Lease?')).toBeNull();
});

test('leaving erases the club without the removal alert', async () => {
  const device = await renderClubTab({role: 'member'});
  device.api.routes[LEAVE_ROUTE] = () => revokeClubAccess(device.api);

  await confirmLeaving();

  await waitForClubErasure(device);
  expect(await screen.findByText('No clubs yet')).toBeOnTheScreen();
  expect(screen.queryByText(REMOVAL_TITLE)).toBeNull();
});

test('a pull that precedes the response to leaving raises no removal alert', async () => {
  const device = await renderClubTab({role: 'member'});
  device.api.routes[LEAVE_ROUTE] = () => {
    revokeClubAccess(device.api);
    device.adapters.network.emitChange(true);
    return new Promise(resolve => {
      device.api.routes['GET /clubs'] = () => {
        resolve(undefined);
        return [];
      };
    });
  };

  await confirmLeaving();

  await waitForClubErasure(device);
  expect(screen.queryByText(REMOVAL_TITLE)).toBeNull();
});

test('a removal after a failed attempt to leave raises the alert', async () => {
  const {api, adapters} = await renderClubTab({role: 'member'});
  api.routes[LEAVE_ROUTE] = buildErrorHandler(503, 'service_unavailable');
  await confirmLeaving();
  await screen.findByText(/having trouble/);
  revokeClubAccess(api);

  await act(async () => adapters.network.emitChange(true));

  expect(await screen.findByText(REMOVAL_TITLE)).toBeOnTheScreen();
});
