import {screen} from '@testing-library/react-native';
import {createDeviceWithoutClub} from '../../../test/clubActions';
import {
  buildNotification,
  serveNotifications,
} from '../../../test/notificationBuilders';
import {renderApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import type {Notification} from '../../services/notifications';

async function renderList(notifications: Notification[]) {
  const device = await createDeviceWithoutClub();
  serveNotifications(device, notifications);
  renderApp(device);
  await pressButton(/^Notifications/);
  return device;
}

test('an empty list says what will appear', async () => {
  await renderList([]);

  expect(await screen.findByText('All quiet')).toBeOnTheScreen();
});

test('a row opens its stand and slot, and is marked read', async () => {
  const {api} = await renderList([buildNotification({id: 7})]);

  await pressButton(/^Unread: Booking cancelled/);

  await screen.findByRole('button', {name: 'Book tomorrow afternoon'});
  expect(api.listRequestBodies('POST /me/notifications/read')).toEqual([
    {ids: [7]},
  ]);
});

test('"Mark all read" includes the pages that are not loaded', async () => {
  await renderList([3, 2, 1].map(id => buildNotification({id})));
  await screen.findByText('3 unread');

  await pressButton('Mark all read');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('"Show older" appends the next page', async () => {
  await renderList(
    [3, 2, 1].map(id => buildNotification({id, title: `Title ${id}`})),
  );

  await pressButton('Show older');

  await screen.findByText('Title 1');
  expect(screen.getAllByText(/^Title/)).toHaveLength(3);
  expect(screen.queryByText('Show older')).toBeNull();
});

test('the list and its count survive an offline restart', async () => {
  const device = await renderList([buildNotification()]);
  await screen.findByText('1 unread');
  screen.unmount();
  device.api.isUnavailable = true;
  renderApp(device);

  await pressButton('Notifications, 1 unread');

  await screen.findByText(/^Can't check for new ones/);
  expect(screen.getByText('Creek Lease · 20 minutes ago')).toBeOnTheScreen();
});
