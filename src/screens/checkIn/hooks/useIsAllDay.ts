import type {DateSlot} from '../../../domain/slots';
import {useSlotIndex} from '../../../hooks/useSlotIndex';

/** True for a morning whose afternoon the user has booked on the same stand. */
export function useIsAllDay(standId: string, {date, slot}: DateSlot): boolean {
  const afternoonBooking = useSlotIndex().findOwnBooking({date, slot: 'pm'});
  return slot === 'am' && afternoonBooking?.standId === standId;
}
