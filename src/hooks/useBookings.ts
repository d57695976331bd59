import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {v4 as generateUuid} from 'uuid';
import {listUpcomingBookings} from '../domain/bookings';
import type {Booking, Slot} from '../domain/records';
import type {OperationInput} from '../sync/operations';
import {useCurrentUser, useSyncEngine} from './contexts';
import {useClubRecords} from './useClubRecords';
import {useCurrentSlot} from './useClubTime';

export interface BookingRequest {
  standId: string;
  date: string;
  slot: Slot | 'allDay';
  /** The member's booking in that slot, which the new one replaces. */
  movedBooking?: Booking;
}

function buildBookingOperation({
  standId,
  date,
  slot,
  movedBooking,
}: BookingRequest): OperationInput {
  if (slot === 'allDay') {
    return {
      type: 'booking.createAllDay',
      payload: {amId: generateUuid(), pmId: generateUuid(), standId, date},
    };
  }
  const payload = {id: generateUuid(), standId, date, slot};
  return movedBooking
    ? {
        type: 'booking.move',
        payload: {...payload, companions: movedBooking.companions},
      }
    : {type: 'booking.create', payload};
}

export function useBookStand(): UseMutationResult<void, Error, BookingRequest> {
  const engine = useSyncEngine();
  return useMutation({
    mutationFn: request =>
      engine.enqueueOperations([buildBookingOperation(request)]),
  });
}

export function useUpcomingBookings(): Booking[] {
  const bookings = useClubRecords('bookings');
  const userId = useCurrentUser().id;
  const currentSlot = useCurrentSlot();
  return useMemo(
    () => listUpcomingBookings(bookings, userId, currentSlot),
    [bookings, userId, currentSlot],
  );
}
