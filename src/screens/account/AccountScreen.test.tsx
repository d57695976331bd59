import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {buildUser, CLUB_ID} from '../../../test/builders';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {openScreen, pressButton} from '../../../test/userActions';
import type {PushStatus} from '../../platform/notifications';

const CLUB_PREFERENCES = {
  clubId: CLUB_ID,
  clubName: 'Creek Lease',
  bookingAlerts: false,
  overdueAlerts: true,
  overdueAlertsRequired: true,
};
const PREFERENCES = {
  bookings: true,
  membership: true,
  checkIns: true,
  clubs: [CLUB_PREFERENCES],
};

async function renderAccount(pushStatus: PushStatus = 'registered') {
  const device = await createSignedInDevice();
  device.adapters.push.status = pushStatus;
  device.api.routes['GET /me/notification-preferences'] = () => PREFERENCES;
  renderApp(device);
  await openScreen('Account');
  await screen.findByText('Booking alerts');
  return device;
}

async function toggleSwitch(name: RegExp) {
  await userEvent.press(screen.getByRole('switch', {name}));
}

test('a group toggle is saved for the user', async () => {
  const {api} = await renderAccount();
  const route = 'PATCH /me/notification-preferences';
  api.routes[route] = () => ({...PREFERENCES, membership: false});

  await toggleSwitch(/^Join requests/);

  await screen.findByRole('switch', {name: /^Join requests/, checked: false});
  expect(api.listRequestBodies(route)).toEqual([{membership: false}]);
});

test('booking alerts are saved for their club', async () => {
  const {api} = await renderAccount();
  const route = `PATCH /clubs/${CLUB_ID}/notification-preferences`;
  api.routes[route] = () => ({
    ...PREFERENCES,
    clubs: [{...CLUB_PREFERENCES, bookingAlerts: true}],
  });

  await toggleSwitch(/^Booking alerts/);

  await screen.findByRole('switch', {name: /^Booking alerts/, checked: true});
  expect(api.listRequestBodies(route)).toEqual([{bookingAlerts: true}]);
});

test('a toggle that cannot be saved returns to its saved value', async () => {
  const {api} = await renderAccount();
  api.isUnavailable = true;

  await toggleSwitch(/^Join requests/);

  await screen.findByText(/server is having trouble/);
  expect(
    await screen.findByRole('switch', {name: /^Join requests/, checked: true}),
  ).toBeOnTheScreen();
});

test('an admin has no switch for overdue alerts', async () => {
  await renderAccount();

  expect(screen.getByText('Always on')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', {name: /^Overdue/})).toBeNull();
});

test('a denied permission leads to the system settings', async () => {
  const {adapters} = await renderAccount('denied');

  await pressButton('Open Settings');

  expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a phone without push is told that alerts come by e-mail', async () => {
  await renderAccount('unavailable');

  expect(screen.getByText(/come by e-mail/)).toBeOnTheScreen();
  expect(screen.queryByText('Open Settings')).toBeNull();
});

test('a changed name is normalized and shown', async () => {
  const {api} = await renderAccount();
  api.routes['PATCH /me'] = ({data}) => buildUser(JSON.parse(data));
  await pressButton(/^Sam Hollis/);
  fireEvent.changeText(await screen.findByLabelText('Your name'), ' Sam\tH. ');

  await pressButton('Save');

  expect(await screen.findByText('Sam H.')).toBeOnTheScreen();
  expect(api.listRequestBodies('PATCH /me')).toEqual([{displayName: 'Sam H.'}]);
});

test('a name that was changed on another phone is shown', async () => {
  const device = await createSignedInDevice();
  device.api.routes['GET /me'] = () =>
    buildUser({displayName: 'Samuel Hollis'});
  renderApp(device);

  await openScreen('Account');

  expect(await screen.findByText('Samuel Hollis')).toBeOnTheScreen();
});
