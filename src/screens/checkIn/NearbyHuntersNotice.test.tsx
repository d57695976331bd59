import {screen} from '@testing-library/react-native';
import {
  buildBooking,
  buildCheckIn,
  buildClub,
  buildStand,
  OTHER_STAND_ID,
  OTHER_USER_ID,
} from '../../../test/builders';
import {openStandSheet, renderAppAt} from '../../../test/checkInActions';
import {pressButton} from '../../../test/userActions';

// Oak Flat is 100 m north of Pine Ridge.
const STANDS = [
  buildStand(),
  buildStand({id: OTHER_STAND_ID, name: 'Oak Flat', lat: 37.9991}),
];
const NEIGHBOR = {standId: OTHER_STAND_ID, userId: OTHER_USER_ID};

test('warns before a booking, and does not block it', async () => {
  await renderAppAt('07:00', {
    stands: STANDS,
    bookings: [buildBooking(NEIGHBOR)],
  });

  await openStandSheet('Pine Ridge');

  expect(
    await screen.findByText('109 yd north: Dale Walker has Oak Flat.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Book this morning'})).toBeEnabled();
});

test('warns before a check-in, and does not block it', async () => {
  await renderAppAt('07:00', {
    club: buildClub({units: 'metric'}),
    stands: STANDS,
    bookings: [buildBooking()],
    checkIns: [buildCheckIn(NEIGHBOR)],
  });

  await pressButton('Check in');

  expect(
    await screen.findByText('100 m north: Dale Walker is on Oak Flat.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Check in now'})).toBeEnabled();
});

test('covers the afternoon of an all-day booking', async () => {
  await renderAppAt('07:00', {
    stands: STANDS,
    bookings: [buildBooking({...NEIGHBOR, slot: 'pm'})],
  });
  await openStandSheet('Pine Ridge');

  await pressButton('Book all day');

  expect(
    await screen.findByText('Another hunter nearby this afternoon'),
  ).toBeOnTheScreen();
});

test('includes a hunter who never checked out of an earlier slot', async () => {
  await renderAppAt('14:00', {
    stands: STANDS,
    bookings: [buildBooking({slot: 'pm'})],
    checkIns: [buildCheckIn(NEIGHBOR)],
  });

  await pressButton('Check in');

  expect(
    await screen.findByText('109 yd north: Dale Walker may be on Oak Flat.'),
  ).toBeOnTheScreen();
});
