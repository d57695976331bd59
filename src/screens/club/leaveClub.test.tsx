import {screen, waitFor} from '@testing-library/react-native';
import {buildCheckIn, CLUB_ID} from '../../../test/builders';
import {renderClubTab, revokeClubAccess} from '../../../test/clubActions';
import {CLUB_PATH} from '../../../test/clubBuilders';
import {reconnectNetwork} from '../../../test/networkActions';
import {buildErrorHandler} from '../../../test/networkFaults';
import type {TestDevice} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';

const LEAVE_ROUTE = `POST ${CLUB_PATH}/leave`;
const REMOVAL_TITLE = "You're no longer in Creek Lease";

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

test('offline, leaving says that it needs signal', async () => {
  const device = await renderClubTab({role: 'member'});
  device.api.isUnavailable = true;
  await reconnectNetwork(device);

  await pressButton(/^Leave club/);

  expect(await screen.findByText(/^This needs signal/)).toBeOnTheScreen();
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
  const device = await renderClubTab({role: 'member'});
  device.api.routes[LEAVE_ROUTE] = buildErrorHandler(
    503,
    'service_unavailable',
  );
  await confirmLeaving();
  await screen.findByText(/having trouble/);
  revokeClubAccess(device.api);

  await reconnectNetwork(device);

  expect(await screen.findByText(REMOVAL_TITLE)).toBeOnTheScreen();
});
