import type {Booking, ClubRecords, Schemas} from '../../domain/records';
import {isSameSlot} from '../../domain/slots';
import type {OverlayContext} from './context';

type BookingPayload = Schemas['BookingPayload'];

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
  const bookings = records.bookings.filter(booking => !isReplaced(booking));
  return overlayBookingCreate({...records, bookings}, payload, context);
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
): ClubRecords {
  return {
    ...records,
    bookings: records.bookings.filter(booking => booking.id !== bookingId),
  };
}
