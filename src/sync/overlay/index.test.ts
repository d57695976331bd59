import {
  buildBooking,
  buildClubRecords,
  buildHuntLog,
  buildPhoto,
  buildStand,
  NOW,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
  TODAY,
  USER_ID,
} from '../../../test/builders';
import {
  buildBookingCreate,
  buildLogSave,
  buildStandSave,
} from '../../../test/syncBuilders';
import type {ClubRecords} from '../../domain/records';
import type {OperationInput} from '../operations';
import {overlayOutbox} from '.';

const STAND_SAVE = buildStandSave();
const MOVE: OperationInput = {
  ...buildBookingCreate({standId: OTHER_STAND_ID, companions: ['Eli']}),
  type: 'booking.move',
};
const ALL_DAY: OperationInput = {
  type: 'booking.createAllDay',
  payload: {amId: 'morning', pmId: 'afternoon', standId: STAND_ID, date: TODAY},
};

function overlayUnsent(
  records: Partial<ClubRecords>,
  inputs: OperationInput[],
) {
  const entries = inputs.map((input, index) => ({
    id: String(index),
    operation: {...input, id: String(index)},
    createdAtMs: Date.parse(NOW),
    result: null,
  }));
  return overlayOutbox(buildClubRecords(records), entries, USER_ID);
}

test("booking.create adds the user's pending booking", () => {
  const {bookings} = overlayUnsent({}, [buildBookingCreate()]);

  expect(bookings).toEqual([
    buildBooking({id: 'new-booking', isPending: true}),
  ]);
});

test('booking.createAllDay adds both slots', () => {
  const {bookings} = overlayUnsent({}, [ALL_DAY]);

  expect(bookings).toEqual([
    buildBooking({id: 'morning', slot: 'am', isPending: true}),
    buildBooking({id: 'afternoon', slot: 'pm', isPending: true}),
  ]);
});

test("booking.move replaces only the user's booking in that slot", () => {
  const storedBookings = [
    buildBooking(),
    buildBooking({id: 'other-slot', slot: 'pm'}),
    buildBooking({
      id: 'other-member',
      userId: OTHER_USER_ID,
      standId: 'stand-3',
    }),
  ];

  const {bookings} = overlayUnsent({bookings: storedBookings}, [MOVE]);

  expect(bookings).toMatchObject([
    {id: 'other-slot'},
    {id: 'other-member'},
    {id: 'new-booking', standId: OTHER_STAND_ID, companions: ['Eli']},
  ]);
});

test('booking.setCompanions changes one booking', () => {
  const [booking, otherBooking] = [buildBooking(), buildBooking({slot: 'pm'})];

  const {bookings} = overlayUnsent({bookings: [booking, otherBooking]}, [
    {
      type: 'booking.setCompanions',
      payload: {id: booking.id, companions: ['Eli']},
    },
  ]);

  expect(bookings).toMatchObject([{companions: ['Eli']}, {companions: []}]);
});

test('booking.cancel removes a booking that an earlier entry adds', () => {
  const {bookings} = overlayUnsent({}, [
    buildBookingCreate(),
    {type: 'booking.cancel', payload: {id: 'new-booking'}},
  ]);

  expect(bookings).toEqual([]);
});

test('stand.save adds a pending stand', () => {
  const {stands} = overlayUnsent({stands: []}, [STAND_SAVE]);

  expect(stands).toEqual([
    buildStand({...STAND_SAVE.payload, isPending: true}),
  ]);
});

test('stand.save replaces the fields of a stand', () => {
  const storedStand = buildStand({notes: 'Loose rung'});

  const {stands} = overlayUnsent({stands: [storedStand]}, [STAND_SAVE]);

  expect(stands).toMatchObject([{name: 'Big Field', notes: null}]);
});

test('stand.save keeps a stand archived', () => {
  const storedStand = buildStand({archived: true});

  const {stands} = overlayUnsent({stands: [storedStand]}, [STAND_SAVE]);

  expect(stands).toMatchObject([{archived: true}]);
});

test('log.save keeps the fields of a log that its payload lacks', () => {
  const log = buildHuntLog({
    userId: OTHER_USER_ID,
    photos: [buildPhoto({id: 'photo'})],
  });

  const {logs} = overlayUnsent({logs: [log]}, [buildLogSave({id: log.id})]);

  expect(logs).toMatchObject([
    {userId: OTHER_USER_ID, photos: [{id: 'photo'}], isPending: true},
  ]);
});

test('photo.delete removes one photo', () => {
  const photos = [buildPhoto({id: 'deleted'}), buildPhoto({id: 'kept'})];

  const {logs} = overlayUnsent({logs: [buildHuntLog({photos})]}, [
    {type: 'photo.delete', payload: {id: 'deleted'}},
  ]);

  expect(logs).toMatchObject([{photos: [{id: 'kept'}]}]);
});

test.each([buildBookingCreate(), ALL_DAY, MOVE, STAND_SAVE, buildLogSave()])(
  '$type changes nothing if the replica already has its effect',
  input => {
    const records = overlayUnsent({}, [input]);

    expect(overlayUnsent(records, [input])).toEqual(records);
  },
);
