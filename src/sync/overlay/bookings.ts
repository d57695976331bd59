import type {
  Booking,
  CheckIn,
  ClubRecords,
  Schemas,
} from '../../domain/records';
import {isSameSlot} from '../../domain/slots';
import type {OverlayContext} from './context';

type BookingPayload = Schemas['BookingPayload'];

/** A hunter who cancels the afternoon of an all-day check-in is due back at noon by default. */
function restoreMorningCheckOut(
  checkIn: CheckIn,
  cancelled: Booking,
  {userId, createdAt}: OverlayContext,
): CheckIn {
  const isOwnAfternoon =
    cancelled.userId === userId &&
    checkIn.userId === userId &&
    cancelled.standId === checkIn.standId &&
    isSameSlot(cancelled, {date: checkIn.date, slot: 'pm'});
  const isBeforeNoon =
    checkIn.slot === 'am' &&
    Date.parse(createdAt) < Date.parse(checkIn.closesAt);
  return isOwnAfternoon && isBeforeNoon && !checkIn.isCheckOutTimeChosen
    ? {...checkIn, expectedCheckOutAt: checkIn.closesAt}
    : checkIn;
}

export function overlayBookingCreate(
  records: ClubRecords,
  payload: BookingPayload,
  context: OverlayContext,
): ClubRecords {
  if (records.bookings.some(booking => booking.id === payload.id)) {
    return records;
  }
  const booking: Booking = {
    ...payload,
    ...context,
    companions: payload.companions ?? [],
    status: 'confirmed',
    cancelledAt: null,
  };
  return {...records, bookings: [...records.bookings, booking]};
}

export function overlayBookingMove(
  records: ClubRecords,
  payload: BookingPayload,
  context: OverlayContext,
): ClubRecords {
  const isReplaced = (booking: Booking): boolean =>
    booking.id !== payload.id &&
    booking.userId === context.userId &&
    isSameSlot(booking, payload);
  const withoutReplaced = records.bookings
    .filter(isReplaced)
    .reduce(
      (result, {id}) => overlayBookingCancel(result, id, context),
      records,
    );
  return overlayBookingCreate(withoutReplaced, payload, context);
}

export function overlayAllDayBooking(
  records: ClubRecords,
  {amId, pmId, ...fields}: Schemas['AllDayBookingPayload'],
  context: OverlayContext,
): ClubRecords {
  const withMorning = overlayBookingCreate(
    records,
    {...fields, id: amId, slot: 'am'},
    context,
  );
  return overlayBookingCreate(
    withMorning,
    {...fields, id: pmId, slot: 'pm'},
    context,
  );
}

export function overlayCompanions(
  records: ClubRecords,
  {id, companions}: Schemas['BookingCompanionsPayload'],
): ClubRecords {
  return {
    ...records,
    bookings: records.bookings.map(booking =>
      booking.id === id ? {...booking, companions} : booking,
    ),
  };
}

export function overlayBookingCancel(
  records: ClubRecords,
  bookingId: string,
  context: OverlayContext,
): ClubRecords {
  const cancelled = records.bookings.find(booking => booking.id === bookingId);
  if (!cancelled) {
    return records;
  }
  return {
    ...records,
    bookings: records.bookings.filter(booking => booking !== cancelled),
    checkIns: records.checkIns.map(checkIn =>
      restoreMorningCheckOut(checkIn, cancelled, context),
    ),
  };
}
