import {
  buildBooking,
  buildStand,
  MORNING,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
  TODAY,
  TOMORROW,
  USER_ID,
} from '../../test/builders';
import {canBookAllDay, listFreeStands, listUpcomingBookings} from './bookings';
import type {Booking} from './records';
import {buildSlotIndex} from './slotStatus';

const AFTERNOON = {date: TODAY, slot: 'pm'} as const;

function indexBookings(...bookings: Booking[]) {
  return buildSlotIndex(bookings, [], USER_ID);
}

describe('listUpcomingBookings', () => {
  test('orders by date, then slot', () => {
    const tomorrow = buildBooking({date: TOMORROW});
    const afternoon = buildBooking(AFTERNOON);
    const morning = buildBooking(MORNING);

    expect(
      listUpcomingBookings([tomorrow, afternoon, morning], USER_ID, MORNING),
    ).toEqual([morning, afternoon, tomorrow]);
  });

  test.each([
    ['a slot that has ended', buildBooking(MORNING)],
    ['another member', buildBooking({...AFTERNOON, userId: OTHER_USER_ID})],
  ])('omits a booking of %s', (_, booking) => {
    expect(listUpcomingBookings([booking], USER_ID, AFTERNOON)).toEqual([]);
  });
});

describe('canBookAllDay', () => {
  test('is true while both slots are free', () => {
    expect(canBookAllDay(indexBookings(), STAND_ID, TODAY, MORNING)).toBe(true);
  });

  test('is false after the morning has ended', () => {
    expect(canBookAllDay(indexBookings(), STAND_ID, TODAY, AFTERNOON)).toBe(
      false,
    );
  });

  test.each([
    ['another member holds one slot', {userId: OTHER_USER_ID}],
    ['the user holds another stand in one slot', {standId: OTHER_STAND_ID}],
  ])('is false when %s', (_, fields) => {
    const index = indexBookings(buildBooking({...AFTERNOON, ...fields}));

    expect(canBookAllDay(index, STAND_ID, TODAY, MORNING)).toBe(false);
  });
});

test('listFreeStands omits booked and archived stands', () => {
  const freeStand = buildStand({id: OTHER_STAND_ID});
  const stands = [
    buildStand(),
    freeStand,
    buildStand({id: 'stand-3', archived: true}),
  ];

  expect(
    listFreeStands(stands, indexBookings(buildBooking()), MORNING),
  ).toEqual([freeStand]);
});
