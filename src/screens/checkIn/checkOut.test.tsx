import {screen} from '@testing-library/react-native';
import {expectPayloads} from '../../../test/assertions';
import {
  buildBooking,
  buildCheckIn,
  NOW,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
} from '../../../test/builders';
import {renderAppAt} from '../../../test/checkInActions';
import {getInstant} from '../../../test/clubTime';
import {disconnectNetwork} from '../../../test/networkActions';
import {pressButton} from '../../../test/userActions';

const ON_STAND = {bookings: [buildBooking()], checkIns: [buildCheckIn()]};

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

test('a hunter who stayed past noon checks in for the afternoon', async () => {
  const device = await renderAppAt('12:10', {
    checkIns: [buildCheckIn({expectedCheckOutAt: getInstant('13:00')})],
  });
  await pressButton(/On stand until/);

  await pressButton('Check in for the afternoon');
  await pressButton('Check in now');

  await expectPayloads(device, [
    {standId: STAND_ID, slot: 'pm', startedAt: getInstant('12:10')},
  ]);
});

test('an extension past noon names the holder of the afternoon', async () => {
  await renderAppAt('08:00', {
    checkIns: [buildCheckIn()],
    bookings: [buildBooking({slot: 'pm', userId: OTHER_USER_ID})],
  });
  await pressButton(/On stand until/);

  await pressButton('+1 hour');

  expect(
    await screen.findByText('Dale Walker has this stand from noon.'),
  ).toBeOnTheScreen();
});

test('a check-out offers to log the hunt', async () => {
  await renderAppAt('09:30', ON_STAND);
  await pressButton(/On stand until/);

  await pressButton('Check out');

  expect(
    await screen.findByRole('button', {name: 'Saw nothing'}),
  ).toBeOnTheScreen();
});

test('an offline check-out offers a prefilled text', async () => {
  const device = await renderAppAt('09:30', ON_STAND);
  await disconnectNetwork(device);
  await pressButton('Check out');

  await pressButton('Send a text');

  expect(device.adapters.shareSheet.sharedTexts).toEqual([
    'Sam Hollis is back. Checked out of Pine Ridge (Creek Lease), 9:30 AM.',
  ]);
});

test('the map offers the text again while a check-out is unsent', async () => {
  await disconnectNetwork(await renderAppAt('09:30', ON_STAND));
  await pressButton('Check out');
  await pressButton('Continue');
  await pressButton('Not now');

  await pressButton('Check-out not sent yet');

  expect(
    await screen.findByRole('button', {name: 'Send a text'}),
  ).toBeOnTheScreen();
});

test('a check-out that cannot be stored leaves the hunter checked in', async () => {
  const {adapters} = await renderAppAt('09:30', ON_STAND);
  adapters.storage.isFull = true;

  await pressButton('Check out');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByText('On stand until 12:00 PM')).toBeOnTheScreen();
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
