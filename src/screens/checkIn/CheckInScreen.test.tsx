import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {
  buildBooking,
  buildCheckIn,
  buildClub,
  buildStand,
  NOW,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
} from '../../../test/builders';
import {disconnectDevice, renderAppAt} from '../../../test/checkIns';
import {getInstant} from '../../../test/clubTime';
import type {TestDevice} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';

const BOOKED = {bookings: [buildBooking()]};
const ON_STAND = {...BOOKED, checkIns: [buildCheckIn()]};

async function openForm(standName: string) {
  await openTab('Bookings');
  await pressButton(new RegExp(`^${standName}, Morning`));
  await pressButton('Check in');
}

function expectPayloads({api}: TestDevice, expected: object[]) {
  return waitFor(() =>
    expect(api.appliedOperations.map(({payload}) => payload)).toMatchObject(
      expected,
    ),
  );
}

test('a check-in records the time and the position', async () => {
  const device = await renderAppAt('07:00', BOOKED);
  device.adapters.location.position = {lat: 37.9981, lng: -78.9387};

  await pressButton('Check in');
  await pressButton('Check in now');

  expect(
    await screen.findByRole('heading', {name: 'On stand until 12:00 PM'}),
  ).toBeOnTheScreen();
  await expectPayloads(device, [
    {
      standId: STAND_ID,
      slot: 'am',
      startedAt: NOW,
      lat: 37.9981,
      lng: -78.9387,
      expectedCheckOutAt: null,
    },
  ]);
});

test('locking the phone during the position fix stores the check-in', async () => {
  const device = await renderAppAt('07:00', BOOKED);
  device.adapters.location.getCurrentPosition = () => new Promise(() => {});
  await pressButton('Check in');
  await pressButton('Check in now');

  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background'),
  );

  await expectPayloads(device, [{standId: STAND_ID}]);
});

test('a chip and the stepper choose the check-out time', async () => {
  const device = await renderAppAt('07:05', BOOKED);
  await pressButton('Check in');

  await pressButton('Back in 2 hours');
  await pressButton('15 minutes later');
  await pressButton('Check in now');

  await expectPayloads(device, [{expectedCheckOutAt: getInstant('09:15')}]);
});

test('the afternoon can be chosen from 11:00', async () => {
  const device = await renderAppAt('11:00');
  await openForm('Oak Flat');

  await userEvent.press(await screen.findByRole('radio', {name: 'Afternoon'}));
  await pressButton('Check in now');

  await expectPayloads(device, [{standId: OTHER_STAND_ID, slot: 'pm'}]);
});

test("another member's open check-in blocks the stand without a booking", async () => {
  await renderAppAt('07:00', {
    checkIns: [buildCheckIn({userId: OTHER_USER_ID})],
  });

  await openForm('Pine Ridge');

  expect(
    await screen.findByText('Dale Walker is on this stand'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Check in now'})).toBeDisabled();
});

test('a confirmed move ends the earlier check-in', async () => {
  const {api} = await renderAppAt('08:00', ON_STAND);
  await openForm('Oak Flat');
  await pressButton('Check in now');

  await pressButton('Move here');

  await waitFor(() =>
    expect(api.records.checkIns).toMatchObject([
      {standId: STAND_ID, checkedOutAt: getInstant('08:00')},
      {standId: OTHER_STAND_ID, checkedOutAt: null},
    ]),
  );
});

test('a refused move changes nothing', async () => {
  const {api} = await renderAppAt('08:00', ON_STAND);
  await openForm('Oak Flat');
  await pressButton('Check in now');

  await pressButton('Cancel');

  expect(
    await screen.findByRole('button', {name: 'Check in now'}),
  ).toBeEnabled();
  expect(api.appliedOperations).toEqual([]);
});

test('a nearby hunter is a warning and does not block', async () => {
  await renderAppAt('07:00', {
    club: buildClub({units: 'metric'}),
    stands: [
      buildStand(),
      buildStand({id: OTHER_STAND_ID, name: 'Oak Flat', lat: 37.9991}),
    ],
    bookings: [
      buildBooking(),
      buildBooking({standId: OTHER_STAND_ID, userId: OTHER_USER_ID}),
    ],
  });

  await pressButton('Check in');

  expect(
    await screen.findByText('Dale Walker has Oak Flat, 100 m north.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Check in now'})).toBeEnabled();
});

test('an offline check-in offers a prefilled text', async () => {
  const device = await renderAppAt('07:00', {
    bookings: [buildBooking({companions: ['Tim']})],
  });
  await disconnectDevice(device);
  await pressButton('Check in');
  await pressButton('Check in now');

  await pressButton('Send a text');

  expect(device.adapters.shareSheet.sharedTexts).toEqual([
    'Sam Hollis checked in at Pine Ridge (Creek Lease), 7:00 AM. With Tim. Back by 12:00 PM. Stand: 37.998200, -78.938800',
  ]);
});

test('an offline check-out offers a prefilled text', async () => {
  const device = await renderAppAt('09:30', ON_STAND);
  await disconnectDevice(device);
  await pressButton('Check out');

  await pressButton('Send a text');

  expect(device.adapters.shareSheet.sharedTexts).toEqual([
    'Sam Hollis is back. Checked out of Pine Ridge (Creek Lease), 9:30 AM.',
  ]);
});

test('a check-out offers to log the hunt', async () => {
  await renderAppAt('09:30', ON_STAND);
  await pressButton(/On stand until/);

  await pressButton('Check out');

  expect(
    await screen.findByRole('button', {name: 'Add details'}),
  ).toBeOnTheScreen();
});

test('a check-out also ends a rejected check-in that the server stored', async () => {
  const device = await renderAppAt('09:30', {
    checkIns: [
      buildCheckIn({id: 'open'}),
      buildCheckIn({id: 'rejected', standId: OTHER_STAND_ID, endedAt: NOW}),
    ],
  });

  await pressButton('Check out');

  await expectPayloads(device, [{id: 'open'}, {id: 'rejected'}]);
});

test('the check-out time can be moved earlier on stand', async () => {
  const device = await renderAppAt('08:00', ON_STAND);
  await pressButton(/On stand until/);

  await pressButton('Change check-out time');
  await pressButton('15 minutes earlier');
  await pressButton('Save');

  await expectPayloads(device, [{expectedCheckOutAt: getInstant('11:45')}]);
});

test('an extension past noon offers the afternoon booking', async () => {
  const device = await renderAppAt('08:00', ON_STAND);
  await pressButton(/On stand until/);

  await pressButton('+1 hour');
  await pressButton('Book this afternoon');

  await expectPayloads(device, [
    {expectedCheckOutAt: getInstant('13:00')},
    {standId: STAND_ID, slot: 'pm'},
  ]);
});

test('a rejected check-in leads to a check-in on a free stand', async () => {
  const device = await renderAppAt('07:00');
  device.api.rejectionCode = 'stand_taken';
  await openForm('Pine Ridge');
  await pressButton('Check in now');
  await screen.findByText("You aren't checked in.");
  device.api.rejectionCode = null;

  await pressButton('Book: Oak Flat');
  await pressButton('Check in now');

  await expectPayloads(device, [
    {standId: OTHER_STAND_ID},
    {standId: OTHER_STAND_ID, startedAt: NOW},
  ]);
});
