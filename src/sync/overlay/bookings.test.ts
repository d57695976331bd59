import {
  buildBooking,
  buildCheckIn,
  buildClubRecords,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  USER_ID,
} from '../../../test/builders';
import {getInstant} from '../../../test/clubTime';
import {overlayBookingCancel, overlayBookingMove} from './bookings';

const CONTEXT = {
  userId: USER_ID,
  createdAt: getInstant('09:00'),
  isPending: true,
};
const AFTERNOON = buildBooking({slot: 'pm'});
const ALL_DAY_CHECK_IN = buildCheckIn({
  expectedCheckOutAt: getInstant('18:04'),
});
const RECORDS = buildClubRecords({
  bookings: [AFTERNOON],
  checkIns: [ALL_DAY_CHECK_IN],
});

test('cancelling the afternoon makes an all-day check-in due at noon', () => {
  const {checkIns} = overlayBookingCancel(RECORDS, AFTERNOON.id, CONTEXT);

  expect(checkIns).toMatchObject([{expectedCheckOutAt: getInstant('12:00')}]);
});

test('moving the afternoon to another stand makes the check-in due at noon', () => {
  const payload = {...AFTERNOON, id: 'new', standId: OTHER_STAND_ID};

  const {checkIns} = overlayBookingMove(RECORDS, payload, CONTEXT);

  expect(checkIns).toMatchObject([{expectedCheckOutAt: getInstant('12:00')}]);
});

test.each([
  ['by an admin', {userId: OTHER_USER_ID}],
  ['after noon', {createdAt: getInstant('13:00')}],
])('a cancellation %s keeps the check-out time', (_, fields) => {
  const {checkIns} = overlayBookingCancel(RECORDS, AFTERNOON.id, {
    ...CONTEXT,
    ...fields,
  });

  expect(checkIns).toEqual([ALL_DAY_CHECK_IN]);
});

test('a cancellation keeps a chosen check-out time', () => {
  const checkIns = [{...ALL_DAY_CHECK_IN, isCheckOutTimeChosen: true}];

  expect(
    overlayBookingCancel({...RECORDS, checkIns}, AFTERNOON.id, CONTEXT)
      .checkIns,
  ).toEqual(checkIns);
});
