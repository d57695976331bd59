import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildBooking,
  buildClub,
  CLUB_ID,
  OTHER_USER_ID,
} from '../../../test/builders';
import {createDeviceWithoutClub} from '../../../test/clubActions';
import {reconnectNetwork} from '../../../test/networkActions';
import {
  buildNotification,
  serveNotifications,
} from '../../../test/notificationBuilders';
import {
  createSignedInDevice,
  renderApp,
  type TestDevice,
} from '../../../test/renderApp';
import {openTab, pressButton, renderTab} from '../../../test/userActions';

async function tapPush({adapters}: TestDevice, data: Record<string, unknown>) {
  await act(async () => adapters.push.emitOpen(data));
}

test("a silent push pulls the club's changes", async () => {
  const {api, adapters} = await renderTab('Map');
  await openTab('Bookings');
  api.records = {
    ...api.records,
    bookings: [buildBooking({userId: OTHER_USER_ID})],
  };

  await act(() =>
    adapters.push.emitReceive({kind: 'refresh', clubId: CLUB_ID}),
  );

  expect(screen.getByText('Dale W.')).toBeOnTheScreen();
});

test('a push refreshes the unread count', async () => {
  const device = await renderTab('Map');
  const notification = buildNotification();
  serveNotifications(device, [notification]);

  await act(() =>
    device.adapters.push.emitReceive({target: notification.target}),
  );

  expect(await screen.findByRole('tab', {name: /1 unread/})).toBeOnTheScreen();
});

test('the unread count refreshes without a push', async () => {
  const device = await renderTab('Map');
  serveNotifications(device, [buildNotification()]);

  await reconnectNetwork(device);

  expect(await screen.findByRole('tab', {name: /1 unread/})).toBeOnTheScreen();
});

test('the tap that launches the app opens its stand and marks the notification read', async () => {
  const device = await createSignedInDevice();
  await tapPush(device, {
    notificationId: 7,
    target: buildNotification().target,
  });

  renderApp(device);

  await screen.findByRole('button', {name: 'Book tomorrow afternoon'});
  expect(device.api.listRequestBodies('POST /me/notifications/read')).toEqual([
    {ids: [7]},
  ]);
});

test("a tap switches to the notification's club", async () => {
  const device = await renderTab('Map');
  const club = buildClub({id: 'club-2', name: 'Ridge Farm'});
  device.api.records = {...device.api.records, club};

  await tapPush(device, {target: {screen: 'map', clubId: 'club-2'}});

  expect(await screen.findByText('Ridge Farm')).toBeOnTheScreen();
});

test('a tap for another club asks before it discards typed input', async () => {
  const device = await createDeviceWithoutClub();
  renderApp(device);
  await pressButton('Account');
  await pressButton(/^Sam Hollis/);
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Sammy');
  await screen.findByDisplayValue('Sammy');
  await tapPush(device, {target: {screen: 'map', clubId: CLUB_ID}});

  await pressButton('Discard');

  expect(await screen.findByRole('tab', {name: 'Map'})).toBeSelected();
});

test('a tap shows its screen although a sheet was open', async () => {
  const device = await renderTab('Map');
  await tapPush(device, {target: buildNotification().target});
  await screen.findByText('Book tomorrow afternoon');

  await tapPush(device, {target: {screen: 'joinRequests', clubId: CLUB_ID}});

  expect(await screen.findByText('Requests')).toBeOnTheScreen();
  expect(screen.queryByText('Book tomorrow afternoon')).toBeNull();
});

test('a tap with an unknown target stays on the current screen', async () => {
  const device = await renderTab('Map');
  await openTab('Bookings');

  await tapPush(device, {target: {screen: 'unknown', clubId: CLUB_ID}});

  expect(await screen.findByRole('tab', {name: 'Bookings'})).toBeSelected();
});
