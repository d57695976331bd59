import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {expectPayloads} from '../../../test/assertions';
import {
  buildBooking,
  buildCheckIn,
  buildStand,
  NOW,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
  TODAY,
  TOMORROW,
} from '../../../test/builders';
import {openStandSheet, renderAppAt} from '../../../test/checkInActions';
import {getInstant} from '../../../test/clubTime';
import {disconnectNetwork} from '../../../test/networkActions';
import {openScreen, pressButton, pressRadio} from '../../../test/userActions';
import {selectSlot} from '../../store/slotStore';

const BOOKED = {bookings: [buildBooking()]};
const ON_STAND = {...BOOKED, checkIns: [buildCheckIn()]};

async function openForm(standName: string) {
  await openStandSheet(standName);
  await pressButton('Check in');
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
  await pressButton('Check in');
  // Set after the form's own fix: a mutation that never settles keeps Jest from exiting.
  await screen.findByRole('button', {name: 'Check in now'});
  device.adapters.location.getCurrentPosition = () => new Promise(() => {});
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

  await pressRadio('Afternoon');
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
  expect(screen.queryByRole('button', {name: 'Check in now'})).toBeNull();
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

test('an offline check-in offers a prefilled text', async () => {
  const device = await renderAppAt('07:00', {
    bookings: [buildBooking({companions: ['Tim']})],
  });
  await disconnectNetwork(device);
  await pressButton('Check in');
  await pressButton('Check in now');

  await pressButton('Send a text');

  expect(device.adapters.shareSheet.sharedTexts).toEqual([
    'Sam Hollis checked in at Pine Ridge (Creek Lease), 7:00 AM. With Tim. Back by 12:00 PM. Stand: 37.998200, -78.938800',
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

test("a rejection's offer warns that the stand may be occupied", async () => {
  const device = await renderAppAt('07:00', {
    checkIns: [
      buildCheckIn({
        standId: OTHER_STAND_ID,
        userId: OTHER_USER_ID,
        endedAt: NOW,
      }),
    ],
  });
  device.api.rejectionCode = 'stand_taken';
  await openForm('Pine Ridge');

  await pressButton('Check in now');

  expect(
    await screen.findByText('This stand may be occupied'),
  ).toBeOnTheScreen();
});

test('a check-in is for the current slot, whatever the map shows', async () => {
  const device = await renderAppAt('07:00');
  act(() => selectSlot({date: TOMORROW, slot: 'pm'}));
  await openForm('Oak Flat');

  await pressButton('Check in now');

  await expectPayloads(device, [{date: TODAY, slot: 'am'}]);
});

test('a blocked check-in lists the free stands first', async () => {
  await renderAppAt('07:00', {
    bookings: [buildBooking({standId: OTHER_STAND_ID, userId: OTHER_USER_ID})],
  });
  await openForm('Oak Flat');

  await pressButton('Choose another stand');

  const [firstRow] = await screen.findAllByRole('button', {
    name: /this morning$/,
  });
  expect(firstRow).toHaveTextContent('Pine RidgeFree this morning');
});

test('a member without a booking chooses a stand', async () => {
  const device = await renderAppAt('07:00');
  await openScreen('CheckIn');

  await pressButton('Choose a stand');
  await pressButton(/^Oak Flat/);
  await pressButton('Check in now');

  await expectPayloads(device, [{standId: OTHER_STAND_ID}]);
});

test('an archived stand takes no check-in', async () => {
  await renderAppAt('07:00', {
    stands: [buildStand({archived: true}), buildStand({id: OTHER_STAND_ID})],
  });

  await openScreen('CheckIn', {standId: STAND_ID});

  expect(
    await screen.findByText(/^Pine Ridge has been archived/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Check in now'})).toBeNull();
});

test('a check-in that cannot be stored is not shown as saved', async () => {
  const {adapters} = await renderAppAt('07:00', BOOKED);
  await pressButton('Check in');
  adapters.storage.isFull = true;

  await pressButton('Check in now');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.queryByText(/^On stand/)).toBeNull();
});

test("the map's card names an all-day booking", async () => {
  await renderAppAt('07:00', {
    bookings: [buildBooking(), buildBooking({slot: 'pm'})],
  });

  expect(screen.getByText('Yours all day')).toBeOnTheScreen();
});

test("a hunter on stand is warned of another member's late check-in there", async () => {
  const lateCheckIn = buildCheckIn({
    id: 'late-id',
    userId: OTHER_USER_ID,
    endedAt: NOW,
  });
  await renderAppAt('07:00', {checkIns: [buildCheckIn(), lateCheckIn]});

  await openScreen('CheckIn');

  expect(
    await screen.findByText('Dale Walker plans to be here until 12:00 PM.'),
  ).toBeOnTheScreen();
});

test("the stand's sheet offers a new check-in once the last one has closed", async () => {
  await renderAppAt('07:00', {
    ...BOOKED,
    checkIns: [buildCheckIn({endedAt: NOW})],
  });

  await openForm('Pine Ridge');

  expect(
    await screen.findByRole('button', {name: 'Check in now'}),
  ).toBeOnTheScreen();
});
