import {memoizeByIdentity} from './collections';
import type {Booking, CheckIn} from './records';
import {getSlotKey, type DateSlot} from './slots';

export interface SlotStatus {
  kind: 'free' | 'booked' | 'mine';
  /** The member who is checked in for the slot, or else the member who booked it. */
  holderId?: string;
  booking?: Booking;
  openCheckIn?: CheckIn;
  isPending: boolean;
}

export interface SlotIndex {
  getSlotStatus(standId: string, dateSlot: DateSlot): SlotStatus;
  findOwnBooking(dateSlot: DateSlot): Booking | undefined;
}

function getStandSlotKey(standId: string, dateSlot: DateSlot): string {
  return `${getSlotKey(dateSlot)}/${standId}`;
}

/** Where a pending row and a server row share a slot, the server row wins. */
function indexByStandSlot<Row extends Booking | CheckIn>(
  rows: Row[],
): Map<string, Row> {
  const index = new Map<string, Row>();
  for (const row of rows) {
    const key = getStandSlotKey(row.standId, row);
    if (!row.isPending || !index.has(key)) {
      index.set(key, row);
    }
  }
  return index;
}

const getBookingIndex = memoizeByIdentity(indexByStandSlot<Booking>);

export function buildSlotIndex(
  bookings: Booking[],
  checkIns: CheckIn[],
  userId: string,
): SlotIndex {
  const bookingIndex = getBookingIndex(bookings);
  const checkInIndex = indexByStandSlot(
    checkIns.filter(checkIn => checkIn.endedAt === null),
  );
  const ownBookings = new Map(
    bookings
      .filter(booking => booking.userId === userId)
      .map(booking => [getSlotKey(booking), booking]),
  );

  return {
    getSlotStatus(standId, dateSlot) {
      const key = getStandSlotKey(standId, dateSlot);
      const booking = bookingIndex.get(key);
      const openCheckIn = checkInIndex.get(key);
      const holder = openCheckIn ?? booking;
      if (!holder) {
        return {kind: 'free', isPending: false};
      }
      return {
        kind: holder.userId === userId ? 'mine' : 'booked',
        holderId: holder.userId,
        booking,
        openCheckIn,
        isPending: holder.isPending ?? false,
      };
    },
    findOwnBooking: dateSlot => ownBookings.get(getSlotKey(dateSlot)),
  };
}
