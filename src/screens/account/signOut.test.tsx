import {act, screen, waitFor} from '@testing-library/react-native';
import {buildCheckIn, USER_ID} from '../../../test/builders';
import {
  createSignedInDevice,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import {openScreen, openTab, pressButton} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';
import {getSelectionKey} from '../../sync/storageKeys';

const REVOKE_ROUTE = 'DELETE /auth/tokens/current';

async function renderAccount(records: Partial<ClubRecords> = {}) {
  const device = await createSignedInDevice(records);
  device.api.routes[REVOKE_ROUTE] = () => {};
  renderApp(device);
  await openScreen('Account');
  return device;
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByText('Send me a code');
}

test("erases the user's records, files and reminders", async () => {
  const device = await renderAccount();
  const {files, reminders, storage} = device.adapters;
  const removePath = jest.spyOn(files, 'removePath');
  await reminders.scheduleReminder({
    id: 'reminder-1',
    fireAtMs: 0,
    title: 'Check out',
    body: '',
    data: {},
  });

  await signOut();

  expect(
    (await storage.getAllKeys()).filter(key => key.includes('user')),
  ).toEqual([]);
  expect(removePath).toHaveBeenCalledWith('photos/user-1');
  expect(reminders.listReminders()).toEqual([]);
});

test('without signal, revokes the token once the server responds after a restart', async () => {
  const device = await renderAccount();
  const revokeToken = jest.fn();
  device.api.routes[REVOKE_ROUTE] = ({headers}) =>
    revokeToken(headers.Authorization);
  device.api.isUnavailable = true;
  await signOut();
  restartApp(device);
  await screen.findByText('Send me a code');
  device.api.isUnavailable = false;

  await act(async () => device.adapters.network.emitChange(true));

  await waitFor(async () =>
    expect(await device.adapters.tokenStore.readToken()).toBeNull(),
  );
  expect(revokeToken.mock.calls).toEqual([['Bearer token-1']]);
});

test('warns about an unresolved check-in', async () => {
  await renderAccount({checkIns: [buildCheckIn()]});

  await pressButton('Sign out');

  await screen.findByText("You're still checked in at Creek Lease");
  expect(screen.getByText('Sign out anyway')).toBeOnTheScreen();
});

test('names the unsent work of a club that is not selected', async () => {
  const device = await createSignedInDevice();
  renderApp(device);
  await openTab('Bookings');
  await pressButton('Oak Flat, Morning, free');
  device.api.isUnavailable = true;
  await pressButton('Book this morning');
  await screen.findByText('Waiting to sync');
  screen.unmount();
  await device.adapters.storage.removeItem(getSelectionKey(USER_ID));
  renderApp(device);
  await pressButton('Account');

  await pressButton('Sign out');

  await screen.findByText('Not sent to Creek Lease, and will be lost');
  expect(screen.getByText('Booking')).toBeOnTheScreen();
});
