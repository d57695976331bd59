import {screen, waitFor} from '@testing-library/react-native';
import {expectOperations} from '../../../test/assertions';
import {buildBooking, OTHER_USER_ID, TOMORROW} from '../../../test/builders';
import {
  fillField,
  pressButton,
  pressRadio,
  renderTab,
} from '../../../test/userActions';

test('a free cell is booked in two taps', async () => {
  await renderTab('Bookings');

  await pressButton('Oak Flat, Afternoon, free');
  await pressButton('Book this afternoon');

  expect(await screen.findByText('Yours this afternoon')).toBeOnTheScreen();
});

test('"All day" sends one operation for both slots', async () => {
  const {api} = await renderTab('Bookings');

  await pressButton('Oak Flat, Morning, free');
  await pressButton('Book all day');

  await expectOperations(api, [{type: 'booking.createAllDay'}]);
});

test('a confirmed cancellation frees the slot', async () => {
  await renderTab('Bookings', {bookings: [buildBooking()]});
  await pressButton('Pine Ridge, Morning, yours');

  await pressButton('Cancel');
  await pressButton('Cancel booking');

  expect(
    await screen.findByRole('button', {name: 'Book this morning'}),
  ).toBeOnTheScreen();
});

test("a member cannot cancel another member's booking", async () => {
  await renderTab('Bookings', {
    role: 'member',
    bookings: [buildBooking({userId: OTHER_USER_ID})],
  });

  await pressButton('Pine Ridge, Morning, booked by Dale Walker');

  await screen.findByText('Dale Walker has it this morning');
  expect(screen.queryByRole('button', {name: 'Cancel'})).toBeNull();
});

test('a companion is added to the booking', async () => {
  const {api} = await renderTab('Bookings', {bookings: [buildBooking()]});
  await pressButton('Pine Ridge, Morning, yours');
  await pressButton('Bring someone along');

  await fillField("Companion's name", ' Eli ');
  await pressButton('Add companion');

  await waitFor(() =>
    expect(api.records.bookings[0].companions).toEqual(['Eli']),
  );
});

test("the day strip shows another day's board", async () => {
  await renderTab('Bookings', {
    bookings: [buildBooking({date: TOMORROW, userId: OTHER_USER_ID})],
  });

  await pressRadio('Sunday, November 15, 2026');

  expect(
    screen.getByRole('button', {
      name: 'Pine Ridge, Morning, booked by Dale Walker',
    }),
  ).toBeOnTheScreen();
});

test('the calendar ends 60 days from today', async () => {
  await renderTab('Bookings');
  await pressButton('November');

  await pressButton('Next month');
  await pressButton('Next month');

  expect(
    screen.getByRole('radio', {name: 'Wednesday, January 13, 2027'}),
  ).toBeEnabled();
  expect(
    screen.getByRole('radio', {name: 'Thursday, January 14, 2027'}),
  ).toBeDisabled();
});

test('a club without stands offers its admin to add one', async () => {
  await renderTab('Bookings', {stands: []});

  expect(screen.getByText('No stands to book yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add a stand'})).toBeOnTheScreen();
});
