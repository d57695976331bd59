import {
  buildBooking,
  buildCheckIn,
  MORNING,
  NOW,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
  TOMORROW,
  USER_ID,
} from '../../test/builders';
import type {Booking, CheckIn} from './records';
import {buildSlotIndex} from './slotStatus';

function getMorningStatus(bookings: Booking[], checkIns: CheckIn[] = []) {
  return buildSlotIndex(bookings, checkIns, USER_ID).getSlotStatus(
    STAND_ID,
    MORNING,
  );
}

test('bookings of another stand, date or slot leave a slot free', () => {
  const status = getMorningStatus([
    buildBooking({standId: OTHER_STAND_ID}),
    buildBooking({date: TOMORROW}),
    buildBooking({slot: 'pm'}),
  ]);

  expect(status).toEqual({kind: 'free', isPending: false});
});

test.each([
  [USER_ID, 'mine'],
  [OTHER_USER_ID, 'booked'],
])('a booking of %s has kind=%s', (userId, expectedKind) => {
  const status = getMorningStatus([buildBooking({userId})]);

  expect(status).toMatchObject({kind: expectedKind, holderId: userId});
});

test('an unsent booking is pending', () => {
  const status = getMorningStatus([buildBooking({isPending: true})]);

  expect(status).toMatchObject({kind: 'mine', isPending: true});
});

test("another member's confirmed booking wins over a pending one in either order", () => {
  const pending = buildBooking({isPending: true});
  const confirmed = buildBooking({userId: OTHER_USER_ID});

  expect(getMorningStatus([pending, confirmed]).booking).toBe(confirmed);
  expect(getMorningStatus([confirmed, pending]).booking).toBe(confirmed);
});

test.each([
  ['without a booking', []],
  ["despite the user's booking", [buildBooking()]],
])(
  "another member's open check-in occupies a slot %s",
  (_description, bookings) => {
    const status = getMorningStatus(bookings, [
      buildCheckIn({userId: OTHER_USER_ID}),
    ]);

    expect(status).toMatchObject({kind: 'booked', holderId: OTHER_USER_ID});
  },
);

test('a check-out frees a slot that has no booking', () => {
  const checkIn = buildCheckIn({endedAt: NOW, checkedOutAt: NOW});

  expect(getMorningStatus([], [checkIn]).kind).toBe('free');
});

test("findOwnBooking returns the user's booking of any stand in that slot", () => {
  const ownBooking = buildBooking({standId: OTHER_STAND_ID});
  const bookings = [
    ownBooking,
    buildBooking({userId: OTHER_USER_ID}),
    buildBooking({slot: 'pm'}),
  ];

  const index = buildSlotIndex(bookings, [], USER_ID);

  expect(index.findOwnBooking(MORNING)).toBe(ownBooking);
});
