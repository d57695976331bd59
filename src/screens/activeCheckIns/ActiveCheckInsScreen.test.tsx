import {screen} from '@testing-library/react-native';
import {
  buildBooking,
  buildCheckIn,
  OTHER_USER_ID,
} from '../../../test/builders';
import {disconnectDevice, renderAppAt} from '../../../test/checkIns';
import {getInstant} from '../../../test/clubTime';
import {pressButton} from '../../../test/userActions';

const CHECK_IN = buildCheckIn({userId: OTHER_USER_ID});
const BOOKING = buildBooking({userId: OTHER_USER_ID, companions: ['Tim']});

test('lists a hunter with times and companions', async () => {
  await renderAppAt('08:00', {checkIns: [CHECK_IN], bookings: [BOOKING]});

  await pressButton("Who's out: 2 out");

  expect(
    await screen.findByRole('button', {name: /Dale Walker/}),
  ).toHaveTextContent(/Pine Ridge.*With Tim.*In 7:00 AM · Due back 12:00 PM/);
});

test('lists a booked member while everyone is back', async () => {
  await renderAppAt('08:00', {bookings: [BOOKING]});

  await pressButton("Who's out: 0 out");

  expect(await screen.findByText('Everyone is back')).toBeOnTheScreen();
  expect(screen.getByText('Pine Ridge · With Tim')).toBeOnTheScreen();
});

test('shows its age offline', async () => {
  const device = await renderAppAt('08:00', {checkIns: [CHECK_IN]});
  device.adapters.clock.setTime(getInstant('08:20'));
  await disconnectDevice(device);

  await pressButton("Who's out: 1 out");

  expect(await screen.findByText('Updated 20 minutes ago')).toBeOnTheScreen();
});

test("a member sees an overdue hunter's coordinates and cannot clear the check-in", async () => {
  await renderAppAt('12:30', {role: 'member', checkIns: [CHECK_IN]});

  await pressButton("Who's out: 1 out · 1 overdue");

  expect(await screen.findByText('Never checked out')).toBeOnTheScreen();
  expect(screen.getByText('37.998200, -78.938800')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Mark as back'})).toBeNull();
});

test('an admin clears a check-in', async () => {
  await renderAppAt('12:30', {checkIns: [CHECK_IN]});
  await pressButton(/^Who's out/);

  await pressButton('Mark as back');
  await pressButton("Yes, they're back");

  expect(await screen.findByText('Everyone is back')).toBeOnTheScreen();
});

test('the sheet of a stand with an unresolved check-in says that it may be occupied', async () => {
  await renderAppAt('12:30', {checkIns: [CHECK_IN]});
  await pressButton(/^Who's out/);

  await pressButton('Show on map');

  expect(
    await screen.findByText('This stand may be occupied'),
  ).toBeOnTheScreen();
});
