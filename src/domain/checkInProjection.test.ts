import {
  buildBooking,
  buildCheckIn,
  buildClubRecords,
  OTHER_STAND_ID,
  OTHER_USER_ID,
} from '../../test/builders';
import {getInstant} from '../../test/clubTime';
import {listUnresolvedCheckIns} from './checkInProjection';
import type {Booking, CheckIn} from './records';

const AFTERNOON = buildBooking({slot: 'pm'});

function projectCheckInAt(
  instant: string,
  bookings: Booking[] = [],
  fields: Partial<CheckIn> = {},
) {
  return listUnresolvedCheckIns(
    [buildCheckIn(fields)],
    buildClubRecords({bookings}),
    Date.parse(instant),
  );
}

test('a check-in is open until its slot ends', () => {
  expect(projectCheckInAt(getInstant('11:59'))).toMatchObject([
    {endedAt: null},
  ]);
});

test('a check-in closes at the end of its slot and stays unresolved', () => {
  expect(projectCheckInAt(getInstant('12:00'))).toMatchObject([
    {endedAt: getInstant('12:00'), checkedOutAt: null},
  ]);
});

test('a closed check-in expires after 7 days', () => {
  expect(projectCheckInAt(getInstant('11:59', '2026-11-21'))).toHaveLength(1);
  expect(projectCheckInAt(getInstant('12:00', '2026-11-21'))).toEqual([]);
});

test('an all-day check-in moves to the afternoon at noon and keeps its id', () => {
  expect(
    projectCheckInAt(getInstant('12:00'), [AFTERNOON], {id: 'all-day'}),
  ).toMatchObject([
    {id: 'all-day', slot: 'pm', endedAt: null, closesAt: getInstant('24:00')},
  ]);
});

test('a moved check-in closes at midnight', () => {
  expect(projectCheckInAt(getInstant('24:00'), [AFTERNOON])).toMatchObject([
    {endedAt: getInstant('24:00')},
  ]);
});

test('booking the afternoon postpones a default check-out time before noon', () => {
  expect(projectCheckInAt(getInstant('09:00'), [AFTERNOON])).toMatchObject([
    {slot: 'am', expectedCheckOutAt: getInstant('18:04')},
  ]);
});

test('the noon move keeps a chosen check-out time', () => {
  expect(
    projectCheckInAt(getInstant('12:00'), [AFTERNOON], {
      isCheckOutTimeChosen: true,
    }),
  ).toMatchObject([{slot: 'pm', expectedCheckOutAt: getInstant('12:00')}]);
});

test.each([
  ['of another stand', {standId: OTHER_STAND_ID}],
  ['of another member', {userId: OTHER_USER_ID}],
  ['that the server lacks', {isPending: true, createdAt: getInstant('11:00')}],
])('an afternoon booking %s moves nothing', (_, fields) => {
  expect(
    projectCheckInAt(getInstant('12:00'), [{...AFTERNOON, ...fields}]),
  ).toMatchObject([{slot: 'am', endedAt: getInstant('12:00')}]);
});
