import {act, screen, waitFor} from '@testing-library/react-native';
import {buildErrorHandler} from '../../../test/networkFaults';
import {
  createSignedInDevice,
  renderApp,
  restartApp,
  type TestDevice,
} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';

async function renderStandSheet() {
  const device = await createSignedInDevice();
  renderApp(device);
  await openTab('Bookings');
  await pressButton('Oak Flat, Morning, free');
  return device;
}

async function bookDuringOutage() {
  const device = await renderStandSheet();
  device.api.isUnavailable = true;
  await pressButton('Book this morning');
  await screen.findByText('Waiting to sync');
  return device;
}

async function renderRejection(errorCode: string) {
  const device = await renderStandSheet();
  device.api.rejectionCode = errorCode;
  await pressButton('Book this morning');
  await screen.findByRole('button', {name: 'Got it'});
  device.api.rejectionCode = null;
  return device;
}

async function revokeMembership({api, adapters}: TestDevice) {
  api.isUnavailable = false;
  api.routes['POST /sync'] = api.routes['GET /changes'] = buildErrorHandler(
    404,
    'not_found',
  );
  await act(async () => adapters.network.emitChange(true));
}

test('the banner lists the work that is waiting after an offline restart', async () => {
  restartApp(await bookDuringOutage());

  await pressButton('Offline · last synced 7:00 AM');

  expect(
    await screen.findByText('Oak Flat · Today · Morning'),
  ).toBeOnTheScreen();
});

test('"Sync now" sends the waiting work', async () => {
  const device = await bookDuringOutage();
  restartApp(device);
  await pressButton('Offline · last synced 7:00 AM');
  device.api.isUnavailable = false;

  await pressButton('Sync now');

  await screen.findByText('Your changes go out as you make them.');
  expect(device.api.appliedOperations).toHaveLength(1);
});

test('a booking that cannot be stored is not shown as saved', async () => {
  const {adapters} = await renderStandSheet();
  adapters.storage.isFull = true;

  await pressButton('Book this morning');

  expect(
    await screen.findByText(/^Not saved/, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Yours this morning')).toBeNull();
});

test('a rejection alert survives a restart', async () => {
  restartApp(await renderRejection('stand_taken'));

  expect(
    await screen.findByRole('heading', {name: 'Stand taken'}),
  ).toBeOnTheScreen();
});

test('a rejection alert books a free stand instead', async () => {
  await renderRejection('stand_taken');

  await pressButton('Book: Pine Ridge');

  expect(
    await screen.findByText("You'd give up Pine Ridge this morning."),
  ).toBeOnTheScreen();
});

test('a rejection other than a conflict gives its own reason', async () => {
  await renderRejection('stand_archived');

  expect(screen.getByText('That stand has been archived.')).toBeOnTheScreen();
  expect(screen.queryByText('Stand taken')).toBeNull();
});

test('a rejected booking and its check-in raise one alert', async () => {
  const {api, adapters} = await bookDuringOutage();
  await pressButton('Check in');
  await pressButton('Check in now');
  await screen.findByText('Your check-in');
  api.isUnavailable = false;
  api.rejectionCode = 'stand_taken';
  await act(async () => adapters.network.emitChange(true));
  await screen.findByText("You aren't checked in.");

  await pressButton('Got it');

  await waitFor(() => expect(screen.queryByText('Stand taken')).toBeNull());
});

test('a removal closes the confirmation that was open in the club', async () => {
  const device = await bookDuringOutage();
  await pressButton('Cancel');
  await screen.findByText('Cancel this booking?');

  await revokeMembership(device);

  await screen.findByText("You're no longer in Creek Lease");
  expect(
    screen.queryByText('Cancel this booking?', {includeHiddenElements: true}),
  ).toBeNull();
});

test('a removed member is told what was never sent', async () => {
  const device = await bookDuringOutage();

  await revokeMembership(device);

  expect(
    await screen.findByText("You're no longer in Creek Lease"),
  ).toBeOnTheScreen();
  expect(screen.getByText('Booking')).toBeOnTheScreen();
});
