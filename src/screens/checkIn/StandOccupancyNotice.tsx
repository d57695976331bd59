import type {ReactNode} from 'react';
import type {Stand} from '../../domain/records';
import type {DateSlot} from '../../domain/slots';

export function StandOccupancyNotice(_: {
  stand: Stand;
  dateSlot: DateSlot;
}): ReactNode {
  return null;
}
