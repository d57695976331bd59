import {create} from 'zustand';
import type {DateSlot} from '../domain/slots';

/** The date and slot that the map and the club board show. Null follows the current slot. */
export const useSlotStore = create<{dateSlot: DateSlot | null}>(() => ({
  dateSlot: null,
}));

export function selectSlot({date, slot}: DateSlot): void {
  useSlotStore.setState({dateSlot: {date, slot}});
}
