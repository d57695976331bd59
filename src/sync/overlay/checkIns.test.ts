import {
  buildBooking,
  buildCheckIn,
  buildClubRecords,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  TODAY,
  USER_ID,
} from '../../../test/builders';
import {getInstant} from '../../../test/clubTime';
import {
  overlayCheckInEnd,
  overlayCheckInExtend,
  overlayCheckInStart,
} from './checkIns';

const START = {
  id: 'new',
  bookingId: 'walk-up',
  standId: OTHER_STAND_ID,
  date: TODAY,
  slot: 'am',
  startedAt: getInstant('08:00'),
} as const;
const CONTEXT = {userId: USER_ID, createdAt: START.startedAt, isPending: true};
const CLOSED = buildCheckIn({endedAt: getInstant('12:00')});
const END = {id: CLOSED.id, endedAt: getInstant('13:00')};

test('a walk-up books the stand under bookingId', () => {
  const {bookings} = overlayCheckInStart(buildClubRecords(), START, CONTEXT);

  expect(bookings).toMatchObject([
    {id: 'walk-up', standId: OTHER_STAND_ID, isPending: true},
  ]);
});

test("a check-in on the member's own booking books nothing", () => {
  const records = buildClubRecords({
    bookings: [buildBooking({standId: OTHER_STAND_ID})],
  });

  expect(overlayCheckInStart(records, START, CONTEXT).bookings).toBe(
    records.bookings,
  );
});

test('a move replaces the booking and keeps its companions', () => {
  const records = buildClubRecords({
    bookings: [buildBooking({companions: ['Tim']})],
  });

  expect(overlayCheckInStart(records, START, CONTEXT).bookings).toMatchObject([
    {id: 'walk-up', companions: ['Tim']},
  ]);
});

test("a move resolves only the member's earlier check-in", () => {
  const records = buildClubRecords({
    checkIns: [
      buildCheckIn(),
      buildCheckIn({userId: OTHER_USER_ID}),
      buildCheckIn({startedAt: getInstant('09:00')}),
    ],
  });

  const {checkIns} = overlayCheckInStart(records, START, CONTEXT);

  expect(checkIns.map(row => row.checkedOutAt)).toEqual([
    getInstant('08:00'),
    null,
    null,
    null,
  ]);
});

test('an all-day check-in is expected back after sunset', () => {
  const records = buildClubRecords({
    bookings: [buildBooking({standId: OTHER_STAND_ID, slot: 'pm'})],
  });

  expect(overlayCheckInStart(records, START, CONTEXT).checkIns).toMatchObject([
    {expectedCheckOutAt: getInstant('18:04'), isCheckOutTimeChosen: false},
  ]);
});

test('a check-in that the replica holds changes nothing', () => {
  const records = buildClubRecords({checkIns: [buildCheckIn({id: START.id})]});

  expect(overlayCheckInStart(records, START, CONTEXT)).toBe(records);
});

test.each([
  ["the hunter's check-out replaces", USER_ID, '13:00'],
  ["an admin's clearing keeps", OTHER_USER_ID, '12:00'],
])('%s the automatic end time', (_, userId, expectedTime) => {
  const records = buildClubRecords({checkIns: [{...CLOSED, userId}]});

  expect(overlayCheckInEnd(records, END, CONTEXT).checkIns).toMatchObject([
    {endedAt: getInstant(expectedTime), checkedOutAt: getInstant('13:00')},
  ]);
});

test('a check-out leaves a resolved check-in unchanged', () => {
  const checkIns = [{...CLOSED, checkedOutAt: getInstant('12:40')}];

  expect(
    overlayCheckInEnd(buildClubRecords({checkIns}), END, CONTEXT).checkIns,
  ).toEqual(checkIns);
});

test('an extension leaves a closed check-in closed', () => {
  const payload = {id: CLOSED.id, expectedCheckOutAt: getInstant('14:00')};

  const {checkIns} = overlayCheckInExtend(
    buildClubRecords({checkIns: [CLOSED]}),
    payload,
    CONTEXT,
  );

  expect(checkIns).toMatchObject([
    {...payload, endedAt: getInstant('12:00'), isCheckOutTimeChosen: true},
  ]);
});
