import {screen} from '@testing-library/react-native';
import {
  buildBooking,
  buildCheckIn,
  buildStand,
  NOW,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
} from '../../../test/builders';
import {renderAppAt} from '../../../test/checkInActions';
import {getInstant} from '../../../test/clubTime';
import {readMapState} from '../../../test/mapActions';
import {disconnectNetwork} from '../../../test/networkActions';
import {pressButton} from '../../../test/userActions';

const CHECK_IN = buildCheckIn({userId: OTHER_USER_ID});
const BOOKING = buildBooking({userId: OTHER_USER_ID, companions: ['Tim']});

test('lists a hunter with times and companions', async () => {
  await renderAppAt('08:00', {checkIns: [CHECK_IN], bookings: [BOOKING]});

  await pressButton("Who's out: 2 out");

  expect(
    await screen.findByRole('button', {name: /Dale Walker/}),
  ).toHaveTextContent(/Pine Ridge.*With Tim.*In 7:00 AM.*Due back 12:00 PM/);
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
  await disconnectNetwork(device);

  await pressButton("Who's out: 1 out");

  expect(await screen.findByText('Updated 20 minutes ago')).toBeOnTheScreen();
});

test("an overdue hunter is listed with the stand's coordinates", async () => {
  await renderAppAt('12:30', {role: 'member', checkIns: [CHECK_IN]});

  await pressButton("Who's out: 1 out · 1 overdue");

  expect(await screen.findByText('Never checked out')).toBeOnTheScreen();
  expect(screen.getByText('37.998200, -78.938800')).toBeOnTheScreen();
});

test("a member cannot clear another member's check-in", async () => {
  await renderAppAt('12:30', {role: 'member', checkIns: [CHECK_IN]});

  await pressButton(/^Who's out/);

  await screen.findByRole('button', {name: 'Show on map'});
  expect(screen.queryByRole('button', {name: 'Mark as back'})).toBeNull();
});

test('an admin clears a check-in', async () => {
  await renderAppAt('12:30', {checkIns: [CHECK_IN]});
  await pressButton(/^Who's out/);

  await pressButton('Mark as back');
  await pressButton("Yes, they're back");

  expect(await screen.findByText('Everyone is back')).toBeOnTheScreen();
});

test("clearing a check-in also clears the hunter's others", async () => {
  await renderAppAt('08:00', {
    checkIns: [
      CHECK_IN,
      buildCheckIn({
        userId: OTHER_USER_ID,
        standId: OTHER_STAND_ID,
        endedAt: NOW,
      }),
    ],
  });
  await pressButton(/^Who's out/);
  await pressButton(/Oak Flat/);

  await pressButton('Mark as back');
  await pressButton("Yes, they're back");

  expect(await screen.findByText('Everyone is back')).toBeOnTheScreen();
});

test('an archived stand keeps a marked pin while its check-in is unresolved', async () => {
  const device = await renderAppAt('12:30', {
    stands: [buildStand({archived: true})],
    checkIns: [CHECK_IN],
  });

  const {pins} = await readMapState(device);

  expect(pins).toMatchObject([
    {id: STAND_ID, mayBeOccupied: true, isPulsing: false},
  ]);
});

test('the sheet of a stand with an unresolved check-in says that it may be occupied', async () => {
  await renderAppAt('12:30', {checkIns: [CHECK_IN]});
  await pressButton(/^Who's out/);

  await pressButton('Show on map');

  expect(
    await screen.findByText('This stand may be occupied'),
  ).toBeOnTheScreen();
});
