import type {Stand} from '../domain/records';
import type {DateSlot} from '../domain/slots';
import type {ScentCone} from '../map/messages';

export function useScentCone(
  _stand: Stand | undefined,
  _dateSlot: DateSlot,
): ScentCone | null {
  return null;
}
