import {
  buildBooking,
  buildCheckIn,
  MORNING,
  OTHER_USER_ID,
  TIMEZONE,
  TODAY,
  TOMORROW,
} from '../../test/builders';
import {getInstant} from '../../test/clubTime';
import {
  getCheckInStatus,
  getHeadCount,
  getReminderTimeMs,
  listBookingsWithoutCheckIn,
  listCheckInSlots,
} from './checkIns';

test.each([
  ['09:59', 'onStand'],
  ['10:00', 'due'],
  ['10:29', 'due'],
  ['10:30', 'overdue'],
])('at %s, an open check-in due at 10:00 has status=%s', (time, expected) => {
  const checkIn = buildCheckIn({expectedCheckOutAt: getInstant('10:00')});

  expect(getCheckInStatus(checkIn, Date.parse(getInstant(time)))).toBe(
    expected,
  );
});

test.each([
  ['13:59', 'onStand'],
  ['14:00', 'neverCheckedOut'],
])(
  'at %s, a closed check-in extended to 14:00 has status=%s',
  (time, expected) => {
    const checkIn = buildCheckIn({
      endedAt: getInstant('12:00'),
      expectedCheckOutAt: getInstant('14:00'),
    });

    expect(getCheckInStatus(checkIn, Date.parse(getInstant(time)))).toBe(
      expected,
    );
  },
);

test.each([
  ['10:59', ['am']],
  ['11:00', ['am', 'pm']],
  ['12:00', ['pm']],
])('at %s, check-in is open for slots=%j', (time, expected) => {
  expect(listCheckInSlots(Date.parse(getInstant(time)), TIMEZONE)).toEqual(
    expected,
  );
});

test.each([
  [null, '12:00'],
  ['09:30', '12:00'],
  ['12:05', '12:20'],
])(
  'a check-in due at noon with checkedOutAt=%s is reminded at %s',
  (time, expected) => {
    const checkIn = buildCheckIn({checkedOutAt: time && getInstant(time)});

    expect(getReminderTimeMs(checkIn)).toBe(Date.parse(getInstant(expected)));
  },
);

describe('getHeadCount', () => {
  const booking = buildBooking({companions: ['Tim', 'Ava']});

  test('includes companions', () => {
    const checkIns = [buildCheckIn(), buildCheckIn({userId: OTHER_USER_ID})];

    expect(getHeadCount(checkIns, [booking], TIMEZONE)).toBe(4);
  });

  test('counts a hunter with two check-ins once', () => {
    expect(
      getHeadCount([buildCheckIn(), buildCheckIn()], [booking], TIMEZONE),
    ).toBe(3);
  });

  test("keeps the morning's companions after the noon move", () => {
    const bookings = [booking, buildBooking({slot: 'pm'})];

    expect(getHeadCount([buildCheckIn({slot: 'pm'})], bookings, TIMEZONE)).toBe(
      3,
    );
  });

  test("omits the morning's companions from an afternoon check-in", () => {
    const checkIn = buildCheckIn({slot: 'pm', startedAt: getInstant('15:00')});

    expect(getHeadCount([checkIn], [booking], TIMEZONE)).toBe(1);
  });
});

describe('listBookingsWithoutCheckIn', () => {
  const morning = buildBooking();
  const afternoon = buildBooking({slot: 'pm'});
  const bookings = [buildBooking({date: TOMORROW}), afternoon, morning];

  test('lists an all-day member once', () => {
    expect(listBookingsWithoutCheckIn(bookings, [], MORNING)).toEqual([
      morning,
    ]);
  });

  test('omits a member who is out', () => {
    expect(
      listBookingsWithoutCheckIn(bookings, [buildCheckIn()], MORNING),
    ).toEqual([]);
  });

  test('lists the afternoon of a member who is back from the morning', () => {
    const checkIn = buildCheckIn({checkedOutAt: getInstant('09:00')});

    expect(listBookingsWithoutCheckIn(bookings, [checkIn], MORNING)).toEqual([
      afternoon,
    ]);
  });

  test('omits a slot that has ended', () => {
    expect(
      listBookingsWithoutCheckIn([morning], [], {date: TODAY, slot: 'pm'}),
    ).toEqual([]);
  });
});
