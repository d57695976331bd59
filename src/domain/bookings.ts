import type {Booking, Stand} from './records';
import {getSlotKey, hasSlotEnded, SLOTS, type DateSlot} from './slots';
import type {SlotIndex} from './slotStatus';

/** Returns the bookings of `userId` that have not ended, earliest first. */
export function listUpcomingBookings(
  bookings: Booking[],
  userId: string,
  currentSlot: DateSlot,
): Booking[] {
  return bookings
    .filter(
      booking =>
        booking.userId === userId && !hasSlotEnded(booking, currentSlot),
    )
    .sort((first, second) => (getSlotKey(first) < getSlotKey(second) ? -1 : 1));
}

export function canBookAllDay(
  index: SlotIndex,
  standId: string,
  date: string,
  currentSlot: DateSlot,
): boolean {
  return SLOTS.map(slot => ({date, slot})).every(
    dateSlot =>
      !hasSlotEnded(dateSlot, currentSlot) &&
      !index.findOwnBooking(dateSlot) &&
      index.getSlotStatus(standId, dateSlot).kind === 'free',
  );
}

export function listFreeStands(
  stands: Stand[],
  index: SlotIndex,
  dateSlot: DateSlot,
): Stand[] {
  return stands.filter(
    stand =>
      !stand.archived &&
      index.getSlotStatus(stand.id, dateSlot).kind === 'free',
  );
}
